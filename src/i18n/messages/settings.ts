import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    data: 'Your data',
    region: 'Language and region',
    language: 'Language',
    deviceLanguage: 'Same as this device',
    currency: 'Currency',
    timeZone: 'Time zone of your home',
  },
  de: {
    title: 'Einstellungen',
    data: 'Deine Daten',
    region: 'Sprache und Region',
    language: 'Sprache',
    deviceLanguage: 'Wie dieses Gerät',
    currency: 'Währung',
    timeZone: 'Zeitzone deines Haushalts',
  },
});
