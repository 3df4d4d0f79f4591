import { cumsum } from 'd3-array';
import fc from 'fast-check';

import {
  buildBillingFixture,
  buildContract,
  buildStatement,
  buildSubject,
} from '../../../test/support/billing-fixture';
import {
  buildMeter,
  parseLocal,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { measureUse } from '../curve/curve';
import { createFactor } from '../meters/virtual-source';
import { addDays } from '../time/local-date';
import { BASE_PRICE_UNITS, BILLING_MONTH_COUNTS, createPrices } from './contract';
import { getCostCurve } from './cost-curve';

const twoYears = { '2024-01-01': 0, '2025-01-01': 1000, '2026-01-01': 2400 };

function measureCost(fixture: HouseholdFixture, start: string, end: string) {
  const { household, meter } = buildSubject(fixture);
  return measureUse(getCostCurve(household, meter), {
    start: parseLocal(start),
    end: parseLocal(end),
  });
}

test("the contract's price applies inside its dates and the meter's price outside", () => {
  const fixture = buildBillingFixture(
    twoYears,
    {},
    { meter: buildMeter('Power', { pricePerUnit: '0.25' }) },
  );
  expect(measureCost(fixture, '2024-01-01', '2025-01-01').amount).toBeCloseTo(250, 6);
  expect(measureCost(fixture, '2025-01-01', '2026-01-01').amount).toBeCloseTo(540, 6);
});

test('time without any price has no cost instead of a cost of zero', () => {
  expect(measureCost(buildBillingFixture(twoYears), '2024-01-01', '2025-01-01').coverage).toBe(
    'none',
  );
});

test('the later of two contracts that a sync made overlap applies', () => {
  const fixture = buildBillingFixture(twoYears);
  const earlier = buildContract(fixture.meters[0], {
    id: 'earlier',
    startsOn: '2024-01-01',
    endsOn: null,
    prices: createPrices('1'),
  });
  const cost = measureCost(
    { ...fixture, contracts: [...fixture.contracts, earlier] },
    '2024-01-01',
    '2026-01-01',
  );
  expect(cost).toMatchObject({ amount: expect.closeTo(1540, 6), coverage: 'complete' });
});

test('an edited contract invalidates the cached curve', () => {
  const { household, meter, contract } = buildSubject(buildBillingFixture(twoYears));
  getCostCurve(household, meter);
  const edited = { ...household, contracts: [{ ...contract, prices: createPrices('1') }] };
  expect(getCostCurve(edited, meter).totalMicros.at(-1)).toBeCloseTo(1400e6, 2);
});

const generateDecimal = (maxHundredths: number) =>
  fc.integer({ min: 1, max: maxHundredths }).map((value) => String(value / 100));

const prices = fc.record({
  unitPrice: generateDecimal(100),
  lowPrice: fc.constant(null),
  tiers: fc.array(
    fc.record({ threshold: generateDecimal(200_000), unitPrice: generateDecimal(100) }),
    {
      maxLength: 3,
    },
  ),
  charges: fc.array(fc.record({ name: fc.constant('Levy'), unitPrice: generateDecimal(20) }), {
    maxLength: 2,
  }),
  basePrice: generateDecimal(2000),
  basePriceUnit: fc.constantFrom(...BASE_PRICE_UNITS),
});

const contractFields = fc.record({
  billingMonths: fc.constantFrom(...BILLING_MONTH_COUNTS),
  prices,
  priceChanges: fc.array(
    fc.record({ from: fc.nat(364).map((offset) => addDays('2025-01-01', offset)), prices }),
    { maxLength: 2 },
  ),
  conversion: fc.option(
    generateDecimal(1200).map((value) => ({ unit: 'kWh', factors: [createFactor('', value)] })),
  ),
  taxPercent: fc.option(generateDecimal(2500)),
  bonus: fc.option(generateDecimal(20_000)),
  isFeedIn: fc.boolean(),
});

test('the cost of a billing period agrees with its bill to rounding', () => {
  const meter = buildMeter('Power', { mayRunBackwards: true });
  const uses = fc.array(fc.integer({ min: -200, max: 600 }), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(contractFields, uses, (fields, amounts) => {
      const readings = Object.fromEntries(
        [...cumsum(amounts)].map((value, index) => [addDays('2024-12-20', 45 * index), value]),
      );
      const fixture = buildBillingFixture(readings, fields, { meter });
      const { period, projection } = buildStatement(fixture);
      const { total, lines } = projection!.bill;
      const cost = measureCost(fixture, period.firstDay, addDays(period.lastDay, 1));
      expect(Math.abs(cost.amount - total)).toBeLessThan(0.007 * (lines.length + 1));
    }),
    PROPERTY_OPTIONS,
  );
});
