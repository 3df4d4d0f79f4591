import { defineMessages } from '../define-messages';

export const purchases = defineMessages({
  en: {
    mode: 'What is it?',
    modes: { counter: 'Meter', tank: 'Tank', vehicle: 'Car' },
    modeHints: {
      counter: 'A counter that runs up.',
      tank: 'Oil, pellets or liquid gas: note levels and deliveries, and see when to order.',
      vehicle: 'Note each fill-up or charge, and see use and cost by distance.',
    },
    unit: 'Bought in',
    units: { l: 'Litres', kWh: 'kWh', kg: 'kg', gal: 'Gallons' },
    trend: '{{change}} used',
    amount: 'Amount',
    cost: 'Total price',
  },
  de: {
    mode: 'Was ist es?',
    modes: { counter: 'Zähler', tank: 'Tank', vehicle: 'Auto' },
    modeHints: {
      counter: 'Ein Zählwerk, das hochzählt.',
      tank: 'Heizöl, Pellets oder Flüssiggas: Trage Füllstände und Lieferungen ein und sieh, wann du bestellen musst.',
      vehicle: 'Trage jedes Tanken oder Laden ein und sieh Verbrauch und Kosten je Strecke.',
    },
    unit: 'Mengen in',
    units: { l: 'Liter', kWh: 'kWh', kg: 'kg', gal: 'Gallonen' },
    trend: '{{change}} verbraucht',
    amount: 'Menge',
    cost: 'Gesamtpreis',
  },
});
