import type { FaqEntry, QuoteLabel } from './faq-entry';

export const listCostEntries = (quoteLabel: QuoteLabel): FaqEntry[] => [
  {
    links: [{ labelKey: 'help.links.openBills', path: '/bills' }],
    en: {
      question: 'Will my bill bring a refund or an extra payment?',
      answer: [
        [
          `Under ${quoteLabel('billing.title')}, choose ${quoteLabel('contracts.add')}.`,
          'Enter the first day, the unit price, the base price (standing charge) and your monthly advance.',
          'Add the reading for that first day, from your last bill, and today’s.',
        ],
        'The app works out your cost and compares it with your advances. If you have paid more than it costs, the difference is your refund. Twelve advances of 50 against a cost of 540 bring 60 back.',
      ],
      keywords: 'billing period balance credit money tariff direct debit',
    },
    de: {
      question: 'Bringt meine Abrechnung eine Erstattung oder eine Nachzahlung?',
      answer: [
        [
          `Wähle unter ${quoteLabel('billing.title')} den Punkt ${quoteLabel('contracts.add')}.`,
          'Gib den ersten Tag, den Arbeitspreis, den Grundpreis und deinen monatlichen Abschlag ein.',
          'Trage den Stand dieses ersten Tages aus deiner letzten Rechnung ein und dazu den heutigen.',
        ],
        'Die App berechnet deine Kosten und vergleicht sie mit den Abschlägen. Hast du mehr gezahlt, bekommst du die Differenz zurück: bei zwölf Abschlägen zu 50 € und Kosten von 540 € also 60 €.',
      ],
      keywords: 'Jahresabrechnung Abrechnungszeitraum Guthaben nachzahlen Geld Tarif Saldo',
    },
  },
  {
    links: [{ labelKey: 'help.links.openBills', path: '/bills' }],
    en: {
      question: 'How are the forecast and the suggested advance worked out?',
      answer: [
        'The forecast continues your use to the end of the billing period and allows for the seasons, so a summer of little heating doesn’t promise a refund. It needs about two months of readings, and earlier years make it more accurate.',
        'The suggested advance is a year’s expected cost, divided by the number of advances and rounded up. To change what you really pay, tell your supplier.',
      ],
      keywords: 'estimate prediction projection instalment monthly payment too early',
    },
    de: {
      question: 'Wie entstehen die Prognose und der empfohlene Abschlag?',
      answer: [
        'Die Prognose schreibt deinen Verbrauch bis zum Ende des Abrechnungszeitraums fort und berücksichtigt die Jahreszeiten. Ein Sommer ohne Heizung verspricht also keine Erstattung. Sie braucht Stände aus etwa zwei Monaten und wird mit früheren Jahren genauer.',
        'Der empfohlene Abschlag sind die erwarteten Jahreskosten, geteilt durch die Zahl der Abschläge und aufgerundet. Was du wirklich zahlst, änderst du bei deinem Versorger.',
      ],
      keywords: 'Hochrechnung Schätzung Vorhersage Vorauszahlung zu früh',
    },
  },
  {
    links: [{ labelKey: 'help.links.openBills', path: '/bills' }],
    en: {
      question: 'My price or my supplier has changed. What do I do?',
      answer: [
        `For a new price, edit the contract, open ${quoteLabel('common.more')} and choose ${quoteLabel('contracts.addPriceChange')}. Earlier use keeps its old price. A new advance works the same way.`,
        'For a new supplier, give the old contract its last day, and add a contract that starts the day after.',
      ],
      keywords: 'increase rise switch provider tariff',
    },
    de: {
      question: 'Mein Preis oder mein Versorger hat sich geändert. Was tun?',
      answer: [
        `Bei einem neuen Preis bearbeitest du den Vertrag, öffnest ${quoteLabel('common.more')} und wählst ${quoteLabel('contracts.addPriceChange')}. Früherer Verbrauch behält seinen alten Preis. Mit einem neuen Abschlag geht es genauso.`,
        'Bei einem neuen Versorger gibst du dem alten Vertrag seinen letzten Tag und legst einen Vertrag an, der am Tag danach beginnt.',
      ],
      keywords: 'Preiserhöhung Preisänderung Anbieterwechsel Tarifwechsel Anbieter',
    },
  },
  {
    links: [{ labelKey: 'help.links.openCharts', path: '/charts' }],
    en: {
      question: 'Why is a chart or the trend arrow missing?',
      answer: [
        'The arrow compares the 30 days up to your last reading with the 30 days before, so your readings must span 60 days.',
        `A chart with too little data says what it needs. Hours of the day, for example, need readings less than 24 hours apart. Charts that you have hidden come back under ${quoteLabel('charts.edit.title')}.`,
      ],
      keywords: 'graph statistics empty not enough rising falling',
    },
    de: {
      question: 'Warum fehlt ein Diagramm oder der Trendpfeil?',
      answer: [
        'Der Pfeil vergleicht die 30 Tage bis zu deinem letzten Stand mit den 30 Tagen davor. Deine Stände müssen also 60 Tage abdecken.',
        `Ein Diagramm mit zu wenigen Daten sagt, was ihm fehlt. Für Tageszeiten etwa müssen Stände weniger als 24 Stunden auseinanderliegen. Ausgeblendete Diagramme holst du unter ${quoteLabel('charts.edit.title')} zurück.`,
      ],
      keywords: 'Grafik Statistik Auswertung leer nicht genug steigt sinkt',
    },
  },
  {
    links: [{ labelKey: 'help.links.openBills', path: '/bills' }],
    en: {
      question: 'Would another tariff be cheaper, and when must I give notice?',
      answer: [
        [
          `Under ${quoteLabel('billing.title')}, open your contract and choose ${quoteLabel('offers.compare')}.`,
          'Type the offer’s unit price, base price and bonus. You see at once what the next twelve months would cost under it and under your contract, with and without the bonus.',
        ],
        `In the same place, ${quoteLabel('offers.notice.add')} works out your last day to cancel. The app reminds you from four weeks before, on a phone also by notification.`,
      ],
      keywords: 'compare offer switch supplier deal cancel deadline notice period',
    },
    de: {
      question: 'Wäre ein anderer Tarif günstiger, und bis wann muss ich kündigen?',
      answer: [
        [
          `Öffne unter ${quoteLabel('billing.title')} deinen Vertrag und wähle ${quoteLabel('offers.compare')}.`,
          'Gib Arbeitspreis, Grundpreis und Bonus des Angebots ein. Du siehst sofort, was die nächsten zwölf Monate damit und mit deinem Vertrag kosten würden, mit und ohne Bonus.',
        ],
        `An derselben Stelle berechnet ${quoteLabel('offers.notice.add')} den letzten Tag zum Kündigen. Die App erinnert dich ab vier Wochen vorher, auf dem Handy auch per Benachrichtigung.`,
      ],
      keywords: 'Tarifvergleich Angebot Anbieter Versorger Kündigungsfrist Laufzeit',
    },
  },
  {
    links: [],
    en: {
      question: 'Why does the app say that my use is unusually high?',
      answer: [
        'After each reading, the app compares your use with what this meter’s history and the season predict. It speaks up if you used at least half as much again, and more than ordinary ups and downs explain. It needs about two months of earlier readings.',
        `Check the reading for a typo first. For water, turn off every tap and see whether the meter still moves. If you know the cause, such as guests or a cold spell, choose ${quoteLabel('unusualUse.dismiss')}.`,
      ],
      keywords: 'warning alert leak burst pipe spike consumption',
    },
    de: {
      question: 'Warum meldet die App einen ungewöhnlich hohen Verbrauch?',
      answer: [
        'Nach jedem Ablesen vergleicht die App deinen Verbrauch mit dem, was der bisherige Verlauf und die Jahreszeit erwarten lassen. Sie meldet sich, wenn er mindestens um die Hälfte höher ist und übliche Schwankungen das nicht erklären. Dafür braucht sie etwa zwei Monate an früheren Ständen.',
        `Prüfe den Stand zuerst auf Tippfehler. Dreh bei Wasser alle Hähne zu und sieh nach, ob der Zähler weiterläuft. Kennst du den Grund, etwa Besuch oder eine Kältewelle, wähle ${quoteLabel('unusualUse.dismiss')}.`,
      ],
      keywords: 'Warnung Hinweis Leck Rohrbruch Mehrverbrauch auffällig',
    },
  },
];
