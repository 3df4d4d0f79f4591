import { defineMessages } from '../define-messages';

export const help = defineMessages({
  en: {
    settingsSection: 'Help',
    title: 'Help and FAQ',
    settingsHint: 'Older readings, exchanges, bills and more',
    searchExample: 'Such as “gas” or “new phone”',
    matchCount_one: '1 answer',
    matchCount_other: '{{count}} answers',
    moreHelp: 'Still stuck?',
    quotedLabel: '“{{label}}”',
    version: 'Version {{version}}',
    topics: {
      readings: 'Readings',
      meters: 'Meters',
      fuel: 'Tanks and cars',
      costs: 'Bills and charts',
      data: 'Your data',
    },
    links: {
      chooseMeter: 'Which meter?',
      addMeter: 'Add a meter first',
      openMeter: 'Open a meter',
      openBills: 'Go to Bills',
      openCharts: 'Go to Charts',
      openBackup: 'Go to Backup',
    },
    contact: {
      title: 'Contact support',
      hint: 'By email, in German or English',
      headline: 'How can we help?',
      introduction:
        'Tell us what you did and what you expected. The draft names the app’s version and your system, and contains none of your readings.',
      language: 'Language of your message',
      compose: 'Write an email',
      address: 'Or write to this address',
      copy: 'Copy address',
      copied: 'Address copied',
      noMailApp:
        'No mail app is set up on this device. Copy the address and write to us from wherever you read your email.',
      subject: 'Question about Meter Reading Tracker {{version}}',
      body: 'Hello,\n\n\n\nApp version: {{version}}\nSystem: {{system}}',
    },
    share: {
      title: 'Share the app',
      hint: 'Send friends the link',
      message:
        'I keep track of my electricity, gas and water with this app. It’s free and has no ads: {{url}}',
      copy: 'Copy message',
      copied: 'Message copied',
    },
  },
  de: {
    settingsSection: 'Hilfe',
    title: 'Hilfe und FAQ',
    settingsHint: 'Ältere Stände, Zählerwechsel, Abrechnung und mehr',
    searchExample: 'Etwa „Gas“ oder „neues Handy“',
    matchCount_one: '1 Antwort',
    matchCount_other: '{{count}} Antworten',
    moreHelp: 'Noch Fragen?',
    quotedLabel: '„{{label}}“',
    version: 'Version {{version}}',
    topics: {
      readings: 'Zählerstände',
      meters: 'Zähler',
      fuel: 'Tanks und Autos',
      costs: 'Abrechnung und Diagramme',
      data: 'Deine Daten',
    },
    links: {
      chooseMeter: 'Welcher Zähler?',
      addMeter: 'Zuerst einen Zähler anlegen',
      openMeter: 'Zähler öffnen',
      openBills: 'Zur Abrechnung',
      openCharts: 'Zu den Diagrammen',
      openBackup: 'Zum Backup',
    },
    contact: {
      title: 'Support kontaktieren',
      hint: 'Per E-Mail, auf Deutsch oder Englisch',
      headline: 'Wie können wir helfen?',
      introduction:
        'Schreib uns, was du getan und was du erwartet hast. Der Entwurf nennt die App-Version und dein System, aber keinen deiner Zählerstände.',
      language: 'Sprache deiner Nachricht',
      compose: 'E-Mail schreiben',
      address: 'Oder schreib an diese Adresse',
      copy: 'Adresse kopieren',
      copied: 'Adresse kopiert',
      noMailApp:
        'Auf diesem Gerät ist keine Mail-App eingerichtet. Kopiere die Adresse und schreib uns von dort, wo du deine E-Mails liest.',
      subject: 'Frage zur App Zählerstände {{version}}',
      body: 'Hallo,\n\n\n\nApp-Version: {{version}}\nSystem: {{system}}',
    },
    share: {
      title: 'App empfehlen',
      hint: 'Den Link mit Freunden teilen',
      message:
        'Mit dieser App behalte ich Strom, Gas und Wasser im Blick. Sie ist kostenlos und werbefrei: {{url}}',
      copy: 'Nachricht kopieren',
      copied: 'Nachricht kopiert',
    },
  },
});
