import { buildChartContext, computeChartData } from '../../../test/support/chart-fixture';
import { TANK_AND_CAR } from '../../../test/support/fuel-fixture';
import { buildHousehold, parseLocal } from '../../../test/support/household-fixture';
import { isChartApplicable } from '../charts/chart-catalog';
import { getLastReadingTime } from '../household';
import { listHandoverMeters } from '../moving/handover';
import { planMoveOut } from '../moving/move-out';
import { toMicros } from '../numbers/micros';

const household = buildHousehold(TANK_AND_CAR);
const [tank, car] = household.meters;

test.each([
  ['Oil', 'consumptionPerMonth', [465, 420, 15]],
  ['Oil', 'costsPerYear', [915]],
  ['Golf', 'consumptionPerMonth', [26, 32.5]],
  ['Golf', 'costsPerYear', [100.45]],
] as const)('%s has the %s chart %j', (subjectKey, chartId, expectedValues) => {
  const context = buildChartContext(TANK_AND_CAR, { subjectKey, now: parseLocal('2025-07-25') });
  const [{ values }] = computeChartData(context, chartId).series;
  expect([...values]).toEqual(expectedValues.map((value) => expect.closeTo(value)));
});

test('a tank is not asked for a contract to chart its billing period', () => {
  expect(isChartApplicable(buildChartContext(TANK_AND_CAR), 'billingPeriod')).toBe(false);
});

test("a car's last fill-up counts as its last reading", () => {
  expect(getLastReadingTime(household, car)).toBe(parseLocal('2025-07-01'));
});

test("a handover lists the tank's level and no car", () => {
  expect(listHandoverMeters(household, household.meters, '2025-03-02')).toMatchObject([
    { meter: tank, counters: [{ reading: { valueMicros: toMicros(3500) } }] },
  ]);
});

test('moving out archives the tank and keeps the car', () => {
  const plan = planMoveOut(household, household.meters, {
    date: '2025-03-02',
    today: '2025-03-02',
  });
  expect(plan.metersToArchive).toEqual([tank]);
});
