import {
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  describeMonths,
  parseLocal,
} from '../../../test/support/household-fixture';
import { findCycle } from '../meters/meter-graph';
import { findMeterProblem } from '../meters/meter-problem';
import { createFactor, createVirtualSource } from '../meters/virtual-source';
import { getCurveRange, measureUse, type Curve } from './curve';
import { getMeterCurve } from './meter-curve';

const measureTotal = (curve: Curve) => measureUse(curve, getCurveRange(curve)!).amount;

const main = buildMeter('Main');
const garden = buildMeter('Garden');

test('case 12a: decimal differences add exactly', () => {
  const sum = buildVirtualMeter('Sum', [
    createVirtualSource('Main'),
    createVirtualSource('Garden'),
  ]);
  const household = buildHousehold({
    meters: [main, garden, sum],
    readings: [
      ...buildReadings(main, { '2025-01-01': 1000, '2025-01-02': 1000.1 }),
      ...buildReadings(garden, { '2025-01-01': 1000.1, '2025-01-02': 1000.3 }),
    ],
  });
  expect(household.meters.map((meter) => measureTotal(getMeterCurve(household, meter)))).toEqual([
    0.1, 0.2, 0.3,
  ]);
});

describe('case 13: subtracting with unequal spans', () => {
  const household = buildHousehold({
    meters: [main, garden],
    readings: [
      ...buildReadings(main, { '2025-01-01': 500, '2025-05-01': 536, '2025-10-01': 612.5 }),
      ...buildReadings(garden, { '2025-05-16': 10, '2025-10-16': 40.6 }),
    ],
  });
  const buildSewageCurve = (installedOn: string | null) =>
    getMeterCurve(
      household,
      buildVirtualMeter('Sewage', [
        createVirtualSource('Main'),
        createVirtualSource('Garden', { sign: -1, installedOn }),
      ]),
    );

  test('the result is known only while both sources are', () => {
    const curve = buildSewageCurve(null);
    expect(getCurveRange(curve)).toEqual({
      start: parseLocal('2025-05-16'),
      end: parseLocal('2025-10-01'),
    });
    expect(measureTotal(curve)).toBeCloseTo(41.4, 9);
    expect(describeMonths(curve, '2025-04', '2025-05', '2025-06', '2025-10')).toEqual([
      'no data',
      '4.8 partial',
      '9',
      'no data',
    ]);
  });

  test('a source counts as zero before its installation', () => {
    const curve = buildSewageCurve('2025-05-16');
    expect(describeMonths(curve, '2025-05')).toEqual(['12.3']);
    expect(measureTotal(curve)).toBeCloseTo(84.9, 9);
  });
});

describe('case 14: nested virtual meters', () => {
  const [generation, exported, imported] = ['Generation', 'Export', 'Import'].map((name) =>
    buildMeter(name),
  );
  const ownUse = buildVirtualMeter('Own use', [
    createVirtualSource('Generation'),
    createVirtualSource('Export', { sign: -1 }),
  ]);
  const house = buildVirtualMeter('House', [
    createVirtualSource('Own use'),
    createVirtualSource('Import'),
  ]);
  const household = buildHousehold({
    meters: [generation, exported, imported, ownUse, house],
    readings: [
      ...buildReadings(generation, { '2025-04-01': 10000, '2025-07-01': 12730 }),
      ...buildReadings(exported, { '2025-04-11': 6000, '2025-07-10': 7800 }),
      ...buildReadings(imported, { '2025-05-01': 3000, '2025-06-21': 3204 }),
    ],
  });

  test('own use is generation minus export', () => {
    const curve = getMeterCurve(household, ownUse);
    expect(describeMonths(curve, '2025-04', '2025-05', '2025-06', '2025-07')).toEqual([
      '200 partial',
      '310',
      '300',
      'no data',
    ]);
    expect(measureTotal(curve)).toBeCloseTo(810, 9);
  });

  test('house use builds on own use', () => {
    const curve = getMeterCurve(household, house);
    expect(describeMonths(curve, '2025-04', '2025-05', '2025-06')).toEqual([
      'no data',
      '434',
      '280 partial',
    ]);
    expect(measureTotal(curve)).toBeCloseTo(714, 9);
  });

  test('adding the house to own use is a cycle', () => {
    const edited = { ...ownUse, sources: [...ownUse.sources, createVirtualSource('House')] };
    expect(findCycle(household, edited)?.map((meter) => meter.name)).toEqual([
      'Own use',
      'House',
      'Own use',
    ]);
  });

  test('reaching one meter by two routes is allowed', () => {
    const total = buildVirtualMeter('Total', [
      createVirtualSource('House'),
      createVirtualSource('Export'),
    ]);
    expect(describeMonths(getMeterCurve(household, total), '2025-05')).toEqual(['1054']);
  });
});

test('case 15: a negative difference is kept', () => {
  const indoors = buildVirtualMeter('Indoors', [
    createVirtualSource('Main'),
    createVirtualSource('Garden', { sign: -1 }),
  ]);
  const household = buildHousehold({
    meters: [main, garden],
    readings: [
      ...buildReadings(main, { '2025-05-01': 100, '2025-07-01': 161 }),
      ...buildReadings(garden, { '2025-05-01': 0, '2025-06-01': 0, '2025-07-01': 40 }),
    ],
  });
  const curve = getMeterCurve(household, indoors);
  expect(describeMonths(curve, '2025-05', '2025-06')).toEqual(['31', '-10']);
  expect(measureTotal(curve)).toBeCloseTo(21, 9);
});

test('case 16: a factor that changes on a date leaves the past unchanged', () => {
  const calorificValue = {
    ...createFactor('Calorific value', '11.254'),
    changes: [{ from: '2025-01-01', value: '11.462' }],
  };
  const energy = buildVirtualMeter('Energy', [
    createVirtualSource('Main', {
      factors: [createFactor('State number', '0.9533'), calorificValue],
    }),
  ]);
  const household = buildHousehold({
    meters: [main],
    readings: buildReadings(main, { '2024-12-01': 4000, '2025-02-01': 4400 }),
  });
  expect(describeMonths(getMeterCurve(household, energy), '2024-12', '2025-01')).toEqual([
    '2145.688',
    '2185.345',
  ]);
});

test('one tariff of a meter can be a source', () => {
  const dual = buildMeter('Dual', { hasTariffs: true });
  const household = buildHousehold({
    meters: [dual],
    readings: [
      ...buildReadings(dual, { '2025-01-01': 0, '2025-02-01': 400 }, { tariff: 'high' }),
      ...buildReadings(dual, { '2025-01-01': 0, '2025-02-01': 650 }, { tariff: 'low' }),
    ],
  });
  const night = buildVirtualMeter('Night', [createVirtualSource('Dual', { tariff: 'low' })]);
  expect(describeMonths(getMeterCurve(household, night), '2025-01')).toEqual(['650']);
});

test('a stored cycle has no data and is reported', () => {
  const first = buildVirtualMeter('First', [createVirtualSource('Second')]);
  const household = buildHousehold({
    meters: [first, buildVirtualMeter('Second', [createVirtualSource('First')])],
  });
  expect(getCurveRange(getMeterCurve(household, first))).toBeNull();
  expect(findMeterProblem(household, first)?.type).toBe('cycle');
});
