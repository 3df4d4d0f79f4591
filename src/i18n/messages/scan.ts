import { defineMessages } from '../define-messages';

export const scan = defineMessages({
  en: {
    action: 'Scan',
    takePhoto: 'Take photo',
    choosePhoto: 'Choose photo',
    typeValue: 'Type it in',
    torch: 'Torch',
    cameraHint: 'Fill the frame with the digits and hold still.',
    cropHint: 'Move and zoom the photo until the digits fill the frame.',
    readDigits: 'Read digits',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    rotate: 'Rotate',
    moveLeft: 'Move left',
    moveRight: 'Move right',
    picture: 'Scanned part of the meter',
    loadingModel: 'Loading text recognition. The first time takes a moment.',
    recognizing: 'Reading the digits…',
    chooseValue: 'Which value does the meter show?',
    chooseValueHint: 'Tap the closest one. You can correct it before saving.',
    illegible: {
      title: 'No reading recognised',
      message:
        'Get the digits sharp and level in the frame, and avoid reflections. Or type the value in.',
    },
    recognitionFailed: {
      title: 'The photo could not be read',
      message: 'Try again, or type the value in.',
    },
    modelFailed: {
      title: 'Text recognition did not load',
      message:
        'The first scan in a browser needs an internet connection. Try again, or type the value in.',
    },
    captureFailed: 'The camera took no photo. Try again.',
    pickFailed: 'This file could not be opened as a picture. Choose a JPEG or PNG photo.',
    cameraFailed: {
      title: 'The camera did not start',
      message: 'Another app may be using it. You can also choose a photo or type the value in.',
    },
    permission: {
      title: 'No access to the camera',
      explanation:
        'Scanning needs the camera to read the digits. The picture stays on this device.',
      phoneHint: 'You can allow it in Settings.',
      browserHint:
        'Check that a camera is connected, and allow it in the site settings beside the address bar.',
      openSettings: 'Open Settings',
      waiting: 'Waiting for the camera',
    },
  },
  de: {
    action: 'Scannen',
    takePhoto: 'Foto aufnehmen',
    choosePhoto: 'Foto auswählen',
    typeValue: 'Eintippen',
    torch: 'Taschenlampe',
    cameraHint: 'Fülle den Rahmen mit den Ziffern und halte still.',
    cropHint: 'Verschiebe und zoome das Foto, bis die Ziffern den Rahmen füllen.',
    readDigits: 'Ziffern lesen',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    rotate: 'Drehen',
    moveLeft: 'Nach links',
    moveRight: 'Nach rechts',
    picture: 'Gescannter Ausschnitt des Zählers',
    loadingModel: 'Die Texterkennung wird geladen. Beim ersten Mal dauert das einen Moment.',
    recognizing: 'Ziffern werden gelesen …',
    chooseValue: 'Welchen Stand zeigt der Zähler?',
    chooseValueHint:
      'Tippe auf den Wert, der am besten passt. Vor dem Speichern kannst du ihn korrigieren.',
    illegible: {
      title: 'Kein Zählerstand erkannt',
      message:
        'Bring die Ziffern scharf und gerade in den Rahmen und vermeide Spiegelungen. Oder tippe den Stand ein.',
    },
    recognitionFailed: {
      title: 'Das Foto ließ sich nicht auswerten',
      message: 'Versuche es erneut oder tippe den Stand ein.',
    },
    modelFailed: {
      title: 'Die Texterkennung wurde nicht geladen',
      message:
        'Der erste Scan im Browser braucht Internet. Versuche es erneut oder tippe den Stand ein.',
    },
    captureFailed: 'Die Kamera hat kein Foto aufgenommen. Versuche es erneut.',
    pickFailed:
      'Diese Datei ließ sich nicht als Bild öffnen. Wähle ein Foto im Format JPEG oder PNG.',
    cameraFailed: {
      title: 'Die Kamera startet nicht',
      message:
        'Vielleicht nutzt eine andere App sie gerade. Du kannst auch ein Foto auswählen oder den Stand eintippen.',
    },
    permission: {
      title: 'Kein Zugriff auf die Kamera',
      explanation:
        'Zum Scannen der Ziffern braucht die App die Kamera. Das Bild bleibt auf diesem Gerät.',
      phoneHint: 'Du kannst den Zugriff in den Einstellungen erlauben.',
      browserHint:
        'Prüfe, ob eine Kamera angeschlossen ist, und erlaube sie in den Website-Einstellungen neben der Adresszeile.',
      openSettings: 'Einstellungen öffnen',
      waiting: 'Warten auf die Kamera',
    },
  },
});
