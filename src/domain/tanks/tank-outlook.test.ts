import { buildDelivery, buildTank } from '../../../test/support/fuel-fixture';
import {
  BERLIN,
  buildHousehold,
  buildReadings,
  parseLocal,
} from '../../../test/support/household-fixture';
import { toMicros } from '../numbers/micros';
import type { Purchase } from '../purchases/purchase';
import { addMonths, toLocalDate } from '../time/local-date';
import { getTankOutlook } from './tank-outlook';

const meter = buildTank({ capacityMicros: toMicros(5000), reservePercent: 20 });

/** From June 2024 to June 2025, with a use of 2000 litres that follows the heating season. */
const HEATING_YEAR = Object.fromEntries(
  [3700, 3673, 3647, 3620, 3560, 3400, 3160, 2840, 2500, 2200, 1940, 1780, 1700].map(
    (level, index) => [addMonths('2024-06-01', index), level],
  ),
);

function getOutlook(levels: Record<string, number>, today: string, deliveries: Purchase[] = []) {
  const household = buildHousehold({
    meters: [meter],
    readings: buildReadings(meter, levels),
    deliveries,
  });
  return getTankOutlook(household, meter, parseLocal(today))!;
}

test('the order date follows the season', () => {
  // 700 litres above the reserve last until mid-December. Even use would end them in October.
  const { advice } = getOutlook(HEATING_YEAR, '2025-06-01');
  expect(advice.type === 'orderBy' && toLocalDate(advice.at, BERLIN)).toMatch(/^2025-12-1\d$/);
});

test('the tank is empty once the reserve is used too', () => {
  expect(toLocalDate(getOutlook(HEATING_YEAR, '2025-06-01').emptyAt!, BERLIN)).toMatch(/^2026-03/);
});

test('the stock falls by the use forecast since the last level', () => {
  const { stock, isEstimated } = getOutlook(HEATING_YEAR, '2025-12-01');
  expect({ stock, isEstimated }).toEqual({ stock: expect.closeTo(1160, -1.5), isEstimated: true });
});

test('a delivery after the last level adds to the stock', () => {
  const withDelivery = getOutlook(HEATING_YEAR, '2025-07-01', [buildDelivery('2025-06-20', 3000)]);
  expect(withDelivery.stock - getOutlook(HEATING_YEAR, '2025-07-01').stock).toBeCloseTo(3000);
});

test('a delivery that exceeds the estimated free space does not postpone the order date', () => {
  const getAdvice = (amount: number) =>
    getOutlook(HEATING_YEAR, '2025-07-01', [buildDelivery('2025-06-20', amount)]).advice;
  // Both deliveries fill the tank.
  expect(getAdvice(4500)).toEqual(getAdvice(3400));
});

test('an estimated stock below the reserve advises to order now', () => {
  expect(getOutlook(HEATING_YEAR, '2026-01-15').advice).toEqual({ type: 'orderNow' });
});

test('summer levels alone give no order date', () => {
  const outlook = getOutlook({ '2025-06-01': 3000, '2025-07-01': 2975 }, '2025-07-10');
  expect(outlook).toMatchObject({ stock: 2975, isEstimated: false, advice: { type: 'tooEarly' } });
});

test('a tank that is hardly used lasts beyond the forecast', () => {
  const { advice } = getOutlook({ '2024-06-01': 4000, '2025-06-01': 3990 }, '2025-06-02');
  expect(advice).toEqual({ type: 'beyondForecast' });
});
