import { defineMessages } from '../define-messages';

export const lock = defineMessages({
  en: {
    title: 'Password protection',
    setPin: 'Set a PIN',
    setPinHint: 'Locks the app whenever you leave it',
    changePin: 'Change PIN',
    removePin: 'Remove PIN',
    lockNow: 'Lock now',
    enterPin: 'Enter your PIN',
    enterCurrentPin: 'Enter your current PIN',
    choosePin: 'Choose a new PIN',
    repeatPin: 'Enter it once more',
    pinLength: '{{min}} to {{max}} digits',
    mismatch: 'The two PINs differ. Start again.',
    pinSaved: 'PIN saved',
    pinRemoved: 'PIN removed',
    unlock: 'Unlock',
    continue: 'Continue',
    deleteDigit: 'Delete last digit',
    digitsEntered_one: '1 digit entered',
    digitsEntered_other: '{{count}} digits entered',
    wrongPin_one: 'Wrong PIN. 1 try left before a pause.',
    wrongPin_other: 'Wrong PIN. {{count}} tries left.',
    tooManyAttempts: 'Too many wrong PINs.',
    retryIn: 'Try again in {{seconds}} s',
    introduction:
      'With a PIN, nobody who picks up this device can look at your readings. The app asks for it each time you come back.',
    warning: {
      title: 'A forgotten PIN cannot be reset',
      message:
        'You would have to reinstall the app or, in a browser, clear this site’s data. That deletes all meters and readings on this device. Only your recovery code or a backup file brings them back.',
      precautions: 'Before you continue',
    },
    forgotten: {
      title: 'Forgotten your PIN?',
      message:
        'Reinstall the app or, in a browser, clear this site’s data. That removes the PIN, and also all meters and readings on this device. Then restore them with your recovery code or a backup file.',
    },
    biometrics: { label: 'Unlock with face or fingerprint', prompt: 'Unlock your readings' },
  },
  de: {
    title: 'Passwortschutz',
    setPin: 'PIN festlegen',
    setPinHint: 'Sperrt die App, sobald du sie verlässt',
    changePin: 'PIN ändern',
    removePin: 'PIN entfernen',
    lockNow: 'Jetzt sperren',
    enterPin: 'Gib deine PIN ein',
    enterCurrentPin: 'Gib die aktuelle PIN ein',
    choosePin: 'Wähle eine neue PIN',
    repeatPin: 'Wiederhole die PIN',
    pinLength: '{{min}} bis {{max}} Ziffern',
    mismatch: 'Die PINs sind verschieden. Beginne neu.',
    pinSaved: 'PIN gespeichert',
    pinRemoved: 'PIN entfernt',
    unlock: 'Entsperren',
    continue: 'Weiter',
    deleteDigit: 'Letzte Ziffer löschen',
    digitsEntered_one: '1 Ziffer eingegeben',
    digitsEntered_other: '{{count}} Ziffern eingegeben',
    wrongPin_one: 'Falsche PIN. Noch 1 Versuch bis zur Pause.',
    wrongPin_other: 'Falsche PIN. Noch {{count}} Versuche.',
    tooManyAttempts: 'Zu viele falsche PINs.',
    retryIn: 'Nächster Versuch in {{seconds}} s',
    introduction:
      'Eine PIN schützt deine Zählerstände vor fremden Blicken. Die App fragt bei jeder Rückkehr danach.',
    warning: {
      title: 'Eine vergessene PIN lässt sich nicht zurücksetzen',
      message:
        'Du müsstest die App neu installieren oder im Browser die Daten dieser Website löschen. Das löscht alle Zähler und Stände auf diesem Gerät. Nur dein Wiederherstellungscode oder eine Backup-Datei bringt sie zurück.',
      precautions: 'Vorher sichern',
    },
    forgotten: {
      title: 'PIN vergessen?',
      message:
        'Installiere die App neu oder lösche im Browser die Daten dieser Website. Das entfernt die PIN, aber auch alle Zähler und Stände auf diesem Gerät. Hole sie danach mit deinem Wiederherstellungscode oder einer Backup-Datei zurück.',
    },
    biometrics: { label: 'Mit Gesicht oder Finger entsperren', prompt: 'Zählerstände entsperren' },
  },
});
