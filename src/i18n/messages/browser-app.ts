import { defineMessages } from '../define-messages';

export const browserApp = defineMessages({
  en: {
    settingsSection: 'This browser',
    install: {
      title: 'Install the app',
      hint: 'Open it from your home screen or desktop',
      instructions:
        'Open your browser’s menu and choose “Install” or “Add to Home Screen”. In Safari, it is under Share.\n\nAn app installed from Safari starts empty. Save a backup file here first, then restore it there.',
    },
    storage: {
      persistent: 'Storage is protected',
      persistentHint: 'The browser keeps your data until you clear it',
      request: 'Protect storage',
      requestHint: 'Ask the browser never to clear your data by itself',
      refusedTitle: 'The browser declined',
      refusedMessage:
        'It may clear your data when space runs short or after a long time without a visit. Most browsers agree once the app is installed. Until then, keep a backup file somewhere safe.',
    },
    offline: {
      title: 'Offline use',
      ready: 'Ready: the app starts without a connection',
      downloading: 'Getting ready…',
      unavailable: 'Not ready: the app needs a connection to start',
    },
    update: {
      title: 'A new version is ready',
      message: 'Update now, or get it the next time you open the app. Your data stays as it is.',
      action: 'Update now',
      progress: 'Updating…',
    },
  },
  de: {
    settingsSection: 'Dieser Browser',
    install: {
      title: 'App installieren',
      hint: 'Vom Startbildschirm oder Desktop öffnen',
      instructions:
        'Öffne das Menü deines Browsers und wähle „Installieren“ oder „Zum Home-Bildschirm“. In Safari findest du das unter „Teilen“.\n\nEine aus Safari installierte App ist zunächst leer. Speichere deshalb hier eine Backup-Datei und stelle sie dort wieder her.',
    },
    storage: {
      persistent: 'Speicher ist geschützt',
      persistentHint: 'Der Browser behält deine Daten, bis du sie löschst',
      request: 'Speicher schützen',
      requestHint: 'Den Browser bitten, deine Daten nie von selbst zu löschen',
      refusedTitle: 'Der Browser hat abgelehnt',
      refusedMessage:
        'Er kann deine Daten löschen, wenn der Platz knapp wird oder du lange nicht hier warst. Die meisten Browser stimmen zu, sobald die App installiert ist. Bewahre bis dahin eine Backup-Datei sicher auf.',
    },
    offline: {
      title: 'Offline-Nutzung',
      ready: 'Bereit: Die App startet auch ohne Verbindung',
      downloading: 'Wird vorbereitet …',
      unavailable: 'Nicht bereit: Die App braucht zum Starten eine Verbindung',
    },
    update: {
      title: 'Eine neue Version ist bereit',
      message:
        'Aktualisiere jetzt, sonst bekommst du sie beim nächsten Öffnen der App. Deine Daten bleiben erhalten.',
      action: 'Jetzt aktualisieren',
      progress: 'Wird aktualisiert …',
    },
  },
});
