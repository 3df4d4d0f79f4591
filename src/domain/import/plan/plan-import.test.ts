import fc from 'fast-check';

import {
  buildHousehold,
  buildMeter,
  buildReadings,
} from '../../../../test/support/household-fixture';
import {
  describeSkippedRows,
  importFile,
  openStoreWith,
  previewFile,
} from '../../../../test/support/import-fixture';
import { PROPERTY_OPTIONS } from '../../../../test/support/property-options';
import { findMeterProblem } from '../../meters/meter-problem';
import { toMicros, toUnits } from '../../numbers/micros';
import { addDays } from '../../time/local-date';

const meter = buildMeter('Power');

/** A null leaves its week out. */
function writeWeeklyCsv(values: (number | null)[]) {
  const rows = values.flatMap((value, index) =>
    value === null ? [] : `${addDays('2025-01-01', 7 * index)},${value}`,
  );
  return ['Date,Power reading', ...rows].join('\n');
}

test.each([
  ['a missing digit', [1000, 1100, 120, 1300], 'tooLow', [1000, 1100, 1300]],
  ['an extra digit', [1000, 11_100, 1200, 1300, 1400], 'tooHigh', [1000, 1200, 1300, 1400]],
  ['an extra digit in the first row', [10_000, 1100, 1200], 'tooHigh', [1100, 1200]],
  ['an extra digit before the last row', [1000, 1100, 11_200, 1300], 'tooHigh', [1000, 1100, 1300]],
  ['an extra digit in the last row', [1000, 1100, 11_200], 'unusuallyHigh', [1000, 1100]],
  ['a low last value', [1000, 1100, 1200, 15], 'tooLow', [1000, 1100, 1200]],
  ['a sensor that reported 0', [1000, 1100, 0, 0, 0, 0, 1600], 'tooLow', [1000, 1100, 1600]],
  ['a new counter', [5000, 5100, 30, 130], 'exchange', [5000, 5100, 30, 130]],
  [
    'a new counter that overtakes the old',
    [0, 100, 200, 300, 20, 120, 220, 320],
    'exchange',
    [0, 100, 200, 300, 20, 120, 220, 320],
  ],
  ['a counter that passed its top', [9850, 9950, 50, 150], 'rollover', [9850, 9950, 50, 150]],
])('%s is shown, and costs no other row', async (_, values, type, expectedValues) => {
  const [counter] = (await previewFile(writeWeeklyCsv(values))).plan.counters;
  expect(counter.findings).toMatchObject([{ type }]);
  expect(counter.entries.map(({ valueMicros }) => toUnits(valueMicros))).toEqual(expectedValues);
});

test('two values in one minute are the two sides of an exchange', async () => {
  const { plan } = await previewFile(
    'Date,Reading\n2025-01-01,5000\n2025-02-01,5100\n2025-02-01,2\n2025-03-01,90',
  );
  expect(plan).toMatchObject({
    skippedRows: [],
    exchanges: [{ counters: [{ oldFinalMicros: toMicros(5100), newStartMicros: toMicros(2) }] }],
  });
});

test('repeated falls propose a meter that runs backwards', async () => {
  const { plan } = await previewFile(writeWeeklyCsv([5000, 5040, 5020, 4990, 4970, 5010]));
  expect(plan).toMatchObject({ importedCount: 6, meters: [{ mayRunBackwards: true }] });
});

test('a doubtful value can be turned into an exchange', async () => {
  const text = writeWeeklyCsv([1000, 1100, 1200, 15]);
  const [{ key }] = (await previewFile(text)).plan.counters[0].findings;
  const { plan } = await previewFile(text, { resolutions: { [key]: 'exchange' } });
  expect(plan).toMatchObject({
    importedCount: 4,
    exchanges: [{ counters: [{ newStartMicros: 0 }] }],
  });
});

test('values are checked against the stored readings around them', async () => {
  const readings = buildReadings(meter, {
    '2025-01-01': 1000,
    '2025-01-15': 1200,
    '2025-02-05': 1500,
  });
  const { plan } = await previewFile(
    writeWeeklyCsv([1001, 1250, 1200, 1150, 1400]),
    {},
    buildHousehold({ meters: [meter], readings }),
  );
  expect(describeSkippedRows(plan)).toEqual([
    '2 conflict',
    '3 doubtful',
    '4 duplicate',
    '5 doubtful',
  ]);
});

test('use that overlaps a stored entry is skipped', async () => {
  const store = await openStoreWith();
  await importFile(store, 'Month,Gas usage\n2025-01,310');
  const plan = await importFile(store, 'Date,Gas usage\n2025-01-31,12\n2025-02-01,9');
  expect(describeSkippedRows(plan)).toEqual(['2 overlap']);
});

test('a meter that was renamed is still recognized by its readings', async () => {
  const renamed = buildMeter('Cellar');
  const readings = buildReadings(renamed, { '2025-01-01': 1000, '2025-01-08': 1100 });
  const { plan } = await previewFile(
    writeWeeklyCsv([1000, 1100, 1200]),
    {},
    buildHousehold({ meters: [renamed], readings }),
  );
  expect(plan).toMatchObject({ importedCount: 1, meters: [] });
});

test('a renamed meter is recognized if all its readings are 0', async () => {
  const renamed = buildMeter('Cellar');
  const readings = buildReadings(renamed, { '2025-01-01': 0, '2025-01-08': 0 });
  const household = buildHousehold({ meters: [renamed], readings });
  const { plan } = await previewFile(writeWeeklyCsv([0, 0]), {}, household);
  expect(plan).toMatchObject({ importedCount: 0, meters: [] });
});

describe('a second import of a file that created its meter', () => {
  const rows = [
    [1, 100],
    [2, 5000],
    [2, 5],
    [3, 5],
    [6, 120],
    [6, 5000],
    [8, 0],
    [9, 130],
  ];
  const text = ['Date,Reading', ...rows.map(([day, value]) => `2025-01-0${day},${value}`)].join(
    '\n',
  );

  test('targets that meter', async () => {
    const store = await openStoreWith();
    const { meters } = await importFile(store, text);
    expect((await importFile(store, text)).counters).toMatchObject([
      { meter: { id: meters[0].id } },
    ]);
  });

  test('does not turn the skipped values into an exchange', async () => {
    const store = await openStoreWith();
    await importFile(store, text);
    expect(await importFile(store, text)).toMatchObject({ importedCount: 0, exchanges: [] });
  });
});

describe('for any two files', () => {
  const row = fc.tuple(fc.nat(12), fc.constantFrom(0, 5, 40, 100, 110, 120, 130, 990, 5000));
  const file = fc
    .array(row, { minLength: 1 })
    .map((rows) =>
      [
        'Date,Power reading',
        ...rows.map(([day, value]) => `${addDays('2025-01-01', day)},${value}`),
      ].join('\n'),
    );

  test('no unexplained drop is stored', () =>
    fc.assert(
      fc.asyncProperty(file, file, async (first, second) => {
        const store = await openStoreWith({ meters: [meter] });
        await importFile(store, first);
        await importFile(store, second);
        expect(findMeterProblem(store.getHousehold(), store.getHousehold().meters[0])).toBeNull();
      }),
      PROPERTY_OPTIONS,
    ));

  test('importing the second again adds nothing', () =>
    fc.assert(
      fc.asyncProperty(file, file, async (first, second) => {
        const store = await openStoreWith({ meters: [meter] });
        await importFile(store, first);
        await importFile(store, second);
        expect((await importFile(store, second)).importedCount).toBe(0);
      }),
      PROPERTY_OPTIONS,
    ));
});

describe('a file whose values do not connect to the stored ones', () => {
  const household = buildHousehold({
    meters: [meter],
    readings: buildReadings(meter, {
      '2024-10-01': 14_000,
      '2024-11-01': 14_300,
      '2024-12-01': 14_600,
    }),
  });
  const csv = writeWeeklyCsv([29_000, 29_070, 29_140]);

  test('goes to a new meter instead of the one with the same name', async () => {
    const { plan } = await previewFile(csv, {}, household);
    expect(plan.meters.map(({ name }) => name)).toEqual(['Power 2']);
  });

  test('shows the jump if the user chose that meter', async () => {
    const { plan } = await previewFile(csv, { preferredMeterId: meter.id }, household);
    expect(plan.counters[0].findings).toMatchObject([{ type: 'unusuallyHigh' }]);
  });
});
