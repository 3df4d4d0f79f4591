import { defineMessages } from '../define-messages';

export const solar = defineMessages({
  en: {
    title: 'Solar',
    roles: {
      import: 'Grid import',
      export: 'Feed-in',
      generation: 'Generation',
      ownUse: 'Own use',
      houseUse: 'House use',
    },
    setup: {
      title: 'Set up solar',
      description: 'Import, feed-in and generation in one go',
      introduction:
        'From these three meters the app works out how much of your solar power you use yourself, and what your house uses in all.',
      hints: {
        import: 'What you buy. Often 1.8.0 on the display.',
        export: 'What you export to the grid. Often 2.8.0.',
        generation: 'What the panels make. The inverter’s total yield will do.',
      },
      meter: 'Meter ({{role}})',
      newMeter: 'New meter',
      startValue: 'Today’s reading ({{role}})',
      prices: { import: 'Electricity price', export: 'Feed-in rate' },
      duplicateMeter: 'Choose a different meter for each of the three.',
    },
    flow: {
      label: 'This meter counts',
      hint: 'For generation and feed-in, more is good news and a price is income.',
    },
    selfSufficient: '{{percent}} of your electricity came from your panels',
    ownUseShare: '{{percent}} of generation',
    selfSuppliedShare: '{{percent}} self-sufficiency',
    implausible:
      'These readings don’t add up: more was fed in than generated, or a meter ran backwards. Check them, and read all three meters on the same day.',
    wholeInterval: 'Self-sufficiency · {{range}}',
    sharedTime: 'Covers the time in which all meters have readings: {{range}}',
    generationTitle: 'Where your solar power went',
    houseUseTitle: 'Where your electricity came from',
    value: 'Value',
    importCost: 'Import cost',
    feedInIncome: 'Feed-in income',
    netCost: 'Net cost',
    netIncome: 'Net income',
    missingPrice: 'Give the meter a price, or a contract that covers this time.',
    addPrice: 'Add a price: {{name}}',
    noData: 'The meters have no readings in common for this time. Choose another one.',
    empty: {
      title: 'Read all three meters twice',
      message:
        'Once each has two readings, you see your self-sufficiency, feed-in income and net cost here. Earlier readings count too.',
    },
    addContractDescription: 'See what your feed-in will pay',
    charts: {
      titles: {
        continuous: '{{quantity}}, running total',
        hour: '{{quantity}} per hour',
        day: '{{quantity}} per day',
        week: '{{quantity}} per week',
        month: '{{quantity}} per month',
        quarter: '{{quantity}} per quarter',
        year: '{{quantity}} per year',
      },
      nouns: { generation: 'generation', export: 'feed-in', ownUse: 'own use' },
      change: {
        up: '{{period}}: {{percent}} more {{noun}} than {{previous}}',
        down: '{{period}}: {{percent}} less {{noun}} than {{previous}}',
        level: '{{period}}: about as much {{noun}} as {{previous}}',
      },
      payout: {
        toDate: '{{amount}} owed to you so far',
        forecast: 'Expect a payout of about {{amount}}',
        final: 'A payout of {{amount}}',
      },
      repayment: {
        toDate: '{{amount}} more received than earned so far',
        forecast: 'Expect to pay back about {{amount}}',
        final: '{{amount}} to pay back',
      },
    },
  },
  de: {
    title: 'Solaranlage',
    roles: {
      import: 'Netzbezug',
      export: 'Einspeisung',
      generation: 'Erzeugung',
      ownUse: 'Eigenverbrauch',
      houseUse: 'Hausverbrauch',
    },
    setup: {
      title: 'Solaranlage einrichten',
      description: 'Bezug, Einspeisung und Erzeugung in einem Schritt',
      introduction:
        'Aus diesen drei Zählern berechnet die App, wie viel Solarstrom du selbst nutzt und was dein Haus insgesamt verbraucht.',
      hints: {
        import: 'Was du kaufst. Im Display meist 1.8.0.',
        export: 'Was du ins Netz abgibst. Meist 2.8.0.',
        generation: 'Was die Module liefern. Der Gesamtertrag am Wechselrichter genügt.',
      },
      meter: 'Zähler ({{role}})',
      newMeter: 'Neuer Zähler',
      startValue: 'Heutiger Stand ({{role}})',
      prices: { import: 'Strompreis', export: 'Einspeisevergütung' },
      duplicateMeter: 'Wähle drei verschiedene Zähler.',
    },
    flow: {
      label: 'Dieser Zähler misst',
      hint: 'Bei Erzeugung und Einspeisung ist mehr eine gute Nachricht und ein Preis eine Einnahme.',
    },
    selfSufficient: '{{percent}} deines Stroms kamen aus deiner Anlage',
    ownUseShare: '{{percent}} der Erzeugung',
    selfSuppliedShare: '{{percent}} Autarkie',
    implausible:
      'Die Stände passen nicht zusammen: Es wurde mehr eingespeist als erzeugt, oder ein Zähler lief rückwärts. Prüfe sie und lies alle drei Zähler am selben Tag ab.',
    wholeInterval: 'Autarkie · {{range}}',
    sharedTime: 'Gilt für die Zeit, in der alle Zähler Stände haben: {{range}}',
    generationTitle: 'Wohin dein Solarstrom ging',
    houseUseTitle: 'Woher dein Strom kam',
    value: 'Wert',
    importCost: 'Bezugskosten',
    feedInIncome: 'Einspeisevergütung',
    netCost: 'Kosten unterm Strich',
    netIncome: 'Überschuss',
    missingPrice: 'Gib dem Zähler einen Preis oder einen Vertrag, der diese Zeit abdeckt.',
    addPrice: 'Preis eintragen: {{name}}',
    noData: 'Für diese Zeit haben nicht alle Zähler Stände. Wähle einen anderen Zeitraum.',
    empty: {
      title: 'Lies jeden Zähler zweimal ab',
      message:
        'Sobald jeder zwei Stände hat, siehst du hier Autarkie, Einspeisevergütung und die Kosten unterm Strich. Frühere Stände zählen auch.',
    },
    addContractDescription: 'Sieh, was deine Einspeisung einbringt',
    charts: {
      titles: {
        continuous: '{{quantity}}, fortlaufend',
        hour: '{{quantity}} pro Stunde',
        day: '{{quantity}} pro Tag',
        week: '{{quantity}} pro Woche',
        month: '{{quantity}} pro Monat',
        quarter: '{{quantity}} pro Quartal',
        year: '{{quantity}} pro Jahr',
      },
      nouns: { generation: 'Erzeugung', export: 'Einspeisung', ownUse: 'Eigenverbrauch' },
      change: {
        up: '{{period}}: {{percent}} mehr {{noun}} als {{previous}}',
        down: '{{period}}: {{percent}} weniger {{noun}} als {{previous}}',
        level: '{{period}}: etwa so viel {{noun}} wie {{previous}}',
      },
      payout: {
        toDate: 'Bisher stehen dir noch {{amount}} zu',
        forecast: 'Voraussichtlich etwa {{amount}} Auszahlung',
        final: '{{amount}} Auszahlung',
      },
      repayment: {
        toDate: 'Bisher {{amount}} zu viel erhalten',
        forecast: 'Voraussichtlich etwa {{amount}} zurückzuzahlen',
        final: '{{amount}} zurückzuzahlen',
      },
    },
  },
});
