import { defineMessages } from '../define-messages';

export const privacy = defineMessages({
  en: {
    title: 'Privacy',
    hint: 'What leaves this device',
    headline: 'Only you can read your readings',
    summary:
      'There is no account, no advertising and no tracking. Your meters, readings and contracts are stored on this device. This page lists everything that leaves it.',
    cloudState: {
      on: 'The cloud is on, so this device sends encrypted copies of your data.',
      off: 'The cloud is off, so this device sends none of your meter data.',
      notSetUp: 'This version of the app has no server, so it sends none of your meter data.',
    },
    cloudSettings: 'Cloud settings',
    topics: {
      cloud: {
        title: 'The cloud',
        text: 'Your data is encrypted on this device before it goes to the app’s own server. The key comes from your recovery code, which the server never receives.\n\nThe server sees a random identifier for your household, the size and time of each upload, and your IP address. It also sees when the open app checks for changes from your other devices. It keeps a hash of the address for about a day to limit abuse. You can turn the cloud off, or erase your data there, at any time.',
      },
      payments: {
        title: 'Supporting the app',
        text: 'If you subscribe, you pay on Stripe’s website. Stripe receives the contact and payment details that you enter there, and no readings. The app’s server stores your tier and your Stripe customer number.',
      },
      scanning: {
        title: 'Scanning',
        text: 'Digits are recognised on this device. Photos are never uploaded, and the app does not keep them.',
      },
      sharing: {
        title: 'Files and emails',
        text: 'Imported files are read on this device. Exports and backup files go only where you send them, and are not encrypted. An email to support holds what you write, the app’s version and the name of your system.',
      },
      lock: {
        title: 'PIN and reminders',
        text: 'Your PIN stays on this device and is in no backup. The app never sees your fingerprint or face. Reminders come from this device, not from a server.',
      },
    },
    mlKitNote:
      'The phone app recognises digits, and on Android also QR codes, with Google’s ML Kit, which may send Google technical data: the device model, system and app versions, an installation identifier, timings, the image size and error codes. It sends neither photos nor digits.',
  },
  de: {
    title: 'Datenschutz',
    hint: 'Was dieses Gerät verlässt',
    headline: 'Deine Zählerstände kannst nur du lesen',
    summary:
      'Es gibt kein Konto, keine Werbung und kein Tracking. Deine Zähler, Stände und Verträge liegen auf diesem Gerät. Hier steht alles, was es verlässt.',
    cloudState: {
      on: 'Die Cloud ist an. Dieses Gerät sendet verschlüsselte Kopien deiner Daten.',
      off: 'Die Cloud ist aus. Dieses Gerät sendet keine Zählerdaten.',
      notSetUp: 'Diese Version der App hat keinen Server und sendet keine Zählerdaten.',
    },
    cloudSettings: 'Cloud-Einstellungen',
    topics: {
      cloud: {
        title: 'Die Cloud',
        text: 'Deine Daten werden auf diesem Gerät verschlüsselt, bevor sie an den eigenen Server der App gehen. Der Schlüssel entsteht aus deinem Wiederherstellungscode, den der Server nie erhält.\n\nDer Server sieht eine zufällige Kennung deines Haushalts, Größe und Zeitpunkt jedes Uploads und deine IP-Adresse. Er sieht auch, wann die geöffnete App nach Änderungen deiner anderen Geräte fragt. Einen Hash der Adresse behält er etwa einen Tag, um Missbrauch zu begrenzen. Du kannst die Cloud jederzeit ausschalten oder deine Daten dort löschen.',
      },
      payments: {
        title: 'Die App unterstützen',
        text: 'Ein Abo bezahlst du auf der Website von Stripe. Stripe erhält die Kontakt- und Zahlungsdaten, die du dort eingibst, aber keine Zählerstände. Der Server der App speichert deine Stufe und deine Stripe-Kundennummer.',
      },
      scanning: {
        title: 'Scannen',
        text: 'Die Ziffern werden auf diesem Gerät erkannt. Fotos werden nie hochgeladen, und die App bewahrt sie nicht auf.',
      },
      sharing: {
        title: 'Dateien und E-Mails',
        text: 'Importierte Dateien werden auf diesem Gerät gelesen. Exporte und Backup-Dateien gehen nur dorthin, wohin du sie schickst, und sind nicht verschlüsselt. Eine E-Mail an den Support enthält deinen Text, die App-Version und den Namen deines Systems.',
      },
      lock: {
        title: 'PIN und Erinnerungen',
        text: 'Deine PIN bleibt auf diesem Gerät und steht in keinem Backup. Deinen Fingerabdruck oder dein Gesicht sieht die App nie. Erinnerungen kommen von diesem Gerät, nicht von einem Server.',
      },
    },
    mlKitNote:
      'Die Handy-App erkennt Ziffern, unter Android auch QR-Codes, mit ML Kit von Google. Es kann technische Daten an Google senden: Gerätemodell, System- und App-Version, eine Installationskennung, Laufzeiten, Bildgröße und Fehlercodes. Fotos und Ziffern sendet es nicht.',
  },
});
