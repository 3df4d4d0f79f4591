import fc from 'fast-check';

import { buildDelivery, buildTank, REFILLED_TANK } from '../../../test/support/fuel-fixture';
import {
  buildHousehold,
  buildReadings,
  describeMonths,
  describePeriod,
  parseLocal,
} from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { getCostCurve } from '../billing/cost-curve';
import { getMeterCurve } from '../curve/meter-curve';
import { findMeterProblem } from '../meters/meter-problem';
import { toMicros, toUnits } from '../numbers/micros';
import type { Purchase } from '../purchases/purchase';
import { checkReading } from '../readings/check-reading';
import { addDays } from '../time/local-date';
import { listStockPrices } from './stock-prices';
import { getTankLog } from './tank-log';

function buildTankCurves(
  levels: Record<string, number>,
  deliveries: Purchase[] = [],
  meter = buildTank(),
) {
  const household = buildHousehold({
    meters: [meter],
    readings: buildReadings(meter, levels),
    deliveries,
  });
  return {
    household,
    meter,
    use: getMeterCurve(household, meter),
    cost: getCostCurve(household, meter),
  };
}

describe('a tank with a refill', () => {
  const household = buildHousehold(REFILLED_TANK);
  const [meter] = household.meters;

  test('case 34: use is linear between the levels', () => {
    const months = describeMonths(getMeterCurve(household, meter), '2025-01', '2025-02', '2025-03');
    expect(months).toEqual(['465', '420', '15 partial']);
  });

  test('case 34: the delivery joins a stock of 2100 litres and makes it worth 1.05 a litre', () => {
    const [, price] = listStockPrices(getTankLog(household, meter), meter.pricePerUnit);
    expect(price).toEqual({ from: parseLocal('2025-01-21'), weight: expect.closeTo(1.05, 9) });
  });

  test('case 34: the oil burnt cost 915.00', () => {
    expect(describePeriod(getCostCurve(household, meter), 'year', '2025-01-01')).toBe(
      '915 partial',
    );
  });

  test.each([
    ['2025-03-02', 3400, 'duplicateMinute'],
    ['2025-04-01', 3900, 'risingLevel'],
    ['2025-02-01', 2000, 'risingLevel'],
    ['2025-03-10', 340, 'unusuallyHigh'],
    ['2025-02-01', 3900, undefined],
  ])('a level on %s of %d has the problem %s', (date, level, expectedType) => {
    const [reading] = buildReadings(meter, { [date]: level });
    expect(checkReading(household, meter, reading).problem?.type).toBe(expectedType);
  });
});

test('levels in per cent convert by the capacity', () => {
  const meter = buildTank({ isGaugeInPercent: true, capacityMicros: toMicros(3000) });
  const { use } = buildTankCurves(
    { '2025-01-01': 40, '2025-02-01': 80 },
    [buildDelivery('2025-01-10', 1500)],
    meter,
  );
  expect(describeMonths(use, '2025-01')).toEqual(['300']);
});

describe('a rise without a delivery', () => {
  const tank = buildTankCurves({ '2025-01-01': 900, '2025-02-01': 2500, '2025-03-01': 2200 });

  test('leaves a gap', () => {
    expect(describeMonths(tank.use, '2025-01', '2025-02')).toEqual(['no data', '300']);
  });

  test('is reported', () => {
    expect(findMeterProblem(tank.household, tank.meter)).toEqual({
      type: 'risingLevel',
      at: parseLocal('2025-02-01'),
    });
  });
});

test('a rise within the tolerance of the gauge is deducted from the next use', () => {
  const { use } = buildTankCurves({ '2025-07-01': 2000, '2025-08-01': 2020, '2025-09-01': 1950 });
  expect(describeMonths(use, '2025-07', '2025-08')).toEqual(['0', '50']);
});

test('a level includes the deliveries of its minute', () => {
  const deliveries = [buildDelivery('2025-02-01', 1000), buildDelivery('2025-02-01', 500)];
  const { use } = buildTankCurves({ '2025-01-01': 900, '2025-02-01': 2000 }, deliveries);
  expect(describeMonths(use, '2025-01')).toEqual(['400']);
});

test('without an opening price, cost starts with the first priced delivery', () => {
  const { cost } = buildTankCurves({ '2025-01-01': 900, '2025-02-01': 1500, '2025-03-01': 1200 }, [
    buildDelivery('2025-02-01', 1000, '1100'),
  ]);
  expect(describeMonths(cost, '2025-01', '2025-02')).toEqual(['no data', '330']);
});

test('the cost of the use plus the value of the stock equals the money spent', () => {
  const weekArbitrary = fc.record({
    amount: fc.integer({ min: 1, max: 3000 }),
    cost: fc.integer({ min: 0, max: 4000 }),
    usedPercent: fc.integer({ min: 0, max: 100 }),
  });
  const property = fc.property(fc.array(weekArbitrary, { minLength: 1, maxLength: 8 }), (weeks) => {
    let level = 1000;
    let spent = 1000;
    const levels: Record<string, number> = { '2025-01-01': level };
    const deliveries = weeks.map(({ amount, cost, usedPercent }, index) => {
      level += amount - Math.floor((level * usedPercent) / 100);
      spent += cost;
      levels[addDays('2025-01-08', 7 * index)] = level;
      return buildDelivery(addDays('2025-01-03', 7 * index), amount, String(cost));
    });
    const tank = buildTankCurves(levels, deliveries, buildTank({}, { pricePerUnit: '1' }));
    const stockPrice = listStockPrices(getTankLog(tank.household, tank.meter), '1').at(-1)!.weight;
    expect(toUnits(tank.cost.totalMicros.at(-1)!) + level * stockPrice).toBeCloseTo(spent, 4);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
