import type { FaqEntry, QuoteLabel } from './faq-entry';

export const listMeterEntries = (quoteLabel: QuoteLabel): FaqEntry[] => [
  {
    links: [{ labelKey: 'readings.exchange.action', path: '/meters/[meterId]/exchange' }],
    en: {
      question: 'My meter was replaced. How do I record the exchange?',
      answer: [
        'Keep the same meter in the app, so that its history and contracts carry on.',
        [
          `Open the meter and choose ${quoteLabel('readings.exchange.action')}.`,
          'Enter the date, the old meter’s final value and the new one’s start value. They are on the fitter’s note.',
          'From then on, enter what the new meter shows.',
        ],
      ],
      keywords: 'swap changed replacement smart serial lower than previous zero',
    },
    de: {
      question: 'Wie trage ich einen Zählerwechsel ein?',
      answer: [
        'Behalte in der App denselben Zähler, damit Verlauf und Verträge weiterlaufen.',
        [
          `Öffne den Zähler und wähle ${quoteLabel('readings.exchange.action')}.`,
          'Gib das Datum, den Endstand des alten und den Anfangsstand des neuen Zählers ein. Sie stehen im Wechselprotokoll.',
          'Trage von da an ein, was der neue Zähler anzeigt.',
        ],
      ],
      keywords:
        'Zählertausch austauschen ausgetauscht gewechselt neuer Smart Meter Zählernummer niedriger als zuvor null',
    },
  },
  {
    links: [{ labelKey: 'meterEditor.newTitle', path: '/meters/new' }],
    en: {
      question: 'What is a virtual meter?',
      answer: [
        'It is calculated from your other meters and needs no readings of its own: cold plus hot water, the house minus the garden, or kilometres as litres. It has charts and contracts like any meter.',
        [
          'Add the real meters first.',
          `Choose ${quoteLabel('meterEditor.newTitle')}, then ${quoteLabel('virtualMeters.title')}.`,
          `Pick a ready-made calculation, or ${quoteLabel('virtualMeters.presets.custom.label')} to add, subtract and multiply as you like.`,
        ],
      ],
      keywords: 'combine sum total difference sub-meter factor formula fuel',
    },
    de: {
      question: 'Was ist ein virtueller Zähler?',
      answer: [
        'Er wird aus deinen anderen Zählern berechnet und braucht keine eigenen Stände: Kalt- plus Warmwasser, das Haus ohne den Garten oder Kilometer als Liter. Diagramme und Verträge hat er wie jeder Zähler.',
        [
          'Lege zuerst die echten Zähler an.',
          `Wähle ${quoteLabel('meterEditor.newTitle')} und dann ${quoteLabel('virtualMeters.title')}.`,
          `Nimm eine fertige Berechnung oder ${quoteLabel('virtualMeters.presets.custom.label')}, um frei zu addieren, abzuziehen und zu multiplizieren.`,
        ],
      ],
      keywords:
        'kombinieren zusammenfassen Summe Differenz Zwischenzähler Unterzähler Faktor Formel Kraftstoff',
    },
  },
  {
    links: [
      { labelKey: 'meterEditor.newTitle', path: '/meters/new' },
      { labelKey: 'help.links.openBills', path: '/bills' },
    ],
    en: {
      question: 'How do I convert gas from m³ to kWh?',
      answer: [
        'Your meter counts cubic metres, but you pay for kilowatt hours. One m³ is about 10 to 11 kWh, and your gas bill has the exact factors.',
        [
          `Once you have a gas meter, choose ${quoteLabel('meterEditor.newTitle')}, then ${quoteLabel('virtualMeters.title')}.`,
          `Pick ${quoteLabel('virtualMeters.presets.ukGas.label')} or ${quoteLabel('virtualMeters.presets.germanGas.label')}.`,
          `Copy the factors from your bill. When one changes, use ${quoteLabel('virtualMeters.addChange')}.`,
        ],
        'For costs alone you need no virtual meter: a gas contract asks for the same factors.',
      ],
      keywords: 'conversion calorific value volume correction state number',
    },
    de: {
      question: 'Wie rechne ich Gas von m³ in kWh um?',
      answer: [
        'Dein Zähler misst Kubikmeter, bezahlt werden aber Kilowattstunden: m³ × Zustandszahl × Brennwert. Das sind etwa 10 bis 11 kWh je m³. Die genauen Faktoren stehen auf deiner Gasrechnung.',
        [
          `Wenn dein Gaszähler angelegt ist, wähle ${quoteLabel('meterEditor.newTitle')} und dann ${quoteLabel('virtualMeters.title')}.`,
          `Nimm ${quoteLabel('virtualMeters.presets.germanGas.label')}.`,
          `Übertrage beide Faktoren von der Rechnung. Ändert sich einer, wähle ${quoteLabel('virtualMeters.addChange')}.`,
        ],
        'Nur für die Kosten brauchst du keinen virtuellen Zähler: Ein Gasvertrag fragt dieselben Faktoren ab.',
      ],
      keywords: 'umrechnen Umrechnungsfaktor Gasumrechnung z-Zahl',
    },
  },
  {
    links: [{ labelKey: 'meterEditor.newTitle', path: '/meters/new' }],
    en: {
      question: 'How do I set up a meter with a day and a night tariff?',
      answer: [
        `When you add the meter, open ${quoteLabel('common.more')} and turn on ${quoteLabel('meterEditor.hasTariffs')}. You then enter a value for each counter, and a contract has a price for each.`,
        'Do this before the first reading, because the setting is fixed afterwards.',
      ],
      keywords: 'Economy 7 off-peak two rates dual heat pump',
    },
    de: {
      question: 'Wie lege ich einen Zähler mit Hoch- und Niedertarif an?',
      answer: [
        `Öffne beim Anlegen ${quoteLabel('common.more')} und schalte ${quoteLabel('meterEditor.hasTariffs')} ein. Dann trägst du für jedes Zählwerk einen Stand ein, und ein Vertrag hat für jedes einen Preis.`,
        'Mach das vor dem ersten Stand, denn danach steht die Einstellung fest.',
      ],
      keywords: 'HT NT Zweitarifzähler Doppeltarif Hochtarif Nachtstrom Wärmepumpe',
    },
  },
  {
    links: [
      { labelKey: 'meters.arrange.title', path: '/meters/arrange' },
      { labelKey: 'styling.title', path: '/styles' },
    ],
    en: {
      question: 'How do I group my meters and change their colours?',
      answer: [
        `The arrows at the top of ${quoteLabel('meters.title')} open ${quoteLabel('meters.arrange.title')}. Create a group there and drag meters under its name.`,
        `Under ${quoteLabel('styling.title')} in ${quoteLabel('settings.title')} you choose how each meter looks. You can also export these styles, and import them for meters with the same names.`,
      ],
      keywords: 'sort order color icon symbol hex appearance',
    },
    de: {
      question: 'Wie gruppiere ich Zähler und ändere ihre Farben?',
      answer: [
        `Die Pfeile oben in ${quoteLabel('meters.title')} öffnen ${quoteLabel('meters.arrange.title')}. Lege dort eine Gruppe an und ziehe Zähler unter ihren Namen.`,
        `Das Aussehen wählst du in den ${quoteLabel('settings.title')} unter ${quoteLabel('styling.title')}. Dort kannst du die Stile auch exportieren und für gleichnamige Zähler importieren.`,
      ],
      keywords: 'sortieren Reihenfolge Icon Hex Design',
    },
  },
  {
    links: [{ labelKey: 'solar.setup.title', path: '/solar/new' }],
    en: {
      question: 'How do I track my solar panels?',
      answer: [
        [
          `Choose ${quoteLabel('meterEditor.newTitle')}, then ${quoteLabel('solar.setup.title')}.`,
          'For import, feed-in and generation, pick a meter that you have or let the app add one. Enter your feed-in rate.',
          'Read all three on the same day, about once a month.',
        ],
        'Own use is generation minus feed-in, and house use is own use plus import. Self-sufficiency is the share of house use that came from your panels. Net cost is what you pay for import minus your feed-in income.',
        `If you only know what your panels generate, add an electricity meter and set ${quoteLabel('solar.flow.label')} under ${quoteLabel('common.more')}.`,
      ],
      keywords: 'PV photovoltaic export generation self-consumption inverter battery',
    },
    de: {
      question: 'Wie erfasse ich meine Solaranlage?',
      answer: [
        [
          `Wähle ${quoteLabel('meterEditor.newTitle')} und dann ${quoteLabel('solar.setup.title')}.`,
          'Wähle für Bezug, Einspeisung und Erzeugung einen vorhandenen Zähler oder lass einen anlegen. Gib deine Einspeisevergütung ein.',
          'Lies alle drei am selben Tag ab, etwa einmal im Monat.',
        ],
        'Eigenverbrauch ist Erzeugung minus Einspeisung, Hausverbrauch ist Eigenverbrauch plus Bezug. Die Autarkie ist der Anteil des Hausverbrauchs, der aus deiner Anlage kam. Unterm Strich bleiben die Bezugskosten minus die Einspeisevergütung.',
        `Kennst du nur die Erzeugung, etwa beim Balkonkraftwerk, lege einen Stromzähler an und stelle unter ${quoteLabel('common.more')} den Punkt ${quoteLabel('solar.flow.label')} um.`,
      ],
      keywords: 'PV Photovoltaik Zweirichtungszähler Wechselrichter Ertrag Speicher',
    },
  },
];
