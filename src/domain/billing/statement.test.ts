import {
  buildBillingFixture,
  buildStatement,
  buildSubject,
  buildYearFixture,
} from '../../../test/support/billing-fixture';
import {
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  parseLocal,
} from '../../../test/support/household-fixture';
import { createFactor, createVirtualSource } from '../meters/virtual-source';
import { createPrices } from './contract';
import { isUseEstimated } from './estimates';
import { classifyOutcome } from './outcome';

const evenMeter = buildMeter('Other', { kind: 'other' });
const heat = buildMeter('Heat', { kind: 'heat' });

function summarizeYear(...fixtureArguments: Parameters<typeof buildYearFixture>) {
  const { projection, suggestion } = buildStatement(buildYearFixture(...fixtureArguments));
  return {
    cost: projection?.bill.total,
    paid: projection?.paid,
    balance: projection?.balance,
    advance: suggestion?.advance,
  };
}

test.each([
  [1400, { cost: 540, paid: 600, balance: 60, advance: 45 }],
  [1800, { cost: 660, paid: 600, balance: -60, advance: 55 }],
  [1600, { cost: 600, paid: 600, balance: 0, advance: 50 }],
])('case 20: twelve advances of 50 against %d kWh', (use, expected) => {
  expect(summarizeYear(use)).toEqual(expected);
});

test('case 21: eleven advances', () => {
  const contract = {
    prices: createPrices('0.32', { basePrice: '12' }),
    advance: '90',
    advancesPerYear: 11,
  };
  expect(summarizeYear(2800, contract)).toEqual({
    cost: 1040,
    paid: 990,
    balance: -50,
    advance: 95,
  });
});

test('case 22: an advance counts at the amount in force on its due date', () => {
  const contract = {
    prices: createPrices('0.33', { basePrice: '11' }),
    advance: '80',
    dueDay: 15,
    advanceChanges: [{ from: '2025-05-20', amount: '105' }],
  };
  expect(summarizeYear(3100, contract)).toEqual({
    cost: 1155,
    paid: 1135,
    balance: -20,
    advance: 97,
  });
});

describe('case 27: feed-in', () => {
  const feedIn = { isFeedIn: true, prices: createPrices('0.0794'), advance: '35' };

  test('is a credit, of which the part beyond the advances is owed to the household', () => {
    expect(summarizeYear(5700, feedIn)).toEqual({
      cost: -452.58,
      paid: -420,
      balance: 32.58,
      advance: 38,
    });
  });

  test('reduces the net cost', () => {
    const importCost = summarizeYear(2100, {
      prices: createPrices('0.34', { basePrice: '12' }),
    }).cost!;
    expect(importCost + summarizeYear(5700, feedIn).cost!).toBeCloseTo(405.42, 8);
  });

  test('is called a payout instead of a refund', () => {
    const fixture = buildYearFixture(5700, feedIn);
    expect(classifyOutcome(fixture.contracts[0], buildStatement(fixture).projection!)).toEqual({
      type: 'payout',
      amount: 32.58,
    });
  });
});

test.each([
  [2400, 792, 66],
  [2401, 792.28, 67],
  [2399, 791.72, 66],
])('case 28: %d kWh cost %d and suggest an advance of %d', (use, cost, advance) => {
  expect(summarizeYear(use, { prices: createPrices('0.28', { basePrice: '10' }) })).toMatchObject({
    cost,
    advance,
  });
});

describe('case 29: a running billing year', () => {
  const statement = buildStatement(
    buildBillingFixture(
      { '2025-01-01': 7000, '2025-03-01': 7472 },
      { advance: '90', dueDay: 15 },
      { meter: evenMeter },
    ),
  );

  test('counts cost and advances up to the last reading', () => {
    expect(statement.toDate).toMatchObject({ bill: { total: 161.6 }, paid: 180, balance: 18.4 });
  });

  test('is forecast evenly for a kind without seasons', () => {
    expect(statement.projection).toMatchObject({
      bill: { quantity: expect.closeTo(2920, 6), total: 996 },
      balance: 84,
      isFinal: false,
    });
    expect(statement.suggestion?.advance).toBe(83);
  });

  test('has a range around the expected balance', () => {
    expect(statement.projection?.lowBalance).toBeLessThan(84);
    expect(statement.projection?.highBalance).toBeGreaterThan(84);
  });
});

describe('case 30: a heating forecast', () => {
  const buildHeatStatement = (readings: Record<string, number>) =>
    buildStatement(
      buildBillingFixture(
        readings,
        { prices: createPrices('0.12', { basePrice: '15' }) },
        { meter: heat },
      ),
    );

  test('does not extend a winter quarter over the summer', () => {
    const quantity = buildHeatStatement({ '2025-01-01': 0, '2025-04-01': 5400 }).projection?.bill
      .quantity;
    expect(quantity).toBeGreaterThan(11500);
    expect(quantity).toBeLessThan(13500);
  });

  test('is too early after one summer', () => {
    expect(buildHeatStatement({ '2025-06-01': 0, '2025-09-01': 480 })).toMatchObject({
      toDate: null,
      projection: null,
      suggestion: null,
    });
  });
});

test('case 36: the months before the first reading are estimated, not zero', () => {
  const fixture = buildBillingFixture(
    { '2025-07-01': 5000, '2025-09-01': 5496 },
    { advance: '90', dueDay: 15 },
    { meter: evenMeter },
  );
  expect(buildStatement(fixture)).toMatchObject({
    projection: { bill: { quantity: expect.closeTo(2920, 6) }, balance: 84 },
    missingStart: { start: parseLocal('2025-01-01'), end: parseLocal('2025-07-01') },
  });
});

test('a single reading in mid-year reports the missing start', () => {
  expect(buildStatement(buildBillingFixture({ '2025-07-01': 5000 }))).toMatchObject({
    projection: null,
    missingStart: { end: parseLocal('2025-07-01') },
  });
});

test('the cost so far is available while it is too early for a forecast', () => {
  expect(buildStatement(buildBillingFixture({ '2025-01-01': 0, '2025-02-01': 100 }))).toMatchObject(
    {
      toDate: { bill: { total: 40 }, paid: 50 },
      projection: null,
    },
  );
});

test('readings taken in the evening a year apart settle the year exactly', () => {
  const statement = buildStatement(
    buildBillingFixture({ '2025-01-01 18:30': 0, '2026-01-01 18:30': 1400 }),
  );
  expect(statement).toMatchObject({
    projection: { balance: 60, isFinal: true },
    suggestion: { advance: 45 },
  });
});

describe('a split at a price change', () => {
  const firstHalf = { start: parseLocal('2025-01-01'), end: parseLocal('2025-07-01') };

  test.each([
    ['2025-07-03', false],
    ['2025-07-20', true],
  ])('with the nearest reading on %s is estimated: %s', (date, expected) => {
    const { household, meter } = buildSubject(
      buildBillingFixture({ '2025-01-01': 0, [date]: 700, '2026-01-01': 1400 }),
    );
    expect(isUseEstimated(household, meter, firstHalf)).toBe(expected);
  });

  test('is estimated although a factor of the virtual meter changes on that date', () => {
    const factor = { ...createFactor('Hs', '10'), changes: [{ from: '2025-07-01', value: '11' }] };
    const virtual = buildVirtualMeter('Energy', [
      createVirtualSource(heat.id, { factors: [factor] }),
    ]);
    const readings = buildReadings(heat, { '2025-01-01': 0, '2026-01-01': 1400 });
    expect(
      isUseEstimated(buildHousehold({ meters: [heat, virtual], readings }), virtual, firstHalf),
    ).toBe(true);
  });
});
