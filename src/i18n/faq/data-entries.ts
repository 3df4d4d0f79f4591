import { listExportEntries } from './export-entries';
import type { FaqEntry, QuoteLabel } from './faq-entry';
import { listSyncEntries } from './sync-entries';

export const listDataEntries = (quoteLabel: QuoteLabel): FaqEntry[] => [
  ...listSyncEntries(quoteLabel),
  {
    links: [
      { labelKey: 'help.links.openBackup', path: '/backup' },
      { labelKey: 'restore.title', path: '/backup/restore' },
    ],
    en: {
      question: 'How do I move my data to a new phone?',
      answer: [
        [
          `On the old phone, open ${quoteLabel('backup.title')} in ${quoteLabel('settings.title')} and choose ${quoteLabel('backup.backUpNow')}.`,
          `Write down your recovery code, or choose ${quoteLabel('backup.saveFile')} and send the file to the new phone.`,
          `On the new phone, choose ${quoteLabel('restore.title')}, then ${quoteLabel('restore.enterCode')} or ${quoteLabel('restore.chooseFile')}.`,
        ],
        'If the old phone is lost, the code alone brings back your data from the cloud. Your PIN doesn’t move with the data, so set it again.',
      ],
      keywords: 'transfer device tablet iPhone Android stolen broken migrate',
    },
    de: {
      question: 'Wie kommen meine Daten auf ein neues Handy?',
      answer: [
        [
          `Öffne auf dem alten Handy in den ${quoteLabel('settings.title')} den Bereich ${quoteLabel('backup.title')} und wähle ${quoteLabel('backup.backUpNow')}.`,
          `Notiere deinen Wiederherstellungscode, oder wähle ${quoteLabel('backup.saveFile')} und schicke die Datei ans neue Handy.`,
          `Wähle auf dem neuen Handy ${quoteLabel('restore.title')} und dann ${quoteLabel('restore.enterCode')} oder ${quoteLabel('restore.chooseFile')}.`,
        ],
        'Ist das alte Handy verloren, holt der Code allein deine Daten aus der Cloud zurück. Deine PIN zieht nicht mit um, lege sie also neu fest.',
      ],
      keywords:
        'übertragen Gerätewechsel Handywechsel Smartphone Telefon Tablet iPhone Android gestohlen kaputt',
    },
  },
  {
    links: [
      { labelKey: 'help.links.openBackup', path: '/backup' },
      { labelKey: 'restore.title', path: '/backup/restore' },
    ],
    en: {
      question: 'I have forgotten my PIN. What now?',
      answer: [
        'Nobody can reset a PIN, not even support. Only reinstalling removes it, and that deletes the data on this device. Without your recovery code or a backup file, it is then gone for good.',
        [
          `While you can still open the app, save your recovery code or choose ${quoteLabel('backup.saveFile')}.`,
          'Reinstall the app. In a browser, clear this site’s data instead.',
          `Choose ${quoteLabel('restore.title')} and use the code or the file.`,
        ],
      ],
      keywords: 'password passcode locked out fingerprint face',
    },
    de: {
      question: 'Ich habe meine PIN vergessen. Was nun?',
      answer: [
        'Eine PIN kann niemand zurücksetzen, auch nicht der Support. Nur eine Neuinstallation entfernt sie, und die löscht die Daten auf diesem Gerät. Ohne Wiederherstellungscode oder Backup-Datei sind sie dann endgültig weg.',
        [
          `Solange du noch in die App kommst, sichere deinen Wiederherstellungscode oder wähle ${quoteLabel('backup.saveFile')}.`,
          'Installiere die App neu. Im Browser löschst du stattdessen die Daten dieser Website.',
          `Wähle ${quoteLabel('restore.title')} und verwende den Code oder die Datei.`,
        ],
      ],
      keywords: 'Passwort Kennwort Sperre ausgesperrt Fingerabdruck Gesicht',
    },
  },
  {
    links: [
      { labelKey: 'help.links.openBackup', path: '/backup' },
      { labelKey: 'privacy.title', path: '/help/privacy' },
    ],
    en: {
      question: 'How are my readings backed up?',
      answer: [
        'The app makes a backup daily and when you leave it, and keeps seven. While the cloud is on, an encrypted copy goes to the server as soon as you are online.',
        'Only your recovery code opens those copies, so keep it somewhere other than this device.',
      ],
      keywords: 'automatic safe restore lost deleted privacy account',
    },
    de: {
      question: 'Wie werden meine Zählerstände gesichert?',
      answer: [
        'Die App macht täglich und beim Verlassen ein Backup und behält sieben davon. Ist die Cloud eingeschaltet, geht eine verschlüsselte Kopie an den Server, sobald du online bist.',
        'Diese Kopien öffnet nur dein Wiederherstellungscode. Bewahre ihn deshalb außerhalb dieses Geräts auf.',
      ],
      keywords:
        'Datensicherung automatisch wiederherstellen verloren gelöscht Datenschutz Konto Backup',
    },
  },
  ...listExportEntries(quoteLabel),
  {
    links: [{ labelKey: 'settings.title', path: '/settings' }],
    en: {
      question: 'Does the app work offline, and in a browser?',
      answer: [
        'Yes. Your data is on your device, so you need no signal in the cellar. A browser needs a connection for the first visit and the first scan only.',
        `In a browser, go to ${quoteLabel('settings.title')} and choose ${quoteLabel('browserApp.install.title')} and ${quoteLabel('browserApp.storage.request')}. Clearing the site’s data deletes your readings there, so keep a backup.`,
      ],
      keywords: 'internet wifi computer laptop web home screen update',
    },
    de: {
      question: 'Funktioniert die App offline und im Browser?',
      answer: [
        'Ja. Deine Daten liegen auf deinem Gerät, du brauchst im Keller also keinen Empfang. Ein Browser braucht nur beim ersten Besuch und beim ersten Scan eine Verbindung.',
        `Wähle im Browser in den ${quoteLabel('settings.title')} die Punkte ${quoteLabel('browserApp.install.title')} und ${quoteLabel('browserApp.storage.request')}. Mit den Website-Daten löschst du dort auch deine Stände, bewahre also ein Backup auf.`,
      ],
      keywords: 'Internet WLAN Computer PC Laptop Web Startbildschirm Update',
    },
  },
  {
    links: [{ labelKey: 'supporter.title', path: '/supporter' }],
    en: {
      question: 'What does the app cost?',
      answer: [
        'Nothing. Every feature is free, and there is no advertising. If you like, you can support its development with a monthly amount. That unlocks nothing, and you can cancel at any time.',
      ],
      keywords: 'subscription supporter premium ads',
    },
    de: {
      question: 'Was kostet die App?',
      answer: [
        'Nichts. Alle Funktionen sind kostenlos, und es gibt keine Werbung. Wenn du magst, kannst du die Entwicklung mit einem monatlichen Betrag unterstützen. Das schaltet nichts frei und ist jederzeit kündbar.',
      ],
      keywords: 'Abonnement kündigen Unterstützer Premium gratis',
    },
  },
];
