import { buildContract } from '../../../test/support/billing-fixture';
import {
  BERLIN,
  buildHousehold,
  buildMeter,
  buildReadings,
  parseLocal,
} from '../../../test/support/household-fixture';
import { getPeriod } from '../time/periods';
import type { Contract } from './contract';
import { listHouseholdSavings, listMonthlySavings } from './savings';

const heat = buildMeter('Heat', { kind: 'heat', pricePerUnit: '0.12' });
const readings = buildReadings(heat, {
  '2022-01-20': 0,
  '2022-02-01': 700,
  '2022-03-01': 2300,
  '2022-04-01': 3600,
  '2023-01-01': 10000,
  '2023-02-01': 11900,
  '2023-03-01': 13600,
  '2023-04-01': 15000,
  '2024-01-01': 22000,
  '2024-02-01': 23800,
  '2024-03-01': 25550,
  '2024-04-01': 26900,
  '2025-01-01': 34000,
  '2025-02-01': 36100,
  '2025-03-01': 37600,
  '2025-03-11': 38100,
});

function rateMonth(month: string, { meter = heat, contracts = [] as Contract[] } = {}) {
  const household = buildHousehold({ meters: [meter], readings, contracts });
  return listMonthlySavings(
    household,
    meter,
    getPeriod(parseLocal(`${month}-01`), 'month', BERLIN),
  ).at(0);
}

test('case 31: a month is compared with the lowest complete earlier one', () => {
  expect(rateMonth('2025-01')).toMatchObject({
    amount: 2100,
    bestAmount: 1800,
    bestMonth: { start: parseLocal('2024-01-01') },
    potential: 36,
    isEstimated: false,
  });
});

test('case 31: a month below every earlier one has no potential', () => {
  expect(rateMonth('2025-02')).toMatchObject({ amount: 1500, bestAmount: 1600, potential: 0 });
});

test('case 31: a partial month is not rated', () => {
  expect(rateMonth('2025-03')).toBeUndefined();
});

test('case 31: a month without a complete earlier one is not rated', () => {
  expect(rateMonth('2023-01')).toBeUndefined();
});

test('a month far from any reading is marked as estimated', () => {
  expect(rateMonth('2024-08')?.isEstimated).toBe(true);
});

test("the potential uses the contract's unit price with tax, and not its base price", () => {
  expect(
    rateMonth('2025-01', { contracts: [buildContract(heat, { taxPercent: '10', bonus: '50' })] })
      ?.potential,
  ).toBe(99);
});

test('without a price the potential is unknown instead of zero', () => {
  expect(rateMonth('2025-01', { meter: { ...heat, pricePerUnit: null } })).toMatchObject({
    excessAmount: 300,
    potential: null,
  });
});

test('feed-in is not rated', () => {
  expect(
    rateMonth('2025-01', { contracts: [buildContract(heat, { isFeedIn: true })] }),
  ).toBeUndefined();
});

test("the household's potential covers the twelve months before the current one", () => {
  const [{ months }] = listHouseholdSavings(
    buildHousehold({ meters: [heat], readings }),
    parseLocal('2025-03-20'),
  );
  expect([months[0].month.start, months.length]).toEqual([parseLocal('2024-03-01'), 12]);
});
