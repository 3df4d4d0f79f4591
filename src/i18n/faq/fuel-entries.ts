import type { FaqEntry, QuoteLabel } from './faq-entry';

export const listFuelEntries = (quoteLabel: QuoteLabel): FaqEntry[] => [
  {
    links: [{ labelKey: 'meterEditor.newTitle', path: '/meters/new' }],
    en: {
      question: 'How do I track an oil, pellet or liquid gas tank?',
      answer: [
        [
          `Add a meter, and choose ${quoteLabel('meterEditor.kinds.fuel')} and then ${quoteLabel('purchases.modes.tank')}.`,
          'Note the level now and then, as an amount or in per cent.',
          `Record each refill and its price with ${quoteLabel('tanks.delivery.add')}.`,
        ],
        'The app works out what you used and what it cost. From your use and the seasons, it estimates today’s stock and the date by which to order.',
      ],
      keywords:
        'heating oil LPG propane wood pellets level gauge delivery reserve stock reorder empty',
    },
    de: {
      question: 'Wie erfasse ich einen Tank für Heizöl, Pellets oder Flüssiggas?',
      answer: [
        [
          `Lege einen Zähler an und wähle ${quoteLabel('meterEditor.kinds.fuel')}, dann ${quoteLabel('purchases.modes.tank')}.`,
          'Trage ab und zu den Füllstand ein, als Menge oder in Prozent.',
          `Erfasse jede Befüllung samt Preis mit ${quoteLabel('tanks.delivery.add')}.`,
        ],
        'Die App berechnet Verbrauch und Kosten. Aus deinem Verbrauch und den Jahreszeiten schätzt sie den heutigen Vorrat und bis wann du bestellen solltest.',
      ],
      keywords: 'Öltank Gastank Pelletlager Propan Peilstab Reserve Bestand nachbestellen leer',
    },
  },
  {
    links: [{ labelKey: 'meterEditor.newTitle', path: '/meters/new' }],
    en: {
      question: 'How do I see what my car uses?',
      answer: [
        [
          `Add a meter, and choose ${quoteLabel('meterEditor.kinds.fuel')} and then ${quoteLabel('purchases.modes.vehicle')}. For an electric car, choose kWh as the unit.`,
          'At each fill-up, enter the odometer, the amount and the price.',
        ],
        'Use is measured from one full tank to the next. The first fill-up only sets the start, and a partial one counts towards the next full one. With an odometer in miles you get mpg.',
        'You can also import a CSV file from Spritmonitor or Fuelio.',
      ],
      keywords:
        'vehicle motorbike petrol diesel charging EV mileage economy consumption litres 100 km',
    },
    de: {
      question: 'Wie sehe ich, was mein Auto verbraucht?',
      answer: [
        [
          `Lege einen Zähler an und wähle ${quoteLabel('meterEditor.kinds.fuel')}, dann ${quoteLabel('purchases.modes.vehicle')}. Wähle für ein E-Auto kWh als Einheit.`,
          'Trage bei jedem Tanken Tachostand, Menge und Preis ein.',
        ],
        'Gemessen wird von einem Volltanken bis zum nächsten. Das erste setzt nur den Startpunkt, und eine Teilbetankung zählt beim nächsten Volltanken mit.',
        'Du kannst auch eine CSV-Datei aus Spritmonitor oder Fuelio importieren.',
      ],
      keywords: 'Fahrzeug Motorrad Benzin Diesel Sprit laden Kilometerstand Tankbuch Liter 100 km',
    },
  },
];
