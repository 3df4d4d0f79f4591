import {
  buildExchange,
  buildHousehold,
  buildMeter,
  buildReadings,
  describeMonths,
  parseLocal,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { getMeterCurve } from '../curve/meter-curve';
import { HOUR_MS } from '../time/time-range';
import { findExchangeProblem } from './check-exchange';
import { checkReading } from './check-reading';

const meter = buildMeter('Power');

function findProblem(fixture: HouseholdFixture, time: string, value: number, checkedMeter = meter) {
  const [reading] = buildReadings(meter, { [time]: value });
  return checkReading(buildHousehold(fixture), checkedMeter, reading).problem;
}

describe('a back-dated reading', () => {
  const readings = buildReadings(meter, { '2025-01-01': 1000, '2025-03-01': 1590 });

  test('case 11a: warns if it is higher than the next reading', () => {
    expect(findProblem({ readings }, '2025-02-01', 1650)?.type).toBe('higherThanNext');
    expect(
      describeMonths(getMeterCurve(buildHousehold({ readings }), meter), '2025-01', '2025-02'),
    ).toEqual(['310', '280']);
  });

  test('case 11b: is accepted between its neighbors and changes the split', () => {
    expect(findProblem({ readings }, '2025-02-01', 1400)).toBeNull();
    const household = buildHousehold({
      readings: [...readings, ...buildReadings(meter, { '2025-02-01': 1400 })],
    });
    expect(describeMonths(getMeterCurve(household, meter), '2025-01', '2025-02')).toEqual([
      '400',
      '190',
    ]);
  });
});

describe('a lower reading', () => {
  test.each([
    { previous: 99950, wholeDigits: null, rolloverDigits: 5 },
    { previous: 99950, wholeDigits: 5, rolloverDigits: 5 },
    { previous: 99950, wholeDigits: 6, rolloverDigits: null },
    { previous: 1120, wholeDigits: null, rolloverDigits: null },
  ])(
    'after $previous with wholeDigits $wholeDigits offers rolloverDigits $rolloverDigits',
    ({ previous, wholeDigits, rolloverDigits }) => {
      const fixture = { readings: buildReadings(meter, { '2025-01-01': previous }) };
      expect(findProblem(fixture, '2025-01-11', 30, { ...meter, wholeDigits })).toMatchObject({
        type: 'lowerThanPrevious',
        rolloverDigits,
      });
    },
  );

  test('case 8: needs no warning after an exchange', () => {
    const fixture = {
      readings: buildReadings(meter, { '2025-05-01': 8450.5 }),
      exchanges: [
        buildExchange(meter, '2025-05-11', { single: [8500, 12.3] }),
        buildExchange(meter, '2025-06-10', { single: [162.3, 0.4] }),
      ],
    };
    expect(findProblem(fixture, '2025-06-20', 40.9)).toBeNull();
  });

  test('needs no warning on a meter that may run backwards', () => {
    const fixture = { readings: buildReadings(meter, { '2025-06-01': 500 }) };
    expect(findProblem(fixture, '2025-07-01', 420, { ...meter, mayRunBackwards: true })).toBeNull();
  });
});

describe('one reading a minute', () => {
  const readings = buildReadings(meter, { '2025-10-26 02:30': 100 });
  const household = buildHousehold({ readings });

  test('refuses a second reading in the same minute', () => {
    expect(checkReading(household, meter, readings[0]).problem?.type).toBe('duplicateMinute');
  });

  test('lets an edit keep its own minute', () => {
    expect(checkReading(household, meter, readings[0], readings[0].takenAt).problem).toBeNull();
  });

  test('case 4: accepts the same local time again after the clocks go back', () => {
    expect(
      checkReading(household, meter, { ...readings[0], takenAt: readings[0].takenAt + HOUR_MS })
        .problem,
    ).toBeNull();
  });

  test('case 9: holds for each tariff separately', () => {
    const dualHousehold = buildHousehold({ readings: [{ ...readings[0], tariff: 'high' }] });
    expect(
      checkReading(dualHousehold, { ...meter, hasTariffs: true }, { ...readings[0], tariff: 'low' })
        .problem,
    ).toBeNull();
  });
});

describe('a reading one minute after an exchange', () => {
  const fixture = {
    readings: buildReadings(meter, { '2025-01-01': 1120 }),
    exchanges: [buildExchange(meter, '2025-02-01 12:00', { single: [1150, 0] })],
  };

  test('check 4: is accepted if the Δ across the exchange is plausible', () => {
    expect(findProblem(fixture, '2025-02-01 12:01', 30)).toBeNull();
  });

  test('asks for confirmation of an extra digit', () => {
    expect(findProblem(fixture, '2025-02-01 12:01', 300)?.type).toBe('unusuallyHigh');
  });
});

describe('a high reading', () => {
  const readings = buildReadings(meter, {
    '2025-01-01': 24000,
    '2025-02-01': 24300,
    '2025-03-01': 24570,
  });

  test('asks for confirmation after a wrong leading digit', () => {
    expect(findProblem({ readings }, '2025-04-01', 34860)?.type).toBe('unusuallyHigh');
  });

  test('accepts twice the usual use', () => {
    expect(findProblem({ readings }, '2025-04-01', 25170)).toBeNull();
  });

  test('asks for confirmation of an extra digit on the second reading', () => {
    expect(findProblem({ readings: readings.slice(0, 1) }, '2025-02-01', 243000)?.type).toBe(
      'unusuallyHigh',
    );
  });
});

describe('an exchange', () => {
  const household = buildHousehold({
    readings: buildReadings(meter, { '2025-01-22': 1120, '2025-02-11': 30 }),
  });
  const checkExchange = (values: [number, number]) =>
    findExchangeProblem(household, meter, {
      exchange: buildExchange(meter, '2025-01-27', { single: values }),
      replacedExchangeId: null,
      readings: [],
      replacedTakenAt: null,
    });

  test('is accepted if it fits both neighbors', () => {
    expect(checkExchange([1150, 0])).toBeNull();
  });

  test('is refused with a final value below the previous reading', () => {
    expect(checkExchange([1100, 0])).toMatchObject({
      type: 'oldFinalTooLow',
      neighbor: { takenAt: parseLocal('2025-01-22') },
    });
  });

  test('is refused with a start value above the next reading', () => {
    expect(checkExchange([1150, 45])).toMatchObject({
      type: 'newStartTooHigh',
      neighbor: { takenAt: parseLocal('2025-02-11') },
    });
  });
});
