import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    data: 'Your data',
    region: 'Language and region',
    language: 'Language',
    deviceLanguage: 'Same as this device',
    currency: 'Currency',
    currencyHint:
      'This changes the symbol on all your devices. Prices and advances keep their numbers and are not converted.',
    timeZone: 'Time zone of your home',
    timeZoneHint:
      'This sets where days and months begin, so leave it when you travel. A change shifts the times shown for your readings, and with them daily and monthly totals.',
  },
  de: {
    title: 'Einstellungen',
    data: 'Deine Daten',
    region: 'Sprache und Region',
    language: 'Sprache',
    deviceLanguage: 'Wie dieses Gerät',
    currency: 'Währung',
    currencyHint:
      'Das ändert das Währungszeichen auf all deinen Geräten. Preise und Abschläge werden nicht umgerechnet.',
    timeZone: 'Zeitzone deines Haushalts',
    timeZoneHint:
      'Sie legt fest, wann Tage und Monate beginnen, und bleibt auf Reisen gleich. Änderst du sie, verschieben sich die Uhrzeiten deiner Stände und damit die Tages- und Monatssummen.',
  },
});
