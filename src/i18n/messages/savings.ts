import { defineMessages } from '../define-messages';

export const savings = defineMessages({
  en: {
    title: 'Savings potential',
    total: 'You could save about {{amount}} a year.',
    none: 'You use as little as in your best years.',
    method:
      'Each of the last twelve months is compared with your lowest use in the same month of the three years before.',
    excess: '{{use}} above your best',
    noExcess: 'No month above your best',
    comparison: '{{use}} against {{bestUse}} in {{year}}',
    noPrice: 'No price',
    showAll: 'Show all {{monthCount}} months',
    empty: {
      title: 'Nothing to compare yet',
      message:
        'A meter needs a price, and readings that cover one of the last twelve months and the same month of an earlier year. Add older readings from past bills to see this sooner.',
    },
  },
  de: {
    title: 'Sparpotenzial',
    total: 'Du könntest etwa {{amount}} im Jahr sparen.',
    none: 'Du verbrauchst so wenig wie in deinen besten Jahren.',
    method:
      'Jeder der letzten zwölf Monate wird mit deinem niedrigsten Verbrauch im selben Monat der drei Jahre davor verglichen.',
    excess: '{{use}} über deinem Bestwert',
    noExcess: 'Kein Monat über deinem Bestwert',
    comparison: '{{use}} statt {{bestUse}} im Jahr {{year}}',
    noPrice: 'Kein Preis',
    showAll: 'Alle {{monthCount}} Monate anzeigen',
    empty: {
      title: 'Noch nichts zu vergleichen',
      message:
        'Ein Zähler braucht einen Preis und Stände, die einen der letzten zwölf Monate und denselben Monat eines früheren Jahres abdecken. Mit älteren Ständen aus früheren Rechnungen geht es schneller.',
    },
  },
});
