import { defineMessages } from '../define-messages';

export const sync = defineMessages({
  en: {
    title: 'Sync',
    state: {
      off: 'Sync is off',
      unused: 'Nothing to sync yet',
      syncing: 'Syncing…',
      synced: 'Everything is synced',
      waiting: 'Changes are waiting to be sent',
      interrupted: 'Cannot sync at the moment',
      stopped: 'Sync has stopped',
    },
    offHint: 'Turn the cloud on to share readings between devices.',
    unusedHint: 'Add a meter, or join a household.',
    lastSync: 'Last synced: {{date}}',
    neverSynced: 'Not synced yet',
    syncNow: 'Sync now',
    turnOn: 'Turn the cloud on',
    openSettings: 'Sync settings',
    retryHint: 'Your data is safe on this device, and the app keeps trying.',
    enterNewCode: 'Enter the new code',
    lostDevice: 'Lost a device?',
    lostDeviceHint: 'A new code locks it out',
    problem: {
      newerBatch:
        'Another device uses a newer version of the app. Update the app on this one to sync. Until then, you can go on adding readings.',
      unreadableBatch:
        'Some sync data on the server cannot be read. The data on this device is safe. If this continues, erase the cloud data under Backup on a device that has your readings, then turn the cloud on again.',
      tokenRevoked:
        'Your household has a new recovery code. Enter it to sync again. Your changes on this device are kept.',
      deviceError: 'This device could not store the changes. Check that it has free storage.',
    },
    add: {
      title: 'Add a device',
      hint: 'A phone, tablet or computer',
      headline: 'Scan this on the other device',
      steps:
        'Open the app there and choose “Join a household”, on the first screen or under Sync in Settings. You can also type the code.',
      qrCode: 'QR code of your recovery code',
      keepPrivate: 'This is your recovery code. Anyone who has it can read and change your data.',
    },
    scan: {
      action: 'Scan a QR code',
      permission: 'The camera reads the QR code on your other device.',
      hint: 'On your other device, open Settings and choose “Add a device”.',
      otherCode: 'This QR code is not from this app',
      cameraFailed: 'Another app may be using it. You can also type the code in.',
      typeCode: 'Type the code instead',
    },
    join: {
      action: 'Join a household',
      hint: 'With the code from another device',
      codeHint:
        'Use the code that you saved, or choose “Add a device” in Settings on another device.',
      searching: 'Looking for your household…',
      headline: 'This device already has data',
      localData: 'On this device: {{contents}}',
      remoteMeters: 'In the household: {{names}}',
      noRemoteMeters: 'The household has no meters yet.',
      merge: {
        label: 'Merge',
        hint: 'Your meters and readings are added to the household, on all its devices.',
        confirm: 'Merge and join',
      },
      replace: {
        label: 'Replace',
        hint: 'The household’s data replaces the data on this device. Nothing changes on other devices.',
        confirm: 'Replace and join',
      },
      safetyCopy: 'A safety copy is made first.',
      matches: 'Are these the same meters?',
      combined: 'Becomes one with the household’s “{{name}}”',
      separate: 'Stays separate from the household’s “{{name}}”',
      joining: 'Joining…',
      done: 'This device now syncs with your household',
      failed: 'Not joined',
    },
    leave: {
      action: 'Leave the household',
      hint: 'This device keeps its data',
      confirmTitle: 'Leave the household?',
      message:
        'This device keeps its data, gets a recovery code of its own and stops syncing with the others. They keep their data too.\n\nEarlier cloud backups stay with the current code. If this is your only device, save that code first.',
      confirm: 'Leave',
      done: 'This device has left the household',
    },
  },
  de: {
    title: 'Synchronisierung',
    state: {
      off: 'Synchronisierung ist aus',
      unused: 'Noch nichts zu synchronisieren',
      syncing: 'Wird synchronisiert …',
      synced: 'Alles synchronisiert',
      waiting: 'Änderungen noch nicht gesendet',
      interrupted: 'Synchronisieren gerade nicht möglich',
      stopped: 'Synchronisierung gestoppt',
    },
    offHint: 'Schalte die Cloud ein, um Zählerstände zwischen Geräten zu teilen.',
    unusedHint: 'Lege einen Zähler an oder tritt einem Haushalt bei.',
    lastSync: 'Zuletzt: {{date}}',
    neverSynced: 'Noch nicht synchronisiert',
    syncNow: 'Jetzt synchronisieren',
    turnOn: 'Cloud einschalten',
    openSettings: 'Zur Synchronisierung',
    retryHint: 'Deine Daten sind auf diesem Gerät sicher, und die App versucht es weiter.',
    enterNewCode: 'Neuen Code eingeben',
    lostDevice: 'Gerät verloren?',
    lostDeviceHint: 'Ein neuer Code sperrt es aus',
    problem: {
      newerBatch:
        'Ein anderes Gerät nutzt eine neuere Version der App. Aktualisiere sie auch hier, um zu synchronisieren. Bis dahin kannst du weiter Zählerstände eintragen.',
      unreadableBatch:
        'Ein Teil der Sync-Daten auf dem Server ist nicht lesbar. Die Daten auf diesem Gerät sind sicher. Bleibt das so, lösche unter „Backup“ die Cloud-Daten, auf einem Gerät mit deinen Zählerständen, und schalte die Cloud wieder ein.',
      tokenRevoked:
        'Dein Haushalt hat einen neuen Wiederherstellungscode. Gib ihn ein, um wieder zu synchronisieren. Deine Änderungen auf diesem Gerät bleiben erhalten.',
      deviceError:
        'Dieses Gerät konnte die Änderungen nicht speichern. Prüfe, ob noch Speicher frei ist.',
    },
    add: {
      title: 'Gerät hinzufügen',
      hint: 'Handy, Tablet oder Computer',
      headline: 'Am anderen Gerät scannen',
      steps:
        'Öffne dort die App und wähle „Haushalt beitreten“, auf der Startseite oder in den Einstellungen unter „Synchronisierung“. Du kannst den Code auch eintippen.',
      qrCode: 'QR-Code deines Wiederherstellungscodes',
      keepPrivate:
        'Das ist dein Wiederherstellungscode. Wer ihn hat, kann deine Daten lesen und ändern.',
    },
    scan: {
      action: 'QR-Code scannen',
      permission: 'Die Kamera liest den QR-Code auf deinem anderen Gerät.',
      hint: 'Öffne auf dem anderen Gerät die Einstellungen und wähle „Gerät hinzufügen“.',
      otherCode: 'Dieser QR-Code stammt nicht aus dieser App',
      cameraFailed:
        'Vielleicht nutzt eine andere App sie gerade. Du kannst den Code auch eintippen.',
      typeCode: 'Code eintippen',
    },
    join: {
      action: 'Haushalt beitreten',
      hint: 'Mit dem Code eines anderen Geräts',
      codeHint:
        'Nimm deinen gespeicherten Code, oder wähle auf einem anderen Gerät in den Einstellungen „Gerät hinzufügen“.',
      searching: 'Dein Haushalt wird gesucht …',
      headline: 'Dieses Gerät hat schon Daten',
      localData: 'Auf diesem Gerät: {{contents}}',
      remoteMeters: 'Im Haushalt: {{names}}',
      noRemoteMeters: 'Der Haushalt hat noch keine Zähler.',
      merge: {
        label: 'Zusammenführen',
        hint: 'Deine Zähler und Zählerstände kommen zum Haushalt dazu, auf all seinen Geräten.',
        confirm: 'Zusammenführen und beitreten',
      },
      replace: {
        label: 'Ersetzen',
        hint: 'Die Daten des Haushalts ersetzen die Daten auf diesem Gerät. Auf anderen Geräten ändert sich nichts.',
        confirm: 'Ersetzen und beitreten',
      },
      safetyCopy: 'Vorher wird eine Sicherheitskopie angelegt.',
      matches: 'Sind das dieselben Zähler?',
      combined: 'Wird mit „{{name}}“ im Haushalt zusammengelegt',
      separate: 'Bleibt getrennt von „{{name}}“ im Haushalt',
      joining: 'Daten werden übernommen …',
      done: 'Dieses Gerät gehört jetzt zu deinem Haushalt',
      failed: 'Nicht beigetreten',
    },
    leave: {
      action: 'Haushalt verlassen',
      hint: 'Dieses Gerät behält seine Daten',
      confirmTitle: 'Den Haushalt verlassen?',
      message:
        'Dieses Gerät behält seine Daten, bekommt einen eigenen Wiederherstellungscode und synchronisiert nicht mehr mit den anderen. Auch sie behalten ihre Daten.\n\nFrühere Cloud-Backups bleiben beim bisherigen Code. Ist das dein einziges Gerät, speichere ihn vorher.',
      confirm: 'Verlassen',
      done: 'Dieses Gerät hat den Haushalt verlassen',
    },
  },
});
