import {
  buildExchange,
  buildHousehold,
  buildMeter,
  buildReadings,
  describeMonths,
  describePeriod,
  parseLocal,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { toUnits } from '../numbers/micros';
import { getReadingDelta } from '../readings/counter-log';
import { getCounterLog, getMeterCurve, getTariffCurve } from './meter-curve';

const meter = buildMeter('Power');

function buildCurve(valuesByTime: Record<string, number>) {
  return getMeterCurve(
    buildHousehold({ meters: [meter], readings: buildReadings(meter, valuesByTime) }),
    meter,
  );
}

function getDelta(fixture: HouseholdFixture, time: string) {
  const log = getCounterLog(buildHousehold(fixture), meter, 'single');
  return toUnits(getReadingDelta(log, parseLocal(time))!.useMicros);
}

describe('interpolation', () => {
  test('case 1: use is split across two month ends by elapsed time', () => {
    const curve = buildCurve({ '2025-01-20 18:00': 5000, '2025-03-05 06:00': 5435 });
    expect(describeMonths(curve, '2025-01', '2025-02', '2025-03', '2025-04')).toEqual([
      '112.5 partial',
      '280',
      '42.5 partial',
      'no data',
    ]);
  });

  test('case 2a: a leap day takes its share', () => {
    const curve = buildCurve({ '2024-02-15': 2000, '2024-03-15': 2406 });
    expect(describePeriod(curve, 'day', '2024-02-29')).toBe('14');
    expect(describeMonths(curve, '2024-02', '2024-03')).toEqual(['210 partial', '196 partial']);
  });

  test('case 2b: the same dates without a leap day split evenly', () => {
    const curve = buildCurve({ '2025-02-15': 2000, '2025-03-15': 2406 });
    expect(describeMonths(curve, '2025-02', '2025-03')).toEqual(['203 partial', '203 partial']);
  });

  test('case 3: the 23-hour day gets less', () => {
    const curve = buildCurve({ '2025-03-29': 100, '2025-04-01': 242 });
    const days = ['2025-03-29', '2025-03-30', '2025-03-31'];
    expect(days.map((day) => describePeriod(curve, 'day', day))).toEqual(['48', '46', '48']);
  });

  test('case 4: the 25-hour day gets more', () => {
    const curve = buildCurve({ '2025-10-25': 100, '2025-10-28': 246 });
    const days = ['2025-10-25', '2025-10-26', '2025-10-27'];
    expect(days.map((day) => describePeriod(curve, 'day', day))).toEqual(['48', '50', '48']);
  });

  test('case 5: ISO week 53 is one period across the new year', () => {
    const curve = buildCurve({ '2020-12-21': 1000, '2021-01-01': 1110, '2021-01-11': 1310 });
    const weeks = ['2020-12-21', '2020-12-28', '2021-01-04'];
    expect(weeks.map((day) => describePeriod(curve, 'week', day))).toEqual(['70', '100', '140']);
    expect(describePeriod(curve, 'year', '2020-06-01')).toBe('110 partial');
    expect(describePeriod(curve, 'year', '2021-06-01')).toBe('200 partial');
  });

  test('a single reading covers no time', () => {
    expect(describeMonths(buildCurve({ '2025-01-15': 100 }), '2025-01')).toEqual(['no data']);
  });
});

describe('exchanges', () => {
  test('case 7: one exchange between readings', () => {
    const fixture = {
      readings: buildReadings(meter, { '2025-01-22': 1120, '2025-02-11': 30 }),
      exchanges: [buildExchange(meter, '2025-01-27', { single: [1150, 0] })],
    };
    expect(getDelta(fixture, '2025-02-11')).toBe(60);
    expect(
      describeMonths(getMeterCurve(buildHousehold(fixture), meter), '2025-01', '2025-02'),
    ).toEqual(['40 partial', '20 partial']);
  });

  test('case 8: two exchanges between readings', () => {
    const fixture = {
      readings: buildReadings(meter, { '2025-05-01': 8450.5, '2025-06-20': 40.9 }),
      exchanges: [
        buildExchange(meter, '2025-06-10', { single: [162.3, 0.4] }),
        buildExchange(meter, '2025-05-11', { single: [8500, 12.3] }),
      ],
    };
    expect(getDelta(fixture, '2025-06-20')).toBe(240);
    expect(
      describeMonths(getMeterCurve(buildHousehold(fixture), meter), '2025-05', '2025-06'),
    ).toEqual(['154.5', '85.5 partial']);
  });

  test('case 9: each tariff is exchanged as its own counter', () => {
    const dual = buildMeter('Dual', { hasTariffs: true });
    const household = buildHousehold({
      readings: [
        ...buildReadings(dual, { '2025-01-01': 12000, '2025-02-01': 193 }, { tariff: 'high' }),
        ...buildReadings(dual, { '2025-01-01': 8000, '2025-02-01': 315 }, { tariff: 'low' }),
      ],
      exchanges: [buildExchange(dual, '2025-01-16', { high: [12210, 3], low: [8340, 5] })],
    });
    const curves = [
      getTariffCurve(household, dual, 'high'),
      getTariffCurve(household, dual, 'low'),
      getMeterCurve(household, dual),
    ];
    expect(curves.flatMap((curve) => describeMonths(curve, '2025-01'))).toEqual([
      '400',
      '650',
      '1050',
    ]);
  });

  test.each([
    { counter: 'new', value: 30, expected: 60 },
    { counter: 'old', value: 1150, expected: 30 },
  ])(
    'a reading of the $counter counter in the minute of the exchange counts once',
    ({ value, expected }) => {
      const fixture = {
        readings: buildReadings(meter, { '2025-01-01': 1120, '2025-02-01': value }),
        exchanges: [buildExchange(meter, '2025-02-01', { single: [1150, 0] })],
      };
      expect(getDelta(fixture, '2025-02-01')).toBe(expected);
      expect(describeMonths(getMeterCurve(buildHousehold(fixture), meter), '2025-01')).toEqual([
        String(expected),
      ]);
    },
  );
});

describe('decreasing counters', () => {
  test.each([
    [99950, 30, 80],
    [99998.75, 1.125, 2.375],
  ])('case 10: a rollover from %d to %d is a use of %d', (previous, value, expected) => {
    const readings = [
      ...buildReadings(meter, { '2025-01-01': previous }),
      ...buildReadings(meter, { '2025-01-11': value }, { rolloverDigits: 5 }),
    ];
    expect(getDelta({ readings }, '2025-01-11')).toBe(expected);
  });

  test('two readings marked with one rollover count it once', () => {
    const readings = [
      ...buildReadings(meter, { '2025-01-01': 99950 }),
      ...buildReadings(meter, { '2025-01-11': 10, '2025-02-01': 30 }, { rolloverDigits: 5 }),
    ];
    expect(describeMonths(getMeterCurve(buildHousehold({ readings }), meter), '2025-01')).toEqual([
      '80',
    ]);
  });

  test('an unexplained decrease is no data instead of negative use', () => {
    const curve = buildCurve({ '2025-01-01': 500, '2025-02-01': 20, '2025-03-01': 50 });
    expect(describeMonths(curve, '2025-01', '2025-02')).toEqual(['no data', '30']);
  });

  test('a meter that may run backwards has negative use', () => {
    const solar = buildMeter('Solar', { mayRunBackwards: true });
    const household = buildHousehold({
      readings: buildReadings(solar, { '2025-06-01': 500, '2025-07-01': 420 }),
    });
    expect(describeMonths(getMeterCurve(household, solar), '2025-06')).toEqual(['-80']);
  });
});

describe('use per period', () => {
  const usageMeter = buildMeter('Bills', { mode: 'usage' });
  const buildEntry = (start: string, end: string, use: number) =>
    buildReadings(usageMeter, { [start]: use }, { endsAt: parseLocal(end) });

  test('the time between two entries is no data', () => {
    const readings = [
      ...buildEntry('2025-02-01', '2025-03-01', 280),
      ...buildEntry('2025-04-01', '2025-05-01', 300),
    ];
    const curve = getMeterCurve(buildHousehold({ readings }), usageMeter);
    expect(describeMonths(curve, '2025-02', '2025-03', '2025-04')).toEqual([
      '280',
      'no data',
      '300',
    ]);
  });

  test('overlapping entries count no time twice', () => {
    const readings = [
      ...buildEntry('2025-06-01', '2025-06-21', 200),
      ...buildEntry('2025-06-11', '2025-07-01', 200),
    ];
    expect(
      describeMonths(getMeterCurve(buildHousehold({ readings }), usageMeter), '2025-06'),
    ).toEqual(['300']);
  });
});
