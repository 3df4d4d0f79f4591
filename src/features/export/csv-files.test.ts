import { range as listIntegers, sum } from 'd3-array';
import fc from 'fast-check';
import Papa from 'papaparse';

import { buildContract } from '../../../test/support/billing-fixture';
import { buildRegularReadings } from '../../../test/support/chart-fixture';
import { buildExactDecimalsFixture, exportFixture } from '../../../test/support/export-fixture';
import { buildMeter, buildReadings, parseLocal } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { ANALYSIS_UNITS } from '../../domain/export/export-options';
import { JobCancelledError } from '../../domain/job-control';
import { createReading } from '../../domain/readings/reading';
import { HOUR_MS } from '../../domain/time/time-range';

const power = buildMeter('Power', { pricePerUnit: '0.3' });
const quarterFixture = {
  meters: [power],
  readings: buildReadings(power, {
    '2025-01-01': 0,
    '2025-02-01': 310.5,
    '2025-03-01': 590.5,
    '2025-03-11': 690.5,
  }),
};
const hourlyFixture = {
  meters: [power],
  readings: buildRegularReadings(
    power,
    { start: '2025-01-01', stepMs: HOUR_MS, stepCount: 2499 },
    () => 1,
  ),
};

async function exportLines(...[fixture, options]: Parameters<typeof exportFixture>) {
  const file = await exportFixture(fixture, { format: 'csv', csvContent: 'analysis', ...options });
  return Buffer.from(file.bytes).toString().trimEnd().split('\r\n');
}

test('the analysis has use and cost for each month, and marks an incomplete one', async () => {
  expect(await exportLines(quarterFixture)).toEqual([
    '\ufeffMeter,First day,Last day,Use,Unit,Cost,Currency,Remark',
    'Power,2025-01-01,2025-01-31,310.5,kWh,93.15,EUR,',
    'Power,2025-02-01,2025-02-28,280,kWh,84,EUR,',
    'Power,2025-03-01,2025-03-10,100,kWh,30,EUR,Partial',
  ]);
});

test('a German analysis has semicolons and decimal commas', async () => {
  const lines = await exportLines(quarterFixture, { language: 'de' });
  expect(lines[1]).toBe('Power;2025-01-01;2025-01-31;310,5;kWh;93,15;EUR;');
});

test('case 12: 0.1 + 0.2 is exactly 0.3, and half a cent rounds up, in the analysis', async () => {
  expect(
    (await exportLines(buildExactDecimalsFixture(), { analysisUnit: 'day' })).slice(1),
  ).toEqual([
    'Cold,2025-01-01,2025-01-01,0.1,m³,,,',
    'Hot,2025-01-01,2025-01-01,0.2,m³,,,',
    'Sum,2025-01-01,2025-01-01,0.3,m³,,,',
    'Power,2025-01-01,2025-01-01,50,kWh,14.13,EUR,',
  ]);
});

test('a range cuts the periods at its ends', async () => {
  const range = { start: parseLocal('2025-02-11'), end: parseLocal('2025-02-21') };
  expect((await exportLines(quarterFixture, { range })).slice(1)).toEqual([
    'Power,2025-02-11,2025-02-20,100,kWh,30,EUR,Partial',
  ]);
});

test('a day between monthly readings is marked as estimated', async () => {
  const lines = await exportLines(quarterFixture, { analysisUnit: 'day' });
  expect(lines).toContain('Power,2025-02-10,2025-02-10,10,kWh,3,EUR,Estimated');
});

test('a gap is an empty cell, never zero', async () => {
  const meter = buildMeter('Heat', { mode: 'usage' });
  const readings = [
    ...buildReadings(meter, { '2025-01-01': 5 }, { endsAt: parseLocal('2025-02-01') }),
    ...buildReadings(meter, { '2025-03-01': 7 }, { endsAt: parseLocal('2025-04-01') }),
  ];
  const lines = await exportLines({ meters: [meter], readings });
  expect(lines[2]).toBe('Heat,2025-02-01,2025-02-28,,kWh,,,No data');
});

test('a cost that covers only a part of its period says so', async () => {
  const meter = buildMeter('Power');
  const contracts = [buildContract(meter, { startsOn: '2025-02-15' })];
  const lines = await exportLines({ ...quarterFixture, meters: [meter], contracts });
  expect(lines[2]).toMatch(/^Power,2025-02-01,.*,Partly without a price$/);
});

test('a meter with tariffs gets a column for each', async () => {
  const meter = buildMeter('Pump', { hasTariffs: true });
  const readings = [
    ...buildReadings(meter, { '2025-01-01': 0, '2025-02-01': 30 }, { tariff: 'high' }),
    ...buildReadings(meter, { '2025-01-01': 0, '2025-02-01': 70 }, { tariff: 'low' }),
  ];
  const lines = await exportLines({ meters: [meter], readings });
  expect(lines[1]).toBe('Pump,2025-01-01,2025-01-31,100,30,70,kWh,,,');
});

test('a meter name cannot become a formula', async () => {
  const lines = await exportLines({ ...quarterFixture, meters: [{ ...power, name: '=1+1' }] });
  expect(lines[1]).toMatch(/^'=1\+1,/);
});

test('the periods of any unit add up to the use between the first and the last reading', async () => {
  const step = fc.record({
    hourCount: fc.integer({ min: 1, max: 2000 }),
    use: fc.integer({ min: 0, max: 5000 }),
  });
  const steps = fc.array(step, { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(steps, fc.constantFrom(...ANALYSIS_UNITS), async (values, analysisUnit) => {
      const readings = listIntegers(values.length + 1).map((index) =>
        createReading({
          meterId: power.id,
          takenAt:
            parseLocal('2024-12-01') +
            sum(values.slice(0, index), ({ hourCount }) => hourCount * HOUR_MS),
          valueMicros: sum(values.slice(0, index), ({ use }) => use * 1e6),
        }),
      );
      const lines = await exportLines({ meters: [power], readings }, { analysisUnit });
      const total = sum(lines.slice(1), (line) => Number(line.split(',')[3]));
      expect(total).toBeCloseTo(
        sum(values, ({ use }) => use),
        3,
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 25 },
  );
});

test('a readings file that spans several chunks holds each reading once, in order', async () => {
  const file = await exportFixture(hourlyFixture, { format: 'csv' });
  const { data } = Papa.parse<{ Meter: string; Reading: string }>(
    Buffer.from(file.bytes).toString(),
    {
      header: true,
      skipEmptyLines: true,
    },
  );
  expect(data.map((row) => `${row.Meter} ${row.Reading}`)).toEqual(
    listIntegers(2500).map((index) => `Power ${index}`),
  );
});

test('a readings file can be cancelled while it is written', async () => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.5 && controller.abort();
  const control = { signal: controller.signal, onProgress };
  await expect(exportFixture(hourlyFixture, { format: 'csv', control })).rejects.toThrow(
    JobCancelledError,
  );
});
