import type { Writer } from '../../src/db/writer';
import { HOUSEHOLD_SETTINGS_ID, type HouseholdSettings } from '../../src/domain/household-settings';
import { createMeter, type NewMeter } from '../../src/domain/meters/meter';
import { createFactor, createVirtualSource } from '../../src/domain/meters/virtual-source';
import { createExchange } from '../../src/domain/readings/exchange';
import type { Reading } from '../../src/domain/readings/reading';
import type { Instant } from '../../src/domain/time/time-range';
import { createSampleContracts } from './sample-contracts';
import { writeSampleReminders } from './sample-reminders';
import { listReadingTimes, simulateCounter, type SimulatedCounter } from './simulate-counter';

export const SAMPLE_SETTINGS: HouseholdSettings = {
  id: HOUSEHOLD_SETTINGS_ID,
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
};

const GROUPS = [
  { id: 'energy', name: 'Energie', sortIndex: 0 },
  { id: 'water', name: 'Wasser', sortIndex: 1 },
];

const METERS: (Partial<NewMeter> & Pick<NewMeter, 'id' | 'name' | 'kind'>)[] = [
  {
    id: 'power',
    name: 'Strom',
    kind: 'electricity',
    groupId: 'energy',
    wholeDigits: 6,
    serial: '1 EMH 00 0482 1173',
    pricePerUnit: '0.34',
  },
  {
    id: 'gas',
    name: 'Gas',
    kind: 'gas',
    groupId: 'energy',
    wholeDigits: 5,
    serial: '7 ELS 25 3310 0846',
  },
  {
    id: 'gas-kwh',
    name: 'Gas in kWh',
    kind: 'gas',
    groupId: 'energy',
    mode: 'virtual',
    unit: 'kWh',
    pricePerUnit: '0.115',
    sources: [
      createVirtualSource('gas', {
        factors: [createFactor('Zustandszahl', '0.9612'), createFactor('Brennwert', '11.31')],
      }),
    ],
  },
  {
    id: 'wallbox',
    name: 'Wallbox',
    kind: 'electricity',
    groupId: 'energy',
    hasTariffs: true,
    wholeDigits: 5,
    icon: 'car',
    color: '#7048e8',
    pricePerUnit: '0.27',
  },
  {
    id: 'water',
    name: 'Hauptzähler',
    kind: 'water',
    groupId: 'water',
    wholeDigits: 5,
    serial: '18-204 771',
    pricePerUnit: '2.15',
  },
  {
    id: 'garden',
    name: 'Garten',
    kind: 'water',
    groupId: 'water',
    wholeDigits: 5,
    icon: 'sprout',
    color: '#0ca678',
  },
  {
    id: 'indoor-water',
    name: 'Haus ohne Garten',
    kind: 'water',
    groupId: 'water',
    mode: 'virtual',
    sources: [createVirtualSource('water'), createVirtualSource('garden', { sign: -1 })],
  },
];

const WATER_COUNTER: SimulatedCounter = {
  meterId: 'water',
  decimals: 3,
  startValue: 412,
  yearlyUse: 128,
  winterBias: -0.15,
};

const OTHER_COUNTERS: SimulatedCounter[] = [
  { meterId: 'power', decimals: 1, startValue: 24_310, yearlyUse: 3250, winterBias: 0.18 },
  { meterId: 'gas', decimals: 3, startValue: 8120, yearlyUse: 1380, winterBias: 0.85 },
  {
    meterId: 'wallbox',
    tariff: 'high',
    decimals: 1,
    startValue: 210,
    yearlyUse: 520,
    winterBias: 0.15,
  },
  {
    meterId: 'wallbox',
    tariff: 'low',
    decimals: 1,
    startValue: 640,
    yearlyUse: 1650,
    winterBias: 0.2,
  },
  { meterId: 'garden', decimals: 3, startValue: 37, yearlyUse: 19, winterBias: -1 },
];

const EXCHANGE_INDEX = 40;

/** Replaces one reading by an exchange, after which the counter starts at zero. */
async function writeWithExchange(writer: Writer, readings: readonly Reading[]): Promise<void> {
  const { meterId, takenAt, valueMicros: oldFinalMicros } = readings[EXCHANGE_INDEX];
  const counters = [{ tariff: 'single' as const, oldFinalMicros, newStartMicros: 0 }];
  const newMeterReadings = readings.slice(EXCHANGE_INDEX + 1).map((reading, index) => ({
    ...reading,
    valueMicros: reading.valueMicros - oldFinalMicros,
    note: index === 2 ? 'Planschbecken gefüllt' : null,
  }));
  await writer.saveRecords('exchanges', [
    createExchange({ meterId, exchangedAt: takenAt, counters, newSerial: '26-031 590' }),
  ]);
  await writer.saveReadings([...readings.slice(0, EXCHANGE_INDEX), ...newMeterReadings]);
}

/** Writes a family house whose meters were read monthly in the four years up to `now`. */
export async function writeSampleHousehold(writer: Writer, now: Instant): Promise<void> {
  const times = listReadingTimes(now, SAMPLE_SETTINGS.timeZone);
  await writer.saveRecords('groups', GROUPS);
  await writer.saveRecords(
    'meters',
    METERS.map((meter, sortIndex) => createMeter({ ...meter, sortIndex, createdAt: times[0] })),
  );
  await writer.saveRecords('contracts', createSampleContracts(now, SAMPLE_SETTINGS.timeZone));
  await writer.saveReadings(OTHER_COUNTERS.flatMap((counter) => simulateCounter(counter, times)));
  await writeWithExchange(writer, simulateCounter(WATER_COUNTER, times));
  await writeSampleReminders(writer, times[0]);
}
