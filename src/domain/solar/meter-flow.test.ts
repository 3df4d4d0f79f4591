import { buildContract } from '../../../test/support/billing-fixture';
import { buildChartContext, computeChartData } from '../../../test/support/chart-fixture';
import {
  buildHousehold,
  buildVirtualMeter,
  parseLocal,
} from '../../../test/support/household-fixture';
import { buildSolarFixture, SOLAR_METERS, SOLAR_YEAR } from '../../../test/support/solar-fixture';
import { getSeasonKind } from '../billing/projected-cost';
import { listMonthlySavings } from '../billing/savings';
import { createVirtualSource } from '../meters/virtual-source';
import { getMeterFlow } from './meter-flow';

const GENERATED_ROLES = ['generation', 'export', 'ownUse'] as const;

test.each([
  ['Panels', 1, 'Panels', 'generation'],
  ['Panels', -1, 'Export', 'ownUse'],
  ['Own', 1, 'Export', 'generation'],
  ['Own', 1, 'Import', 'consumption'],
  ['Import', -1, 'Export', 'consumption'],
  ['Panels', 1, 'Result', 'consumption'],
] as const)('%s plus %d × %s has the flow %s', (firstId, sign, secondId, expected) => {
  const meter = buildVirtualMeter('Result', [
    createVirtualSource(firstId),
    createVirtualSource(secondId, { sign }),
  ]);
  const household = buildHousehold({ meters: [...SOLAR_YEAR.meters, meter] });
  expect(getMeterFlow(household, meter)).toBe(expected);
});

test('a meter with a feed-in contract and no stored flow counts export', () => {
  const meter = SOLAR_METERS.import;
  const contracts = [buildContract(meter, { isFeedIn: true })];
  expect(getMeterFlow({ meters: [meter], contracts }, meter)).toBe('export');
});

test.each(GENERATED_ROLES)('%s is forecast with the solar shape', (role) => {
  const meter = SOLAR_METERS[role];
  const household = buildHousehold({ meters: SOLAR_YEAR.meters });
  expect(getSeasonKind({ household, meter, contract: buildContract(meter) })).toBe('solar');
});

test.each(GENERATED_ROLES)('more %s than last year is no savings potential', (role) => {
  const fixture = buildSolarFixture({
    generation: { '2024-01-01': 0, '2025-01-01': 4000, '2026-01-01': 12000 },
    export: { '2024-01-01': 0, '2025-01-01': 2000, '2026-01-01': 6000 },
    import: {},
  });
  const year = { start: parseLocal('2025-01-01'), end: parseLocal('2026-01-01') };
  expect(listMonthlySavings(buildHousehold(fixture), SOLAR_METERS[role], year)).toEqual([]);
});

describe('a group with a solar system', () => {
  const context = buildChartContext(
    {
      ...SOLAR_YEAR,
      groups: [{ id: 'home', name: 'Home', sortIndex: 0 }],
      meters: SOLAR_YEAR.meters.map((meter) => ({ ...meter, groupId: 'home' })),
    },
    { subjectKey: 'home/kwh' },
  );

  test('consumes the house use', () => {
    expect(computeChartData(context, 'consumptionPerYear').finding).toMatchObject({ total: 4600 });
  });

  test('costs the net cost', () => {
    expect(computeChartData(context, 'costsPerYear').finding).toMatchObject({
      total: expect.closeTo(405.42),
    });
  });
});

test.each(['costsPerYear', 'billingPeriod'] as const)(
  '%s draws feed-in as positive income',
  (chartId) => {
    const context = buildChartContext(SOLAR_YEAR, { subjectKey: 'Export' });
    const [{ role, values }] = computeChartData(context, chartId).series;
    expect([role, values.at(-1)]).toEqual(['income', expect.closeTo(452.58)]);
  },
);
