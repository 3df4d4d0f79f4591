import { buildContract } from '../../../test/support/billing-fixture';
import {
  buildChartContext,
  computeChartData,
  describeSeries,
} from '../../../test/support/chart-fixture';
import {
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
} from '../../../test/support/household-fixture';
import type { Meter } from '../meters/meter';
import { createFactor, createVirtualSource } from '../meters/virtual-source';
import { listChartSubjects } from './chart-subject';

const power = buildMeter('Power', { pricePerUnit: '0.3' });
const gas = buildMeter('Gas', { kind: 'gas' });
const cold = buildMeter('Cold', { kind: 'water', pricePerUnit: '2' });
const hot = buildMeter('Hot', { kind: 'water', unit: 'm3' });
const gasEnergy = buildVirtualMeter(
  'Gas energy',
  [createVirtualSource('Gas', { factors: [createFactor('Calorific value', '10')] })],
  { kind: 'gas', unit: 'kWh', pricePerUnit: '0.1' },
);

/** Every real meter uses 100 units in January. */
function buildGroupFixture(meters: Meter[]) {
  return {
    groups: [{ id: 'house', name: 'House', sortIndex: 0 }],
    meters: meters.map((meter, sortIndex) => ({ ...meter, groupId: 'house', sortIndex })),
    readings: meters
      .filter((meter) => meter.mode !== 'virtual')
      .flatMap((meter) => buildReadings(meter, { '2025-01-01': 0, '2025-02-01': 100 })),
  };
}

function listGroupStacks(meters: Meter[]) {
  return listChartSubjects(buildHousehold(buildGroupFixture(meters)))
    .filter((subject) => subject.groupMeters)
    .map((subject) => subject.meters.map((meter) => meter.name));
}

test('a group adds like quantities only, so water is not added to gas', () => {
  expect(listGroupStacks([power, gas, gasEnergy, cold, hot])).toEqual([
    ['Power', 'Gas energy'],
    ['Gas'],
    ['Cold', 'Hot'],
  ]);
});

test('a group does not count a meter again through a virtual one', () => {
  const total = buildVirtualMeter(
    'Total',
    [createVirtualSource('Cold'), createVirtualSource('Hot')],
    { kind: 'water' },
  );
  expect(listGroupStacks([total, cold, hot])).toEqual([['Cold', 'Hot']]);
});

test('a sub-meter stacks on a virtual meter that subtracts it', () => {
  const remainder = buildVirtualMeter(
    'Remainder',
    [createVirtualSource('Cold'), createVirtualSource('Hot', { sign: -1 })],
    { kind: 'water' },
  );
  expect(listGroupStacks([{ ...cold, archived: true }, remainder, hot])).toEqual([
    ['Remainder', 'Hot'],
  ]);
});

test("a group's costs add across units", () => {
  const context = buildChartContext(buildGroupFixture([power, gas, gasEnergy, cold]), {
    subjectKey: 'house/kwh',
  });
  expect(computeChartData(context, 'costsPerMonth').series.flatMap(describeSeries)).toEqual([
    30, 100, 200,
  ]);
});

test('a month that one of the meters lacks is partial', () => {
  const fixture = buildGroupFixture([power, buildMeter('Garage')]);
  fixture.readings.push(...buildReadings(power, { '2025-03-01': 180 }));
  const context = buildChartContext(fixture, { subjectKey: 'house/kwh' });
  expect(computeChartData(context, 'consumptionPerMonth').series.map(describeSeries)).toEqual([
    [100, '80 partial'],
    [100, null],
  ]);
});

describe('a group with a main meter, its sub-meter and their difference', () => {
  const garden = buildMeter('Garden', { kind: 'water', pricePerUnit: '2' });
  const indoors = buildVirtualMeter(
    'Indoors',
    [createVirtualSource('Cold'), createVirtualSource('Garden', { sign: -1 })],
    { kind: 'water' },
  );
  const context = buildChartContext(buildGroupFixture([cold, garden, indoors]), {
    subjectKey: 'house/m3 water',
  });

  test('uses as much as the main meter, and names the sub-meter', () => {
    expect(computeChartData(context, 'consumptionPerMonth')).toMatchObject({
      finding: { total: 100 },
      omission: { reason: 'subMeter', names: ['Garden'] },
    });
  });

  test('costs as much as the main meter', () => {
    expect(computeChartData(context, 'costsPerMonth').finding).toMatchObject({ total: 200 });
  });
});

test("a group's costs name the meters that have no price, directly or through a conversion", () => {
  const context = buildChartContext(buildGroupFixture([power, gas, gasEnergy, hot]), {
    subjectKey: 'house/kwh',
  });
  expect(computeChartData(context, 'costsPerMonth').omission).toEqual({
    reason: 'noPrice',
    names: ['Hot'],
  });
});

describe('a gas meter whose conversion has the contract', () => {
  const context = buildChartContext({
    ...buildGroupFixture([gas, gasEnergy]),
    contracts: [buildContract(gasEnergy)],
  });

  test('shows the costs of that contract', () => {
    expect(computeChartData(context, 'costsPerMonth').series.flatMap(describeSeries)).toEqual([
      100 * 10 * 0.3 + 10,
    ]);
  });

  test('shows the billing period of that contract', () => {
    expect(computeChartData(context, 'billingPeriod').finding.type).toBe('balance');
  });
});
