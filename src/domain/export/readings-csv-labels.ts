import type { MeterKind } from '../meters/meter';

// These labels are part of the file format: the importer recognizes them in either language.

export const READINGS_CSV_COLUMNS = [
  'meter',
  'date',
  'endDate',
  'tariff',
  'reading',
  'use',
  'unit',
  'temperature',
  'note',
  'event',
  'serial',
  'meterKind',
  'utcOffset',
] as const;

/** These follow the other columns if the file holds a tank or a vehicle. */
export const PURCHASE_CSV_COLUMNS = ['amount', 'cost', 'odometer', 'distanceUnit'] as const;

export type ReadingsCsvColumn = (typeof READINGS_CSV_COLUMNS | typeof PURCHASE_CSV_COLUMNS)[number];

export type FuelEvent = 'level' | 'delivery' | 'fullFillUp' | 'partialFillUp' | 'followsMissed';

export const COUNTER_EVENTS = ['oldFinal', 'newStart', 'rollover', 'backwards'] as const;
export type CounterEvent = (typeof COUNTER_EVENTS)[number];

export interface ReadingsCsvLabels {
  columns: Record<ReadingsCsvColumn, string>;
  tariffs: { high: string; low: string };
  /** The `rollover` label is followed by the value that the counter passed. */
  events: Record<CounterEvent, string>;
  /** The `followsMissed` label is appended to that of a fill-up. */
  fuelEvents: Record<FuelEvent, string>;
  kinds: Record<MeterKind, string>;
}

export type CsvLanguage = 'de' | 'en';

export const READINGS_CSV_LABELS: Record<CsvLanguage, ReadingsCsvLabels> = {
  en: {
    columns: {
      meter: 'Meter',
      date: 'Date',
      endDate: 'Until',
      tariff: 'Tariff',
      reading: 'Reading',
      use: 'Use',
      unit: 'Unit',
      temperature: 'Temperature (°C)',
      note: 'Note',
      event: 'Event',
      serial: 'Serial number',
      meterKind: 'Kind',
      utcOffset: 'Time zone',
      amount: 'Amount bought',
      cost: 'Total price',
      odometer: 'Odometer',
      distanceUnit: 'Odometer unit',
    },
    tariffs: { high: 'High', low: 'Low' },
    events: {
      oldFinal: 'Exchange: old meter',
      newStart: 'Exchange: new meter',
      rollover: 'Rolled over at',
      backwards: 'Ran backwards',
    },
    fuelEvents: {
      level: 'Tank level',
      delivery: 'Delivery',
      fullFillUp: 'Full fill-up',
      partialFillUp: 'Partial fill-up',
      followsMissed: 'after a missed one',
    },
    kinds: {
      electricity: 'Electricity',
      gas: 'Gas',
      water: 'Water',
      heat: 'Heat',
      fuel: 'Fuel',
      other: 'Other',
    },
  },
  de: {
    columns: {
      meter: 'Zähler',
      date: 'Datum',
      endDate: 'Bis',
      tariff: 'Tarif',
      reading: 'Zählerstand',
      use: 'Verbrauch',
      unit: 'Einheit',
      temperature: 'Temperatur (°C)',
      note: 'Notiz',
      event: 'Ereignis',
      serial: 'Zählernummer',
      meterKind: 'Art',
      utcOffset: 'Zeitzone',
      amount: 'Gekaufte Menge',
      cost: 'Gesamtpreis',
      odometer: 'Tachostand',
      distanceUnit: 'Tachoeinheit',
    },
    tariffs: { high: 'HT', low: 'NT' },
    events: {
      oldFinal: 'Wechsel: alter Zähler',
      newStart: 'Wechsel: neuer Zähler',
      rollover: 'Überlauf bei',
      backwards: 'Rückwärts gelaufen',
    },
    fuelEvents: {
      level: 'Füllstand',
      delivery: 'Lieferung',
      fullFillUp: 'Vollgetankt',
      partialFillUp: 'Teilbetankung',
      followsMissed: 'nach einer Lücke',
    },
    kinds: {
      electricity: 'Strom',
      gas: 'Gas',
      water: 'Wasser',
      heat: 'Wärme',
      fuel: 'Kraftstoff',
      other: 'Sonstiges',
    },
  },
};
