import { defineMessages } from '../define-messages';

export const shell = defineMessages({
  en: {
    openElsewhere: {
      title: 'Open in another tab',
      message:
        'The app is already open in another tab or window of this browser. Carry on there, or close it and this tab will take over.',
    },
    newer: {
      title: 'Please update the app',
      message:
        'Your data was saved by a newer version of the app. It is untouched, and will open once you update.',
    },
    damaged: {
      title: 'Your data cannot be read',
      message:
        'The database on this device is damaged. The app has left it as it is. You can carry on with a new one and choose Restore there: your backups are kept separately.',
      startNew: 'Continue with a new database',
    },
    unavailable: {
      title: 'Storage is not available',
      message:
        'The app could not open its storage, and has changed nothing. Check that the device has free space. In a browser, use an https address and a window that is not private.',
    },
    crashed: {
      title: 'Something went wrong',
      message: 'The app hit an error. Everything you have saved is still there.',
    },
    notFound: {
      title: 'This is not here',
      message: 'It may have been deleted, or the link is incomplete.',
      action: 'Go to Meters',
    },
  },
  de: {
    openElsewhere: {
      title: 'In einem anderen Tab geöffnet',
      message:
        'Die App ist schon in einem anderen Tab oder Fenster dieses Browsers geöffnet. Mach dort weiter, oder schließe es – dann übernimmt dieser Tab.',
    },
    newer: {
      title: 'Bitte aktualisiere die App',
      message:
        'Deine Daten stammen von einer neueren Version der App. Sie bleiben unverändert und öffnen sich nach dem Update.',
    },
    damaged: {
      title: 'Deine Daten sind nicht lesbar',
      message:
        'Die Datenbank auf diesem Gerät ist beschädigt. Die App hat sie nicht verändert. Du kannst mit einer neuen weitermachen und dort „Wiederherstellen“ wählen: Deine Backups liegen getrennt davon.',
      startNew: 'Mit neuer Datenbank fortfahren',
    },
    unavailable: {
      title: 'Speicher nicht verfügbar',
      message:
        'Die App konnte ihren Speicher nicht öffnen und hat nichts verändert. Prüfe, ob auf dem Gerät Platz frei ist. Im Browser brauchst du eine https-Adresse und ein Fenster, das nicht privat ist.',
    },
    crashed: {
      title: 'Etwas ist schiefgegangen',
      message:
        'In der App ist ein Fehler aufgetreten. Alles, was du gespeichert hast, ist noch da.',
    },
    notFound: {
      title: 'Das gibt es hier nicht',
      message: 'Vielleicht wurde es gelöscht, oder der Link ist unvollständig.',
      action: 'Zu den Zählern',
    },
  },
});
