import {
  buildExchange,
  buildHousehold,
  buildMeter,
  buildReadings,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { checkReading } from './check-reading';

const meter = buildMeter('Power');

function findJanuaryProblem(fixture: HouseholdFixture, value: number) {
  const [reading] = buildReadings(meter, { '2025-01-01': value });
  return checkReading(buildHousehold(fixture), meter, reading).problem;
}

describe('a reading before the first one', () => {
  const readings = buildReadings(meter, { '2025-07-01': 25800, '2025-08-01': 26100 });

  test('is accepted at the usual rate', () => {
    expect(findJanuaryProblem({ readings }, 24000)).toBeNull();
  });

  test('asks for confirmation after a wrong leading digit', () => {
    expect(findJanuaryProblem({ readings }, 14000)).toMatchObject({
      type: 'unusuallyHigh',
      useMicros: 11_800_000_000,
    });
  });

  test('asks for confirmation of a missing digit on a meter with one reading', () => {
    expect(findJanuaryProblem({ readings: readings.slice(0, 1) }, 2400)?.type).toBe(
      'unusuallyHigh',
    );
  });
});

describe("a back-dated reading near the counter's top", () => {
  test('offers a rollover before a low reading', () => {
    const readings = buildReadings(meter, { '2025-01-11': 30 });
    expect(findJanuaryProblem({ readings }, 99950)).toMatchObject({
      type: 'higherThanNext',
      rolloverDigits: 5,
    });
  });

  test('offers no rollover before an exchange, which cannot store one', () => {
    const exchanges = [buildExchange(meter, '2025-01-11', { single: [30, 0] })];
    expect(findJanuaryProblem({ exchanges }, 99950)).toMatchObject({ rolloverDigits: null });
  });
});
