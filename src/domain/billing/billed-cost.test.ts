import { buildContract } from '../../../test/support/billing-fixture';
import { buildChartContext, listChartValues } from '../../../test/support/chart-fixture';
import {
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  describeMonths,
} from '../../../test/support/household-fixture';
import { ALL_TIME } from '../export/export-scope';
import { createFactor, createVirtualSource } from '../meters/virtual-source';
import { findBilledMeterOn, getBilledCostCurve, measureTotalCost } from './billed-cost';
import { createPrices, type Contract } from './contract';

const gas = buildMeter('Gas', { kind: 'gas', groupId: 'home', pricePerUnit: '5' });
const energy = buildVirtualMeter(
  'Energy',
  [createVirtualSource(gas.id, { factors: [createFactor('', '10')] })],
  { groupId: 'home' },
);

/** One m³ a day, which costs 1 under the gas contract and 2 under the energy contract. */
function buildFixture(gasDates: Partial<Contract>, energyDates: Partial<Contract>) {
  return {
    groups: [{ id: 'home', name: 'Home', sortIndex: 0 }],
    meters: [gas, energy],
    readings: buildReadings(gas, { '2025-01-01': 0, '2025-02-01': 31, '2025-03-01': 59 }),
    contracts: [
      buildContract(gas, { prices: createPrices('1'), ...gasDates }),
      buildContract(energy, { prices: createPrices('0.2'), ...energyDates }),
    ],
  };
}

const SUCCESSIVE_CONTRACTS = buildFixture({ endsOn: '2025-01-31' }, { startsOn: '2025-02-01' });

test.each([
  ['group', 'home/kwh'],
  ['meter', gas.id],
])("a %s's costs continue with the newer contract of a conversion", (_, subjectKey) => {
  const context = buildChartContext(SUCCESSIVE_CONTRACTS, { subjectKey });
  expect(listChartValues(context, 'costsPerMonth')).toEqual([31, 56]);
});

test.each([
  ['an older contract of the conversion counts', { startsOn: '2025-02-01' }, {}, ['62', '28']],
  ['overlapping contracts count once', { endsOn: '2025-02-10' }, {}, ['31', '46']],
  [
    "the meter's price applies between the contracts",
    { endsOn: '2025-01-30' },
    { startsOn: '2025-02-01' },
    ['35', '56'],
  ],
])('%s', (_, gasDates, energyDates, expectedCosts) => {
  const household = buildHousehold(buildFixture(gasDates, energyDates));
  const curve = getBilledCostCurve(household, gas, household.meters);
  expect(describeMonths(curve, '2025-01', '2025-02')).toEqual(expectedCosts);
});

test.each([
  ['2025-01-31', gas],
  ['2025-02-01', energy],
])('on %s, the billed meter is the one with a contract in force', (date, expectedMeter) => {
  expect(findBilledMeterOn(buildHousehold(SUCCESSIVE_CONTRACTS), gas, date)).toBe(expectedMeter);
});

test('a total adds successive contracts', () => {
  expect(measureTotalCost(buildHousehold(SUCCESSIVE_CONTRACTS), [gas, energy], ALL_TIME)).toEqual({
    total: 87,
    omittedMeters: [],
    alternatingMeters: [gas, energy],
  });
});

test("a total omits a conversion whose contract runs beside the meter's", () => {
  expect(measureTotalCost(buildHousehold(buildFixture({}, {})), [gas, energy], ALL_TIME)).toEqual({
    total: 59,
    omittedMeters: [energy],
    alternatingMeters: [],
  });
});
