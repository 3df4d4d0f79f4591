import { defineMessages } from '../define-messages';

export const tanks = defineMessages({
  en: {
    level: 'Level',
    addLevel: 'Add level',
    addLevelFor: 'Add level for {{name}}',
    editLevel: 'Edit level',
    listTitle: 'Levels and deliveries',
    emptyList: 'Add today’s level to begin. From the second one on, you will see what you used.',
    deletionMessage:
      'Its levels and deliveries ({{count, number}} in all) are deleted with it, and so are its reminders. Archiving hides the tank and keeps them all.',
    estimatedStock: 'About {{amount}} left',
    advice: {
      orderNow: 'Order now',
      orderBy: 'Order by {{date}}',
      beyondForecast: 'Enough for more than {{years}} years',
      tooEarly: 'No order date yet',
    },
    adviceDetail: {
      orderNow: 'The tank is down to its reserve of {{reserve}}.',
      orderBy: 'Going by your use and the seasons, it reaches its reserve of {{reserve}} then.',
      beyondForecast: 'Going by your use, it stays above its reserve of {{reserve}}.',
      tooEarly: 'It appears once your levels span about a month of the heating season.',
    },
    emptyAt: 'Empty around',
    stockPrice: 'Average price',
    stockValue: 'Value of the stock',
    delivery: {
      title: 'Delivery',
      listTitle: 'Deliveries',
      add: 'Add delivery',
      addMissing: 'Add the missing delivery',
      edit: 'Edit delivery',
      delete: 'Delete delivery',
      deleted: 'Delivery deleted',
      saveLevelAndAdd: 'Save and add the delivery',
      aboveCapacity: 'The tank holds only {{capacity}}.',
      orderTitle: 'Before or after the delivery?',
      orderMessage: 'The level of {{level}} has the same time. When did you read it?',
      readBefore: 'Before the delivery',
      readAfter: 'After the delivery',
    },
    needsCapacity: {
      title: 'How much does the tank hold?',
      message: 'Its levels are in per cent. To add a delivery to them, the app needs its capacity.',
      action: 'Enter the capacity',
    },
    aboveCapacity: {
      title: 'More than the tank holds',
      message: 'Check the digits of {{value}}, or the tank’s capacity.',
    },
    risingLevel: {
      title: 'Is a delivery missing?',
      message:
        'The level rises from {{earlier}} on {{earlierDate}} to {{later}} on {{laterDate}}. If it is a typo, cancel and correct it.',
      keep: 'Save only the level',
    },
    missingDelivery:
      'The level rises by {{date}} without a delivery, so the time since the level before counts as no data.',
    editor: {
      gauge: 'The gauge shows',
      percent: 'Per cent',
      capacity: 'Capacity',
      capacityRequired: 'With a gauge in per cent, prices and deliveries need the capacity.',
      reserve: 'Order when down to',
      priceHint: 'What the fuel that was in the tank at the first level cost.',
    },
  },
  de: {
    level: 'Füllstand',
    addLevel: 'Füllstand eintragen',
    addLevelFor: 'Füllstand für {{name}} eintragen',
    editLevel: 'Füllstand bearbeiten',
    listTitle: 'Füllstände und Lieferungen',
    emptyList:
      'Trage zum Start den heutigen Füllstand ein. Ab dem zweiten siehst du den Verbrauch.',
    deletionMessage:
      'Seine Füllstände und Lieferungen (insgesamt {{count, number}}) und seine Erinnerungen werden mitgelöscht. Archivieren blendet den Tank aus und behält alles.',
    estimatedStock: 'Noch etwa {{amount}}',
    advice: {
      orderNow: 'Jetzt bestellen',
      orderBy: 'Bis {{date}} bestellen',
      beyondForecast: 'Reicht länger als {{years}} Jahre',
      tooEarly: 'Noch kein Bestelltermin',
    },
    adviceDetail: {
      orderNow: 'Der Tank hat seine Reserve von {{reserve}} erreicht.',
      orderBy:
        'Nach deinem Verbrauch und den Jahreszeiten ist dann die Reserve von {{reserve}} erreicht.',
      beyondForecast: 'Nach deinem Verbrauch bleibt der Vorrat über der Reserve von {{reserve}}.',
      tooEarly: 'Er erscheint, sobald deine Füllstände etwa einen Monat der Heizsaison abdecken.',
    },
    emptyAt: 'Leer etwa am',
    stockPrice: 'Durchschnittspreis',
    stockValue: 'Wert des Vorrats',
    delivery: {
      title: 'Lieferung',
      listTitle: 'Lieferungen',
      add: 'Lieferung eintragen',
      addMissing: 'Lieferung nachtragen',
      edit: 'Lieferung bearbeiten',
      delete: 'Lieferung löschen',
      deleted: 'Lieferung gelöscht',
      saveLevelAndAdd: 'Speichern und Lieferung eintragen',
      aboveCapacity: 'Der Tank fasst nur {{capacity}}.',
      orderTitle: 'Vor oder nach der Lieferung?',
      orderMessage: 'Der Füllstand von {{level}} hat dieselbe Uhrzeit. Wann hast du ihn abgelesen?',
      readBefore: 'Vor der Lieferung',
      readAfter: 'Nach der Lieferung',
    },
    needsCapacity: {
      title: 'Wie viel fasst der Tank?',
      message:
        'Die Füllstände sind in Prozent angegeben. Für eine Lieferung braucht die App das Fassungsvermögen.',
      action: 'Fassungsvermögen eingeben',
    },
    aboveCapacity: {
      title: 'Mehr, als der Tank fasst',
      message: 'Prüfe die Ziffern von {{value}} oder das Fassungsvermögen.',
    },
    risingLevel: {
      title: 'Fehlt eine Lieferung?',
      message:
        'Der Füllstand steigt von {{earlier}} am {{earlierDate}} auf {{later}} am {{laterDate}}. Ist es ein Tippfehler, brich ab und korrigiere ihn.',
      keep: 'Nur den Füllstand speichern',
    },
    missingDelivery:
      'Der Füllstand steigt bis zum {{date}} ohne Lieferung. Für die Zeit seit dem Stand davor fehlt deshalb der Verbrauch.',
    editor: {
      gauge: 'Die Anzeige am Tank zeigt',
      percent: 'Prozent',
      capacity: 'Fassungsvermögen',
      capacityRequired:
        'Bei einer Anzeige in Prozent brauchen Preise und Lieferungen das Fassungsvermögen.',
      reserve: 'Bestellen bei einem Rest von',
      priceHint: 'Was der Vorrat gekostet hat, der beim ersten Füllstand im Tank war.',
    },
  },
});
