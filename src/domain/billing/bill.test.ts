import {
  buildBillingFixture,
  buildContract,
  buildStatement,
  buildYearFixture,
} from '../../../test/support/billing-fixture';
import { buildExchange, buildMeter, buildReadings } from '../../../test/support/household-fixture';
import { createFactor } from '../meters/virtual-source';
import { createPrices } from './contract';
import { roundMoney } from './money';
import type { Statement } from './statement';

const LONDON = 'Europe/London';
const twoTariffMeter = buildMeter('Power', { hasTariffs: true });
const gas = buildMeter('Gas', { kind: 'gas' });

function summarizeBill({ projection }: Statement) {
  const { lines, tax, total } = projection!.bill;
  return { amounts: lines.map((line) => line.amount), tax, total };
}

test.each([
  [14.125, 14.13],
  [-14.125, -14.13],
  [1.005, 1.01],
  [542.8749999999999, 542.88],
  [542.87499, 542.87],
  [-0.001, 0],
])('roundMoney rounds %d to %d', (amount, expected) => {
  expect(roundMoney(amount)).toBe(expected);
});

test('case 9: high and low tariffs are priced apart across an exchange', () => {
  const statement = buildStatement({
    meters: [twoTariffMeter],
    readings: [
      ...buildReadings(
        twoTariffMeter,
        { '2025-01-01': 12000, '2025-02-01': 193 },
        { tariff: 'high' },
      ),
      ...buildReadings(
        twoTariffMeter,
        { '2025-01-01': 8000, '2025-02-01': 315 },
        { tariff: 'low' },
      ),
    ],
    exchanges: [buildExchange(twoTariffMeter, '2025-01-16', { high: [12210, 3], low: [8340, 5] })],
    contracts: [
      buildContract(twoTariffMeter, {
        endsOn: '2025-01-31',
        prices: createPrices('0.289', { lowPrice: '0.215' }),
      }),
    ],
  });
  expect(summarizeBill(statement)).toEqual({ amounts: [115.6, 139.75], tax: 0, total: 255.35 });
});

test('case 12: 50 kWh at 0.2825 cost 14.13', () => {
  const statement = buildStatement(buildYearFixture(50, { prices: createPrices('0.2825') }));
  expect(summarizeBill(statement).total).toBe(14.13);
});

test.each([
  [17, 'month', '12.4', '2025-01-15', '2025-03-10', 23.2],
  [17, 'month', '12.4', '2024-02-20', '2024-04-10', 20.81],
  [18, 'year', '130', '2025-02-27', '2025-07-31', 55.21],
  [18, 'year', '130', '2024-01-01', '2024-06-30', 64.64],
  [18, 'year', '130', '2023-07-01', '2024-06-30', 130],
] as const)(
  'case %d: a base price per %s of %s from %s to %s is %d',
  (_, basePriceUnit, basePrice, startsOn, endsOn, expected) => {
    const prices = createPrices('0', { basePrice, basePriceUnit });
    const fixture = buildBillingFixture(
      { '2023-01-01': 0, '2026-01-01': 1 },
      { startsOn, endsOn, prices },
    );
    expect(summarizeBill(buildStatement(fixture)).total).toBe(expected);
  },
);

describe('case 19: a price change in mid-period', () => {
  const priceChanges = [{ from: '2025-07-01', prices: createPrices('0.36', { basePrice: '12' }) }];
  const yearReadings = { '2025-01-01': 10000, '2026-01-01': 13650 };

  test('splits use by elapsed time without a reading', () => {
    const statement = buildStatement(buildBillingFixture(yearReadings, { priceChanges }));
    expect(summarizeBill(statement)).toEqual({
      amounts: [542.88, 60, 662.55, 72],
      tax: 0,
      total: 1337.43,
    });
  });

  test('splits use at a reading on its date', () => {
    const readings = { '2025-01-01': 10000, '2025-07-01': 11900, '2026-01-01': 13650 };
    expect(
      summarizeBill(buildStatement(buildBillingFixture(readings, { priceChanges }))).total,
    ).toBe(1332);
  });
});

test('case 23: a German gas bill with a conversion, a price change and a bonus', () => {
  const base = { basePrice: '165', basePriceUnit: 'year' } as const;
  const statement = buildStatement(
    buildBillingFixture(
      { '2025-01-01': 4210, '2025-07-01': 4910, '2026-01-01': 5410 },
      {
        conversion: {
          unit: 'kWh',
          factors: [createFactor('z', '0.9533'), createFactor('Hs', '11.254')],
        },
        prices: createPrices('0.109', base),
        priceChanges: [{ from: '2025-07-01', prices: createPrices('0.129', base) }],
        bonus: '120',
        advance: '135',
        advancesPerYear: 11,
      },
      { meter: gas },
    ),
  );
  expect(summarizeBill(statement)).toEqual({
    amounts: [818.58, 691.98, 165],
    tax: 0,
    total: 1555.56,
  });
  expect(statement.projection).toMatchObject({ paid: 1485, balance: -70.56 });
  expect(statement.suggestion).toEqual({ annualCost: 1825.76, advance: 166 });
});

test('case 24: a daily standing charge, VAT and an imperial gas meter', () => {
  const factors = [
    ...['2.83', '1.02264', '39.7'].map((value) => createFactor('', value)),
    { ...createFactor('', '3.6'), isDivisor: true },
  ];
  const fixture = buildBillingFixture(
    { '2025-01-01': 4512, '2025-04-01': 4657 },
    {
      endsOn: '2025-03-31',
      conversion: { unit: 'kWh', factors },
      prices: createPrices('0.0604', { basePrice: '0.3014', basePriceUnit: 'day' }),
      taxPercent: '5',
    },
    { meter: gas, timeZone: LONDON },
  );
  expect(summarizeBill(buildStatement(fixture, { timeZone: LONDON }))).toEqual({
    amounts: [279.51, 27.13],
    tax: 15.33,
    total: 321.97,
  });
});

test('case 25: Economy 7 across a quarterly price change', () => {
  const buildPrices = (unitPrice: string, lowPrice: string, basePrice: string) =>
    createPrices(unitPrice, { lowPrice, basePrice, basePriceUnit: 'day' });
  const dayValues = { '2025-03-01': 20000, '2025-04-01': 20210, '2025-05-01': 20390 };
  const nightValues = { '2025-03-01': 30000, '2025-04-01': 30320, '2025-05-01': 30510 };
  const contract = buildContract(twoTariffMeter, {
    startsOn: '2025-03-01',
    endsOn: '2025-04-30',
    prices: buildPrices('0.2941', '0.1237', '0.5807'),
    priceChanges: [{ from: '2025-04-01', prices: buildPrices('0.3162', '0.1389', '0.5124') }],
    taxPercent: '5',
  });
  const readings = [
    ...buildReadings(twoTariffMeter, dayValues, { tariff: 'high', timeZone: LONDON }),
    ...buildReadings(twoTariffMeter, nightValues, { tariff: 'low', timeZone: LONDON }),
  ];
  const statement = buildStatement(
    { meters: [twoTariffMeter], contracts: [contract], readings },
    { timeZone: LONDON },
  );
  expect(summarizeBill(statement)).toEqual({
    amounts: [61.76, 39.58, 18, 56.92, 26.39, 15.37],
    tax: 10.9,
    total: 228.92,
  });
});

test.each([
  [0, { amounts: [16, 22.05, 26.13, 33.45, 170, 7.5], tax: 2.75, total: 277.88 }],
  [1, { amounts: [16, 17.15, 51, 7.5], tax: 0.92, total: 92.57 }],
])('case 26: tiers start afresh in monthly bill %d', (periodIndex, expected) => {
  const timeZone = 'America/Chicago';
  const prices = createPrices('0.064', {
    tiers: [
      { threshold: '250', unitPrice: '0.049' },
      { threshold: '700', unitPrice: '0.0475' },
      { threshold: '1250', unitPrice: '0.0446' },
    ],
    charges: [{ name: 'Surcharge', unitPrice: '0.085' }],
    basePrice: '7.5',
  });
  const fixture = buildBillingFixture(
    { '2025-07-01': 30000, '2025-08-01': 32000, '2025-09-01': 32600 },
    { startsOn: '2025-07-01', endsOn: null, billingMonths: 1, prices, taxPercent: '1' },
    { timeZone },
  );
  expect(summarizeBill(buildStatement(fixture, { timeZone, periodIndex }))).toEqual(expected);
});

test('a price change does not restart the tiers', () => {
  const buildPrices = (unitPrice: string, tierPrice: string) =>
    createPrices(unitPrice, { tiers: [{ threshold: '100', unitPrice: tierPrice }] });
  const fixture = buildBillingFixture(
    { '2025-01-01': 0, '2025-07-01': 80, '2026-01-01': 150 },
    {
      prices: buildPrices('1', '2'),
      priceChanges: [{ from: '2025-07-01', prices: buildPrices('3', '4') }],
    },
  );
  expect(summarizeBill(buildStatement(fixture)).amounts).toEqual([80, 60, 200]);
});

test('a conversion factor that changes keeps its old value for earlier use', () => {
  const factor = { ...createFactor('Hs', '10'), changes: [{ from: '2025-07-01', value: '11' }] };
  const fixture = buildBillingFixture(
    { '2025-01-01': 0, '2025-07-01': 700, '2026-01-01': 1200 },
    { conversion: { unit: 'kWh', factors: [factor] } },
  );
  expect(buildStatement(fixture).projection?.bill).toMatchObject({
    quantity: 12500,
    meterUse: 1200,
  });
});

test('a bonus is not credited again on the second bill', () => {
  const fixture = buildYearFixture(1400, { startsOn: '2024-01-01', bonus: '100' });
  expect(summarizeBill(buildStatement(fixture, { periodIndex: 1 })).total).toBe(540);
});
