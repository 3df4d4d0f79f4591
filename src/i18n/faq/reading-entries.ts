import type { FaqEntry, QuoteLabel } from './faq-entry';

export const listReadingEntries = (quoteLabel: QuoteLabel): FaqEntry[] => [
  {
    links: [{ labelKey: 'readings.add', path: '/meters/[meterId]/reading' }],
    en: {
      question: 'How do I enter older readings by hand?',
      answer: [
        [
          `Open the meter and choose ${quoteLabel('readings.add')}.`,
          'Set the date to the day of the reading. If you don’t know the time, midday will do.',
          'Type the value and save.',
        ],
        'The order doesn’t matter: each reading takes its place by date. Past bills are a good source, as they list the readings at the start and end of each year.',
      ],
      keywords: 'past earlier previous history backdate manually add',
    },
    de: {
      question: 'Wie trage ich ältere Zählerstände von Hand ein?',
      answer: [
        [
          `Öffne den Zähler und wähle ${quoteLabel('readings.add')}.`,
          'Stelle das Datum auf den Tag der Ablesung. Wenn du die Uhrzeit nicht kennst, nimm 12 Uhr.',
          'Gib den Stand ein und speichere.',
        ],
        'Die Reihenfolge ist egal: Jeder Stand wird nach Datum einsortiert. Eine gute Quelle sind alte Jahresabrechnungen, denn sie nennen Anfangs- und Endstand.',
      ],
      keywords:
        'nachtragen eintragen eingeben nachträglich rückwirkend frühere vergangene Werte manuell',
    },
  },
  {
    links: [{ labelKey: 'import.action', path: '/import' }],
    en: {
      question: 'How do I import older readings from a CSV or Excel file?',
      answer: [
        [
          `In ${quoteLabel('settings.title')}, choose ${quoteLabel('import.action')} and pick your file.`,
          `Check the preview. If a date or number is misread, correct it under ${quoteLabel('import.format.title')}.`,
          'Choose the meter that the readings belong to, and import them.',
        ],
        'Each row needs a date and a value. Rows that can’t be used are listed with the reason, and importing a file twice adds nothing twice. If you have no file yet, the import screen has a sample to fill in.',
      ],
      keywords: 'spreadsheet xlsx ods table template supplier download another app',
    },
    de: {
      question: 'Wie importiere ich ältere Zählerstände aus einer CSV- oder Excel-Datei?',
      answer: [
        [
          `Wähle in den ${quoteLabel('settings.title')} den Punkt ${quoteLabel('import.action')} und dann deine Datei.`,
          `Prüfe die Vorschau. Wird ein Datum oder eine Zahl falsch gelesen, korrigiere das unter ${quoteLabel('import.format.title')}.`,
          'Wähle den Zähler, zu dem die Stände gehören, und importiere sie.',
        ],
        'Jede Zeile braucht ein Datum und einen Wert. Unbrauchbare Zeilen werden mit Grund aufgelistet, und ein zweiter Import derselben Datei legt nichts doppelt an. Hast du noch keine Datei, findest du beim Import eine Vorlage zum Ausfüllen.',
      ],
      keywords: 'Tabelle xlsx ods Vorlage Anbieter Download andere App einlesen',
    },
  },
  {
    links: [{ labelKey: 'help.links.openMeter', path: '/meters/[meterId]' }],
    en: {
      question: 'How do I correct or delete a reading?',
      answer: [
        `Open the meter and tap the reading in its list. You can change its value, date and note, or choose ${quoteLabel('readings.delete')}. Charts and bills follow at once.`,
      ],
      keywords: 'edit mistake typo wrong remove undo',
    },
    de: {
      question: 'Wie korrigiere oder lösche ich einen Zählerstand?',
      answer: [
        `Öffne den Zähler und tippe in seiner Liste auf den Stand. Du kannst Wert, Datum und Notiz ändern oder ${quoteLabel('readings.delete')} wählen. Diagramme und Abrechnung passen sich sofort an.`,
      ],
      keywords: 'bearbeiten Tippfehler vertippt falsch entfernen rückgängig',
    },
  },
  {
    links: [{ labelKey: 'reminders.settingsRow', path: '/reminders' }],
    en: {
      question: 'How often should I read my meters?',
      answer: [
        'Once a month is enough for trends and for a forecast of your bill. The day doesn’t matter, because the app spreads your use evenly over the time between two readings.',
        'Add a reading on the day a price changes, too. A reminder helps you keep the habit.',
      ],
      keywords: 'notification monthly weekly forget interval calendar',
    },
    de: {
      question: 'Wie oft sollte ich ablesen?',
      answer: [
        'Einmal im Monat reicht für Trends und für die Prognose deiner Rechnung. Der Tag ist egal, denn die App verteilt den Verbrauch gleichmäßig auf die Zeit zwischen zwei Ständen.',
        'Lies außerdem ab, wenn sich ein Preis ändert. Eine Erinnerung hilft dir, daran zu denken.',
      ],
      keywords: 'Benachrichtigung monatlich wöchentlich Ablesung Kalender',
    },
  },
  {
    links: [{ labelKey: 'scan.action', path: '/meters/[meterId]/scan' }],
    en: {
      question: 'How do I get a good scan?',
      answer: [
        'Fill the frame with the row of digits and keep it level. If the glass reflects, hold the phone slightly to one side. In the dark, use the torch.',
        'Then tap the value that matches the meter. You can correct it, and nothing is saved until you confirm.',
      ],
      keywords: 'camera photo picture recognition OCR scanning scanner',
    },
    de: {
      question: 'Wie gelingt das Scannen am besten?',
      answer: [
        'Fülle den Rahmen mit der Ziffernreihe und halte sie waagerecht. Spiegelt das Glas, halte das Handy leicht schräg. Im Dunkeln hilft die Taschenlampe.',
        'Tippe dann auf den Wert, der zum Zähler passt. Du kannst ihn korrigieren, und gespeichert wird erst, wenn du bestätigst.',
      ],
      keywords: 'Kamera fotografieren Bild Texterkennung OCR Scanner',
    },
  },
];
