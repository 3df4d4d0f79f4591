import { defineMessages } from '../define-messages';

export const readings = defineMessages({
  en: {
    add: 'Add reading',
    edit: 'Edit reading',
    delete: 'Delete reading',
    deleted: 'Reading deleted',
    listTitle: 'Readings',
    emptyList: 'Add today’s reading to begin. From the second one on, you will see what you used.',
    value: 'Meter reading',
    note: 'Note',
    previous: 'Previous: {{value}} on {{date}}',
    perDay: '{{amount}} a day',
    tariffLabel: 'Tariff',
    checkValue: 'Check this value',
    tariff: { single: 'Single tariff', high: 'High tariff', low: 'Low tariff' },
    shortTariff: { high: 'High', low: 'Low' },
    duplicateMinute:
      'This meter already has a reading in this minute. Choose another time, or edit that reading.',
    lowerThanPrevious: {
      title: 'Lower than previous',
      message:
        '{{value}} is less than the {{neighbor}} of {{date}}. If it is a typo, cancel and correct it.',
    },
    higherThanNext: {
      title: 'Higher than the next reading',
      message:
        '{{value}} is more than the later {{neighbor}} of {{date}}. If the value or its date is wrong, cancel and correct it.',
    },
    unusuallyHigh: {
      title: 'Far more than usual',
      message: 'That would be {{use}} {{duration}}. Check the digits and the decimal point.',
    },
    saveAsExchange: 'Save as exchange',
    rolledOver: 'Counter rolled over',
    saveAnyway: 'It is right, save it',
    usage: {
      add: {
        consumption: 'Add use',
        generation: 'Add generation',
        export: 'Add feed-in',
        ownUse: 'Add own use',
      },
      edit: {
        consumption: 'Edit use',
        generation: 'Edit generation',
        export: 'Edit feed-in',
        ownUse: 'Edit own use',
      },
      value: 'Use',
      overlap: 'This overlaps the entry for {{period}}.',
    },
    exchange: {
      title: 'Meter exchange',
      action: 'Exchange meter',
      delete: 'Delete exchange',
      deleted: 'Exchange deleted',
      oldMeter: 'Old meter',
      newMeter: 'New meter',
      oldFinal: 'Final value',
      newStart: 'Start value',
      newSerial: 'New serial number',
      draftNotice:
        'Your reading of {{values}} is saved with this exchange. Check the date and the values against the fitter’s note.',
      duplicateMinute: 'This meter already has an exchange in this minute.',
      unexplainedReading:
        'Choose a time between the old meter’s last reading and the new meter’s first.',
      oldFinalTooLow: 'This is less than the {{value}} of {{date}}. Check the value and the date.',
      newStartTooHigh:
        'This is more than the later {{value}} of {{date}}. Check the value and the date.',
    },
  },
  de: {
    add: 'Stand eintragen',
    edit: 'Stand bearbeiten',
    delete: 'Stand löschen',
    deleted: 'Zählerstand gelöscht',
    listTitle: 'Zählerstände',
    emptyList: 'Trage zum Start den heutigen Stand ein. Ab dem zweiten siehst du deinen Verbrauch.',
    value: 'Zählerstand',
    note: 'Notiz',
    previous: 'Zuvor: {{value}} am {{date}}',
    perDay: '{{amount}}/Tag',
    tariffLabel: 'Tarif',
    checkValue: 'Bitte prüfen',
    tariff: { single: 'Eintarif', high: 'Hochtarif', low: 'Niedertarif' },
    shortTariff: { high: 'HT', low: 'NT' },
    duplicateMinute:
      'In dieser Minute gibt es schon einen Stand. Wähle eine andere Uhrzeit oder bearbeite ihn.',
    lowerThanPrevious: {
      title: 'Niedriger als zuvor',
      message:
        '{{value}} ist weniger als {{neighbor}} vom {{date}}. Ist es ein Tippfehler, brich ab und korrigiere ihn.',
    },
    higherThanNext: {
      title: 'Höher als der nächste Stand',
      message:
        '{{value}} ist mehr als der spätere Stand {{neighbor}} vom {{date}}. Stimmt der Wert oder das Datum nicht, brich ab und korrigiere es.',
    },
    unusuallyHigh: {
      title: 'Viel mehr als sonst',
      message: 'Das wären {{use}} {{duration}}. Prüfe die Ziffern und das Komma.',
    },
    saveAsExchange: 'Als Zählerwechsel speichern',
    rolledOver: 'Zählwerk ist übergelaufen',
    saveAnyway: 'Stimmt so, speichern',
    usage: {
      add: {
        consumption: 'Verbrauch eintragen',
        generation: 'Erzeugung eintragen',
        export: 'Einspeisung eintragen',
        ownUse: 'Eigenverbrauch eintragen',
      },
      edit: {
        consumption: 'Verbrauch bearbeiten',
        generation: 'Erzeugung bearbeiten',
        export: 'Einspeisung bearbeiten',
        ownUse: 'Eigenverbrauch bearbeiten',
      },
      value: 'Verbrauch',
      overlap: 'Das überschneidet sich mit dem Eintrag für {{period}}.',
    },
    exchange: {
      title: 'Zählerwechsel',
      action: 'Wechsel',
      delete: 'Zählerwechsel löschen',
      deleted: 'Zählerwechsel gelöscht',
      oldMeter: 'Alter Zähler',
      newMeter: 'Neuer Zähler',
      oldFinal: 'Endstand',
      newStart: 'Anfangsstand',
      newSerial: 'Neue Zählernummer',
      draftNotice:
        'Dein Stand {{values}} wird mit diesem Wechsel gespeichert. Vergleiche Datum und Werte mit dem Wechselprotokoll.',
      duplicateMinute: 'In dieser Minute gibt es schon einen Zählerwechsel.',
      unexplainedReading:
        'Wähle eine Zeit zwischen dem letzten Stand des alten und dem ersten des neuen Zählers.',
      oldFinalTooLow: 'Das ist weniger als {{value}} vom {{date}}. Prüfe Wert und Datum.',
      newStartTooHigh:
        'Das ist mehr als der spätere Stand {{value}} vom {{date}}. Prüfe Wert und Datum.',
    },
  },
});
