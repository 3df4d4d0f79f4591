import { defineMessages } from '../define-messages';

export const tutorial = defineMessages({
  en: {
    title: 'Tutorial',
    hint: 'The app in one minute',
    offer: 'New here? Take the tutorial',
    dismiss: 'Skip the tutorial',
    skip: 'Skip',
    previous: 'Previous',
    next: 'Next',
    finish: 'Get started',
    position: 'Step {{position}} of {{total}}',
    steps: {
      meters: {
        title: 'Add your meters',
        message:
          'Electricity, gas, water or heat: choose the kind, and the meter is ready. If you already keep a spreadsheet, import it.',
      },
      readings: {
        title: 'Read them once a month',
        message:
          'Tap the plus on a meter and type the digits, or scan them with the camera. A reminder tells you when it is time.',
      },
      charts: {
        title: 'See what you use',
        message:
          'Charts begin with your second reading. Add older readings from past bills, and you can compare years straight away.',
      },
      bills: {
        title: 'Know your bill before it comes',
        message:
          'Enter your prices and your monthly advance. The app tells you whether to expect a refund, and which advance would fit.',
      },
      backups: {
        title: 'Never lose a reading',
        message:
          'The app works offline, needs no account and backs up by itself. Keep your recovery code or a backup file for your next phone.',
      },
    },
  },
  de: {
    title: 'Einführung',
    hint: 'Die App in einer Minute',
    offer: 'Neu hier? Zur Einführung',
    dismiss: 'Einführung überspringen',
    skip: 'Überspringen',
    previous: 'Schritt zurück',
    next: 'Weiter',
    finish: 'Los geht’s',
    position: 'Schritt {{position}} von {{total}}',
    steps: {
      meters: {
        title: 'Lege deine Zähler an',
        message:
          'Strom, Gas, Wasser oder Wärme: Wähle die Art, und der Zähler ist fertig. Führst du schon eine Tabelle, importiere sie einfach.',
      },
      readings: {
        title: 'Lies einmal im Monat ab',
        message:
          'Tippe beim Zähler auf das Plus und gib die Ziffern ein, oder scanne sie mit der Kamera. Eine Erinnerung sagt dir, wann es Zeit ist.',
      },
      charts: {
        title: 'Sieh, was du verbrauchst',
        message:
          'Ab dem zweiten Stand gibt es Diagramme. Mit älteren Ständen aus deinen Rechnungen kannst du sofort Jahre vergleichen.',
      },
      bills: {
        title: 'Kenne die Rechnung, bevor sie kommt',
        message:
          'Trage deine Preise und deinen Abschlag ein. Die App sagt dir, ob du Geld zurückbekommst und welcher Abschlag passt.',
      },
      backups: {
        title: 'Kein Stand geht verloren',
        message:
          'Die App läuft offline, braucht kein Konto und sichert sich selbst. Bewahre deinen Wiederherstellungscode oder eine Backup-Datei fürs nächste Handy auf.',
      },
    },
  },
});
