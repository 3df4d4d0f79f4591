import fc from 'fast-check';

import { buildContract } from '../../../test/support/billing-fixture';
import { buildRegularReadings } from '../../../test/support/chart-fixture';
import {
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { buildMonthlyFixture } from '../../../test/support/monthly-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { SOLAR_METERS } from '../../../test/support/solar-fixture';
import { createPrices } from '../billing/contract';
import { createFactor, createVirtualSource } from '../meters/virtual-source';
import { DAY_MS } from '../time/time-range';
import { findUnusualUse } from './unusual-use';

const HEATING_YEAR = [1700, 1500, 1300, 800, 400, 130, 130, 130, 300, 800, 1200, 1600];

const gas = buildMeter('Gas', { kind: 'gas' });
const water = buildMeter('Water', { kind: 'water', pricePerUnit: '4' });

function assessMeter(fixture: HouseholdFixture, meter = fixture.meters![0]) {
  return findUnusualUse(buildHousehold(fixture), meter);
}

function buildHeating(laterAmounts: number[]) {
  return buildMonthlyFixture(gas, '2023-01-01', [
    ...HEATING_YEAR,
    ...HEATING_YEAR,
    ...laterAmounts,
  ]);
}

/** 120 days at 1 m³ each, followed by `laterAmounts`. */
function buildDailyWater(laterAmounts: number[]) {
  const steps = { start: '2025-01-01', stepMs: DAY_MS, stepCount: 120 + laterAmounts.length };
  const readings = buildRegularReadings(water, steps, (_, index) => laterAmounts[index - 120] ?? 1);
  return { meters: [water], readings };
}

test('twice the usual January is reported', () => {
  expect(assessMeter(buildHeating([3400]))).toMatchObject({
    amount: 3400,
    expectedAmount: expect.closeTo(1700, -2),
  });
});

test('the start of the heating season is not reported', () => {
  expect(assessMeter(buildHeating(HEATING_YEAR.slice(0, 10)))).toBeNull();
});

test('no month within 40% above its usual use is reported', () => {
  const property = fc.property(fc.nat(11), fc.nat(140), (monthIndex, percent) => {
    const amount = (HEATING_YEAR[monthIndex] * percent) / 100;
    expect(assessMeter(buildHeating([...HEATING_YEAR.slice(0, monthIndex), amount]))).toBeNull();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('one month of history is too little', () => {
  expect(assessMeter(buildMonthlyFixture(water, '2025-01-01', [10, 30]))).toBeNull();
});

test('a leak of 1 m³ a day at 4.00 costs about 1460 a year', () => {
  expect(assessMeter(buildDailyWater(Array(7).fill(2)))?.annualCost).toBeCloseTo(1460, -2);
});

test('one busy day is not reported', () => {
  expect(assessMeter(buildDailyWater([3]))).toBeNull();
});

test('a doubled January projects a doubled year, not twelve Januaries', () => {
  expect(assessMeter(buildHeating([3400]))?.annualExcess).toBeCloseTo(10_000, -3);
});

test('a meter without a price has no annual cost', () => {
  expect(assessMeter(buildHeating([3400]))?.annualCost).toBeNull();
});

test('a tank that empties twice as fast as the winter predicts is reported at its price', () => {
  const tank = buildMeter('Oil', { kind: 'fuel', mode: 'tank', pricePerUnit: '1.5' });
  const readings = buildReadings(tank, {
    '2025-01-01': 3000,
    '2025-02-01': 2660,
    '2025-03-01': 2360,
    '2025-04-01': 1840,
  });
  const { annualCost, annualExcess } = assessMeter({ meters: [tank], readings })!;
  expect(annualCost).toBeCloseTo(annualExcess * 1.5, 1);
});

describe('gas that is billed through a virtual meter', () => {
  const energy = buildVirtualMeter('Energy', [
    createVirtualSource('Gas', { factors: [createFactor('kWh/m³', '10')] }),
  ]);
  const fixture = {
    ...buildHeating([3400]),
    meters: [gas, energy],
    contracts: [buildContract(energy, { prices: createPrices('0.2', { basePrice: '10' }) })],
  };

  test('takes its price from that meter', () => {
    const { annualCost, annualExcess } = assessMeter(fixture)!;
    expect(annualCost).toBeCloseTo(annualExcess * 10 * 0.2, 1);
  });

  test('is not reported a second time on that meter', () => {
    expect(assessMeter(fixture, energy)).toBeNull();
  });
});

describe('a dismissal', () => {
  const leakWeek = Array(7).fill(3);
  const dismissals = [assessMeter(buildDailyWater(leakWeek))!.dismissal];

  test('also covers the overlapping week of the next day', () => {
    expect(assessMeter({ ...buildDailyWater([...leakWeek, 3]), dismissals })).toBeNull();
  });

  test('does not cover the week after it', () => {
    expect(
      assessMeter({ ...buildDailyWater([...leakWeek, ...leakWeek]), dismissals }),
    ).toMatchObject({ amount: 21 });
  });
});

describe('a solar system', () => {
  /** Thirteen months, of which the last has `lastAmounts`. */
  function listReportedMeters(
    lastAmounts: Partial<Record<'import' | 'export' | 'generation', number>>,
  ) {
    const usualAmounts = { import: 100, export: 400, generation: 700 };
    const readings = (['import', 'export', 'generation'] as const).flatMap((role) => {
      const amounts = [
        ...Array(12).fill(usualAmounts[role]),
        lastAmounts[role] ?? usualAmounts[role],
      ];
      return buildMonthlyFixture(SOLAR_METERS[role], '2024-01-01', amounts).readings;
    });
    const meters = Object.values(SOLAR_METERS);
    return meters
      .filter((meter) => assessMeter({ meters, readings }, meter))
      .map(({ name }) => name);
  }

  test('reports nothing in a sunny month', () => {
    expect(listReportedMeters({ generation: 2100, export: 1800 })).toEqual([]);
  });

  test('reports nothing if import replaces missing generation', () => {
    expect(listReportedMeters({ generation: 100, export: 0, import: 300 })).toEqual([]);
  });

  test('reports doubled house use once', () => {
    expect(listReportedMeters({ import: 500 })).toEqual(['House']);
  });
});
