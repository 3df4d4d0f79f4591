import { sum } from 'd3-array';

import {
  buildChartContext,
  computeChartData,
  describeSeries,
  listChartValues,
} from '../../../test/support/chart-fixture';
import { buildMeter, buildReadings, parseLocal } from '../../../test/support/household-fixture';
import { createContract, createPrices, type Contract } from '../billing/contract';
import { findCurrentBilling } from '../billing/household-balance';
import { computeChart } from './chart-catalog';
import { QUALITY, sumSeries } from './chart-data';

const meter = buildMeter('Power', { kind: 'other', unit: 'kWh' });

function buildContract(fields: Partial<Contract> = {}) {
  return createContract({
    id: 'contract',
    meterId: meter.id,
    startsOn: '2025-01-01',
    prices: createPrices('0.30', { basePrice: '10' }),
    advance: '90',
    dueDay: 15,
    ...fields,
  });
}

describe('a finished year with a price change', () => {
  const context = buildChartContext({
    meters: [meter],
    readings: buildReadings(meter, {
      '2025-01-01': 10_000,
      '2025-07-01': 11_900,
      '2026-01-01': 13_650,
    }),
    contracts: [
      buildContract({
        priceChanges: [{ from: '2025-07-01', prices: createPrices('0.36', { basePrice: '12' }) }],
      }),
    ],
  });
  const { bill } = findCurrentBilling(context.household, meter, '2025-12-31')!.statement
    .projection!;

  test.each([
    'costsPerDay',
    'costsPerWeek',
    'costsPerMonth',
    'costsPerQuarter',
    'costsPerYear',
  ] as const)('%s adds up to the bill', (chartId) => {
    expect(sum(sumSeries(computeChartData(context, chartId).series))).toBeCloseTo(bill.total, 2);
  });

  test.each(['continuousCosts', 'billingPeriod'] as const)('%s ends at the bill', (chartId) => {
    expect(computeChartData(context, chartId).series[0].values.at(-1)).toBeCloseTo(bill.total, 2);
  });
});

test('a month costs its use and its base price', () => {
  const readings = buildReadings(meter, { '2025-01-01': 0, '2025-02-01': 300, '2025-03-01': 500 });
  const context = buildChartContext({ meters: [meter], readings, contracts: [buildContract()] });
  expect(listChartValues(context, 'costsPerMonth')).toEqual([100, 70]);
});

test('a month before the contract has no cost instead of zero', () => {
  const readings = buildReadings(meter, { '2024-12-01': 0, '2025-01-01': 300, '2025-02-01': 500 });
  const context = buildChartContext({ meters: [meter], readings, contracts: [buildContract()] });
  expect(listChartValues(context, 'costsPerMonth')).toEqual([null, 70]);
});

test('a cost chart of a meter without a price needs one', () => {
  const readings = buildReadings(meter, { '2025-01-01': 0, '2025-02-01': 300 });
  expect(computeChart(buildChartContext({ meters: [meter], readings }), 'costsPerMonth')).toBe(
    'price',
  );
});

test('the costs of two tariffs stack on the base price', () => {
  const context = buildChartContext({
    meters: [{ ...meter, hasTariffs: true }],
    readings: [
      ...buildReadings(meter, { '2025-01-01': 0, '2025-02-01': 400 }, { tariff: 'high' }),
      ...buildReadings(meter, { '2025-01-01': 0, '2025-02-01': 650 }, { tariff: 'low' }),
    ],
    contracts: [
      buildContract({ prices: createPrices('0.289', { lowPrice: '0.215', basePrice: '10' }) }),
    ],
  });
  const { series } = computeChartData(context, 'costsPerMonth');
  expect(series.map((layer) => [layer.role, ...describeSeries(layer)])).toEqual([
    ['basePrice', 10],
    ['high', 115.6],
    ['low', 139.75],
  ]);
});

test('the savings potential rates complete months against the best earlier year', () => {
  const readings = buildReadings(meter, {
    '2024-01-01': 22_000,
    '2024-02-01': 23_800,
    '2024-03-01': 25_550,
    '2024-04-01': 26_900,
    '2025-01-01': 34_000,
    '2025-02-01': 36_100,
    '2025-03-01': 37_600,
    '2025-03-11': 38_100,
  });
  const context = buildChartContext(
    { meters: [{ ...meter, pricePerUnit: '0.12' }], readings },
    { interval: { type: 'quarter', anchor: null } },
  );
  expect(listChartValues(context, 'savingsPotential')).toEqual([36, 0, null]);
});

describe('the current billing period', () => {
  const fixture = {
    meters: [meter],
    readings: buildReadings(meter, { '2025-01-01': 7000, '2025-03-01': 7472 }),
    contracts: [buildContract()],
  };
  const context = buildChartContext(fixture);

  function getLastValue(role: string) {
    const { series } = computeChartData(context, 'billingPeriod');
    return series.find((line) => line.role === role)!.values.findLast(Number.isFinite);
  }

  test('sets the cost so far and its forecast against the advances', () => {
    expect(['cost', 'forecast', 'advances'].map(getLastValue)).toEqual([161.6, 996, 1080]);
  });

  test('opens with the expected balance', () => {
    expect(computeChartData(context, 'billingPeriod').finding).toEqual({
      type: 'balance',
      balance: 84,
      stage: 'forecast',
    });
  });

  test("ends in the statement's range", () => {
    const { lowBalance, highBalance } = findCurrentBilling(context.household, meter, '2025-03-20')!
      .statement.projection!;
    expect(getLastValue('forecastLow')).toBeCloseTo(1080 - highBalance, 2);
    expect(getLastValue('forecastHigh')).toBeCloseTo(1080 - lowBalance, 2);
  });

  test('marks the time before the first reading as estimated', () => {
    const readings = buildReadings(meter, { '2025-07-01': 5000, '2025-09-01': 5496 });
    const lateContext = buildChartContext(
      { ...fixture, readings },
      { now: parseLocal('2025-09-02') },
    );
    const [cost] = computeChartData(lateContext, 'billingPeriod').series;
    expect(cost.qualities.filter((quality) => quality === QUALITY.estimated)).toHaveLength(181);
  });

  test('needs a contract', () => {
    expect(computeChart(buildChartContext({ ...fixture, contracts: [] }), 'billingPeriod')).toBe(
      'contract',
    );
  });
});
