import type { FaqEntry, QuoteLabel } from './faq-entry';

export const listExportEntries = (quoteLabel: QuoteLabel): FaqEntry[] => [
  {
    links: [{ labelKey: 'export.title', path: '/export' }],
    en: {
      question: 'How do I send readings to my landlord, or open them in Excel?',
      answer: [
        `Choose ${quoteLabel('export.title')} on a meter or in ${quoteLabel('settings.title')}. The PDF is a report with a summary, charts, bills and readings. Switch off ${quoteLabel('export.includesCosts')} to keep your prices to yourself.`,
        'For a spreadsheet, choose CSV. It holds either every reading, or use and cost for each period.',
      ],
      keywords: 'export print share download supplier statement Numbers LibreOffice',
    },
    de: {
      question: 'Wie schicke ich Stände an den Vermieter oder öffne sie in Excel?',
      answer: [
        `Wähle ${quoteLabel('export.title')} bei einem Zähler oder in den ${quoteLabel('settings.title')}. Das PDF ist ein Bericht mit Übersicht, Diagrammen, Abrechnung und Ständen. Schalte ${quoteLabel('export.includesCosts')} aus, wenn du deine Preise für dich behalten möchtest.`,
        'Für eine Tabelle wählst du CSV. Sie enthält entweder jeden Stand oder Verbrauch und Kosten je Zeitraum.',
      ],
      keywords: 'exportieren drucken teilen herunterladen Versorger Hausverwaltung Nebenkosten',
    },
  },
  {
    links: [{ labelKey: 'moving.title', path: '/moving' }],
    en: {
      question: 'What do I do when I move house?',
      answer: [
        [
          `In ${quoteLabel('settings.title')}, open ${quoteLabel('moving.title')} and enter the day and the address.`,
          'Read each meter on that day. A meter without a reading gets a line to fill in by hand, never an estimate.',
          `Choose ${quoteLabel('moving.submit')}, and have both sides sign it.`,
        ],
        'The app then offers to end your contracts on that day and to archive the meters. Their readings are kept. You still need to give your suppliers notice.',
      ],
      keywords: 'moving handover landlord tenant flat signature final reading',
    },
    de: {
      question: 'Was mache ich bei einem Umzug?',
      answer: [
        [
          `Öffne in den ${quoteLabel('settings.title')} den Punkt ${quoteLabel('moving.title')} und trage Tag und Anschrift ein.`,
          'Lies an diesem Tag jeden Zähler ab. Ein Zähler ohne Stand bekommt eine Linie zum Ausfüllen, nie eine Schätzung.',
          `Wähle ${quoteLabel('moving.submit')} und lass beide Seiten unterschreiben.`,
        ],
        'Danach bietet dir die App an, deine Verträge zu diesem Tag zu beenden und die Zähler zu archivieren. Ihre Stände bleiben erhalten. Bei deinen Versorgern musst du selbst kündigen.',
      ],
      keywords: 'umziehen Auszug Einzug Übergabeprotokoll Wohnung Mieter Vermieter Unterschrift',
    },
  },
];
