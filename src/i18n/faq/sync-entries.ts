import type { FaqEntry, QuoteLabel } from './faq-entry';

export const listSyncEntries = (quoteLabel: QuoteLabel): FaqEntry[] => [
  {
    links: [
      { labelKey: 'sync.add.title', path: '/sync/add-device' },
      { labelKey: 'sync.join.action', path: '/backup/enter-code' },
    ],
    en: {
      question: 'Can we use the app on several devices?',
      answer: [
        'Yes, without an account. A reading that is entered on one device appears on the others.',
        [
          `On the device that has your meters, choose ${quoteLabel('sync.add.title')} in ${quoteLabel('settings.title')}.`,
          `On the other one, choose ${quoteLabel('sync.join.action')}, then scan or type the code.`,
        ],
        'Each device also works offline, and catches up later. If two of them enter different values for the same reading, the app shows both and lets you choose.',
      ],
      keywords: 'sync synchronise share family partner laptop computer QR conflict second',
    },
    de: {
      question: 'Können wir die App auf mehreren Geräten nutzen?',
      answer: [
        'Ja, ganz ohne Konto. Ein Zählerstand, den du auf einem Gerät einträgst, erscheint auch auf den anderen.',
        [
          `Wähle auf dem Gerät mit deinen Zählern in den ${quoteLabel('settings.title')} den Punkt ${quoteLabel('sync.add.title')}.`,
          `Wähle auf dem anderen ${quoteLabel('sync.join.action')} und scanne den Code oder tippe ihn ein.`,
        ],
        'Jedes Gerät funktioniert auch offline und gleicht sich später ab. Tragen zwei für dieselbe Ablesung verschiedene Werte ein, zeigt die App beide und lässt dich wählen.',
      ],
      keywords:
        'Sync synchronisieren Synchronisierung teilen Familie Partner Laptop Computer QR Konflikt',
    },
  },
];
