import fc from 'fast-check';

import {
  buildExchange,
  buildHousehold,
  buildMeter,
  buildReadings,
  parseLocal,
} from '../../../test/support/household-fixture';
import { previewFile } from '../../../test/support/import-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { toReading } from '../import/plan/plan-import';
import { listTariffs, METER_KINDS, type Meter } from '../meters/meter';
import type { DecimalMark } from '../numbers/parse-typed-number';
import { createExchange, type Exchange } from '../readings/exchange';
import { createReading, type Reading } from '../readings/reading';
import { MINUTE_MS } from '../time/time-range';
import { writeCsv } from './csv-writer';
import { generateReadingsCsvRows, type ReadingsCsvOptions } from './readings-csv';

type CsvOptions = ReadingsCsvOptions & { decimalMark: DecimalMark };

interface Logs {
  meters: Meter[];
  readings: Reading[];
  exchanges: Exchange[];
}

/** Half an hour before the hour that Berlin's clocks repeat. */
const START = Date.parse('2024-10-26T23:30Z');
const ROLLOVER_DIGITS = 4;
const TOP_MICROS = 10 ** ROLLOVER_DIGITS * 1e6;

const text = fc
  .oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(
      '=SUM(A1)',
      "'-5",
      'a;"b",\nc',
      '0042',
      '1,5',
      '2025-01-01',
      'Strom HT',
      'Cost',
      'Date',
    ),
  )
  .map((value) => value.trim())
  .filter(Boolean);

const step = fc.record({
  minutes: fc.constantFrom(1, 30, 30, 60, 1440, 43_200),
  useMicros: fc.oneof(
    fc.nat(2e9),
    fc.nat(4000).map((use) => use * 1e6),
    fc.nat(99_999).map((use) => use * 1e3),
  ),
  note: fc.option(text, { freq: 2 }),
  temperature: fc.option(fc.integer({ min: -300, max: 400 }).map((tenths) => tenths / 10)),
  event: fc.constantFrom('reading', 'reading', 'reading', 'exchange', 'exchangeAndReading', 'fall'),
  newSerial: fc.option(text),
});

const meterPlan = fc.record({
  name: text,
  kind: fc.constantFrom(...METER_KINDS),
  mode: fc.constantFrom('counter', 'usage'),
  unit: fc.constantFrom('kWh', 'Wh', 'kW', 'm³', 'Liter', 'Einheiten', ''),
  hasTariffs: fc.boolean(),
  mayRunBackwards: fc.boolean(),
  serial: fc.option(text),
  steps: fc.array(step, { minLength: 1 }),
});

type MeterPlan = typeof meterPlan extends fc.Arbitrary<infer Value> ? Value : never;

function addMeter(logs: Logs, { name, steps, ...fields }: MeterPlan) {
  const meter = buildMeter(name, fields);
  logs.meters.push(meter);
  let takenAt = START;
  let counterMicros = 0;
  for (const { minutes, useMicros, note, temperature, event, newSerial } of steps) {
    const endsAt = takenAt + minutes * MINUTE_MS;
    const addReadings = (values: Partial<Reading> & { valueMicros: number }) =>
      logs.readings.push(
        ...listTariffs(meter).map((tariff) =>
          createReading({
            meterId: name,
            tariff,
            takenAt,
            note,
            temperature,
            source: 'csv',
            ...values,
          }),
        ),
      );

    if (meter.mode === 'usage') {
      addReadings({ valueMicros: useMicros, endsAt });
    } else if (event.startsWith('exchange')) {
      const counters = listTariffs(meter).map((tariff) => ({
        tariff,
        oldFinalMicros: counterMicros + useMicros,
        newStartMicros: 7e5,
      }));
      logs.exchanges.push(
        createExchange({ meterId: name, exchangedAt: takenAt, counters, newSerial }),
      );
      counterMicros = 7e5;
      if (event === 'exchangeAndReading') addReadings({ valueMicros: counterMicros });
    } else {
      const totalMicros =
        counterMicros + (event === 'fall' && meter.mayRunBackwards ? -useMicros : useMicros);
      const hasRolledOver = totalMicros >= TOP_MICROS;
      counterMicros = hasRolledOver ? totalMicros - TOP_MICROS : totalMicros;
      addReadings({
        valueMicros: counterMicros,
        rolloverDigits: hasRolledOver ? ROLLOVER_DIGITS : null,
      });
    }
    takenAt = endsAt;
  }
}

/** Leaves out what an import cannot keep: ids and order. */
function describeLogs({ meters, readings, exchanges }: Logs) {
  return meters.map(({ id, name, kind, mode, unit, hasTariffs, serial }) => ({
    meter: { name, kind, mode, unit, hasTariffs, serial },
    readings: readings
      .filter(({ meterId }) => meterId === id)
      .map((reading) => ({ ...reading, meterId: name }))
      .sort((first, second) => first.takenAt - second.takenAt),
    exchanges: exchanges
      .filter(({ meterId }) => meterId === id)
      .map((exchange) => createExchange({ ...exchange, meterId: name })),
  }));
}

function writeLogs(logs: Logs, options: CsvOptions) {
  const rows = generateReadingsCsvRows(buildHousehold(logs), logs.meters, logs.readings, options);
  return writeCsv([...rows], options.decimalMark);
}

test('export and import lose nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(meterPlan, { minLength: 1, maxLength: 3, selector: ({ name }) => name }),
      fc.record({ language: fc.constantFrom('de', 'en'), decimalMark: fc.constantFrom(',', '.') }),
      async (meterPlans, options) => {
        const logs: Logs = { meters: [], readings: [], exchanges: [] };
        for (const meter of meterPlans) addMeter(logs, meter);

        const { plan, questions } = await previewFile(writeLogs(logs, options));
        const readings = plan.counters.flatMap((counter) =>
          counter.entries.map((entry) => toReading(counter, entry)),
        );
        expect(questions).toEqual([]);
        expect(describeLogs({ ...plan, readings })).toEqual(describeLogs(logs));
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('a German file lists the readings and exchanges inside the range', () => {
  const meter = buildMeter('Keller', { serial: 'A1' });
  const logs = {
    meters: [meter],
    readings: buildReadings(meter, { '2024-12-01': 1000, '2025-01-15 18:30': 1120.5 }),
    exchanges: [buildExchange(meter, '2025-07-01', { single: [1150, 0] }, 'B2')],
  };
  const range = { start: parseLocal('2025-01-01'), end: parseLocal('2026-01-01') };
  expect(writeLogs(logs, { language: 'de', decimalMark: ',', range }).trim().split('\r\n')).toEqual(
    [
      'Zähler;Datum;Bis;Tarif;Zählerstand;Verbrauch;Einheit;Temperatur (°C);Notiz;Ereignis;Zählernummer;Art;Zeitzone',
      'Keller;2025-01-15 18:30;;;1120,5;;kWh;;;;A1;Strom;UTC+01:00',
      'Keller;2025-07-01 00:00;;;1150;;kWh;;;Wechsel: alter Zähler;A1;Strom;UTC+02:00',
      'Keller;2025-07-01 00:00;;;0;;kWh;;;Wechsel: neuer Zähler;B2;Strom;UTC+02:00',
    ],
  );
});
