import fc from 'fast-check';

import {
  buildFillUp,
  buildVehicle,
  CAR_WITH_PARTIAL_FILL,
} from '../../../test/support/fuel-fixture';
import { buildHousehold, describeMonths } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { getCostCurve } from '../billing/cost-curve';
import { findFillUpProblem } from './check-fill-up';
import type { FillUp } from './fill-up';
import { calculateFuelEconomy, quoteEconomy } from './fuel-economy';
import { buildVehicleLog, findFillUpEconomy } from './vehicle-log';

const [car] = CAR_WITH_PARTIAL_FILL.meters;

/** Lists each fill-up's use for 100 km, oldest first. */
function listEconomies(fillUps: FillUp[]) {
  const log = buildVehicleLog(car, fillUps);
  return log.fillUps.map(({ id }) => {
    const economy = findFillUpEconomy(log, id);
    return economy && Number((100 * economy.usePerDistance).toFixed(2));
  });
}

describe('a car with a partial fill', () => {
  const log = buildVehicleLog(car, CAR_WITH_PARTIAL_FILL.fillUps);

  test('case 35: only the second full tank has a figure, 6.5 litres per 100 km', () => {
    expect(listEconomies(CAR_WITH_PARTIAL_FILL.fillUps)).toEqual([null, null, 6.5]);
  });

  test('case 35: 100 km cost 11.16', () => {
    expect(100 * calculateFuelEconomy(log.intervals)!.costPerDistance!).toBeCloseTo(11.16);
  });

  test('its use is divided over time by the distance driven', () => {
    expect(describeMonths(log.curve, '2025-05', '2025-06')).toEqual(['26', '32.5']);
  });

  test('its cost curve adds up to the money spent after the first fill-up', () => {
    const cost = getCostCurve(buildHousehold(CAR_WITH_PARTIAL_FILL), car);
    expect(describeMonths(cost, '2025-05', '2025-06')).toEqual(['44.644', '55.806']);
  });
});

describe('fill-ups that share a minute', () => {
  const fillUps = [
    buildFillUp('2025-05-01', 1000, 40),
    buildFillUp('2025-05-01', 1500, 30),
    buildFillUp('2025-06-01', 2000, 35),
    buildFillUp('2025-06-01', 2400, 32),
  ];

  test('are ordered by the odometer, in whatever order they are stored', () => {
    const property = fc.property(fc.shuffledSubarray(fillUps, { minLength: 4 }), (shuffled) => {
      expect(listEconomies(shuffled)).toEqual([null, 6, 7, 8]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('all count in the curve', () => {
    expect(describeMonths(buildVehicleLog(car, fillUps).curve, '2025-05')).toEqual(['97']);
  });
});

test('a missed fill-up leaves a gap', () => {
  const { curve } = buildVehicleLog(car, [
    buildFillUp('2025-05-01', 1000, 40),
    buildFillUp('2025-06-01', 2200, 36, { followsMissed: true }),
    buildFillUp('2025-07-01', 2700, 30),
  ]);
  expect(describeMonths(curve, '2025-05', '2025-06')).toEqual(['no data', '30']);
});

test('two fills at one odometer value form one figure', () => {
  const economies = listEconomies([
    buildFillUp('2025-05-01', 1000, 40),
    buildFillUp('2025-06-01 10:00', 2000, 60),
    buildFillUp('2025-06-01 10:05', 2000, 10),
  ]);
  expect(economies).toEqual([null, null, 7]);
});

test('a mistyped odometer distorts no figure', () => {
  const odometers = [1000, 1500, 2000, 250, 3000, 3500];
  const fillUps = odometers.map((odometer, index) =>
    buildFillUp(`2025-0${index + 1}-01`, odometer, 30),
  );
  expect(listEconomies(fillUps)).toEqual([null, 6, null, null, null, 6]);
});

test("the meter's price applies to a fill-up without a cost", () => {
  const { intervals } = buildVehicleLog(buildVehicle({ pricePerUnit: '0.3' }), [
    buildFillUp('2025-05-01', 1000, 40),
    buildFillUp('2025-05-02', 1100, 10, { cost: '6', isFull: false }),
    buildFillUp('2025-05-03', 1300, 40),
  ]);
  expect(intervals).toMatchObject([{ cost: 18 }]);
});

test.each([
  ['l', 'km', 0.065, 6.5, 'l/100\u00a0km'],
  ['kWh', 'km', 0.18, 18, 'kWh/100\u00a0km'],
  ['l', 'mi', 0.1, 45.46, 'mpg\u00a0(UK)'],
  ['gal', 'mi', 0.04, 25, 'mpg'],
  ['kWh', 'mi', 0.25, 4, 'mi/kWh'],
] as const)(
  '%s for each %s of %d are quoted as %d %s',
  (unit, distanceUnit, use, value, quotedUnit) => {
    expect(quoteEconomy({ unit, distanceUnit }, use)).toEqual({
      value: expect.closeTo(value),
      unit: quotedUnit,
    });
  },
);

test.each([
  ['2025-08-01', 1900, 30, 'lowerThanPrevious'],
  ['2025-05-15', 1600, 30, 'higherThanNext'],
  ['2025-08-01', 2000, 30, 'duplicate'],
  ['2025-08-01', 3000, 30, 'unusuallyLow'],
  ['2025-08-01', 2500, 300, 'unusuallyHigh'],
  ['2025-08-01', 2500, 33, undefined],
])(
  'a fill-up on %s at %d km of %d litres has the problem %s',
  (date, odometer, amount, expectedType) => {
    const fillUps = [1000, 1500, 2000].map((value, index) =>
      buildFillUp(`2025-0${index + 5}-01`, value, 30),
    );
    const problem = findFillUpProblem(
      buildHousehold({ fillUps }),
      car,
      buildFillUp(date, odometer, amount, { id: 'new' }),
    );
    expect(problem?.type).toBe(expectedType);
  },
);
