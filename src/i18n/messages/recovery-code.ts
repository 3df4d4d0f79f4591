import { defineMessages } from '../define-messages';

export const recoveryCode = defineMessages({
  en: {
    title: 'Recovery code',
    saved: 'You have saved it',
    notSaved: 'Not saved yet',
    headline: 'This code brings your data back',
    explanation:
      'If you lose this device, enter the code on a new one to get your data from the cloud. There is no account, so nobody can reset it for you.',
    keepPrivate:
      'Keep it away from this device, on paper or in a password manager. Anyone who has it can read your data.',
    cloudOff: 'The cloud is off, so this code does not bring back your current data.',
    share: 'Save or share',
    copy: 'Copy',
    copied: 'Code copied',
    confirmSaved: 'I have saved it',
    fileText:
      '{{appName}}: recovery code\n\n{{code}}\n\nOn a new device, choose “Restore” and enter this code. Keep it private.\n',
    promptTitle: 'Save your recovery code',
    promptMessage: 'In case you lose this device',
    later: 'Remind me later',
    change: 'Get a new code',
    changeHint: 'If you lost a device, or someone else has seen this code',
    changeTitle: 'Replace your recovery code?',
    changeMessage:
      'The current code stops working at once. Your backups and subscription stay. Save the new code, and enter it on your other devices.',
    changeConfirm: 'Replace code',
    changed: 'This is your new code. Please save it.',
    inputHint: '{{length}} letters and digits. Case and spaces do not matter.',
    find: 'Find my household',
    chooseBackup: 'Choose a backup',
    wrongLength: 'A recovery code has {{length}} characters. This has {{characterCount}}.',
    wrongChecksum: 'There is a typo in this code. Please check each character.',
    noData:
      'The code is valid, but the cloud has no data for it. Check that your other device is online and has the cloud on, or use a newer code or a backup file.',
  },
  de: {
    title: 'Wiederherstellungscode',
    saved: 'Du hast ihn gespeichert',
    notSaved: 'Noch nicht gespeichert',
    headline: 'Dieser Code holt deine Daten zurück',
    explanation:
      'Geht dieses Gerät verloren, holst du mit dem Code deine Daten aus der Cloud auf ein neues. Es gibt kein Konto, also kann ihn niemand zurücksetzen.',
    keepPrivate:
      'Bewahre ihn getrennt vom Gerät auf, auf Papier oder im Passwort-Manager. Wer ihn hat, kann deine Daten lesen.',
    cloudOff: 'Die Cloud ist aus. Deine aktuellen Daten holt dieser Code deshalb nicht zurück.',
    share: 'Speichern oder teilen',
    copy: 'Kopieren',
    copied: 'Code kopiert',
    confirmSaved: 'Ich habe ihn gespeichert',
    fileText:
      '{{appName}}: Wiederherstellungscode\n\n{{code}}\n\nWähle auf einem neuen Gerät „Wiederherstellen“ und gib diesen Code ein. Halte ihn geheim.\n',
    promptTitle: 'Wiederherstellungscode',
    promptMessage: 'Speichere ihn für den Notfall',
    later: 'Später erinnern',
    change: 'Neuen Code erstellen',
    changeHint: 'Wenn ein Gerät verloren ging oder jemand diesen Code gesehen hat',
    changeTitle: 'Deinen Code ersetzen?',
    changeMessage:
      'Der bisherige Code gilt sofort nicht mehr. Deine Backups und dein Abo bleiben. Speichere den neuen Code und gib ihn auf deinen anderen Geräten ein.',
    changeConfirm: 'Code ersetzen',
    changed: 'Das ist dein neuer Code. Bitte speichere ihn.',
    inputHint: '{{length}} Buchstaben und Ziffern. Großschreibung und Leerzeichen sind egal.',
    find: 'Meinen Haushalt suchen',
    chooseBackup: 'Wähle ein Backup',
    wrongLength:
      'Ein Wiederherstellungscode hat {{length}} Zeichen. Dieser hat {{characterCount}}.',
    wrongChecksum: 'In diesem Code steckt ein Tippfehler. Bitte prüfe jedes Zeichen.',
    noData:
      'Der Code ist gültig, aber in der Cloud gibt es keine Daten dazu. Prüfe, ob dein anderes Gerät online ist und die Cloud nutzt, oder verwende einen neueren Code oder eine Backup-Datei.',
  },
});
