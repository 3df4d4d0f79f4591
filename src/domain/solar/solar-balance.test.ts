import fc from 'fast-check';

import {
  BERLIN,
  buildHousehold,
  parseLocal,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { buildSolarFixture, SOLAR_METERS, SOLAR_YEAR } from '../../../test/support/solar-fixture';
import { ALL_TIME } from '../export/export-scope';
import { createFactor, createVirtualSource, type VirtualSource } from '../meters/virtual-source';
import { getPeriod } from '../time/periods';
import { measureSolarBalance } from './solar-balance';
import { listSolarSystems } from './solar-system';

function measureBalance(fixture: HouseholdFixture, month?: string) {
  const household = buildHousehold(fixture);
  const range = month ? getPeriod(parseLocal(`${month}-01`), 'month', BERLIN) : ALL_TIME;
  return measureSolarBalance(household, listSolarSystems(household)[0], range);
}

describe('case 14: meters with unequal spans', () => {
  const fixture = buildSolarFixture({
    generation: { '2025-04-01': 10000, '2025-07-01': 12730 },
    export: { '2025-04-11': 6000, '2025-07-10': 7800 },
    import: { '2025-05-01': 3000, '2025-06-21': 3204 },
  });

  test('May has an own use of 310 and a house use of 434', () => {
    expect(measureBalance(fixture, '2025-05')).toMatchObject({
      ownUse: expect.closeTo(310),
      houseUse: expect.closeTo(434),
    });
  });

  test('all figures cover only the 51 days that the meters share', () => {
    expect(measureBalance(fixture)).toMatchObject({
      range: { start: parseLocal('2025-05-01'), end: parseLocal('2025-06-21') },
      generation: expect.closeTo(1530),
      export: expect.closeTo(1020),
      houseUse: expect.closeTo(714),
      selfSufficiency: expect.closeTo(10 / 14, 6),
    });
  });

  test('April has no balance', () => {
    expect(measureBalance(fixture, '2025-04')).toBeNull();
  });
});

test('case 27: own use is 30.5% of generation and 54.3% of house use', () => {
  expect(measureBalance(SOLAR_YEAR)).toMatchObject({
    ownUse: 2500,
    houseUse: 4600,
    ownUseShare: expect.closeTo(0.305, 3),
    selfSufficiency: expect.closeTo(0.543, 3),
  });
});

test('case 27: the net cost is the import cost minus the feed-in income', () => {
  expect(measureBalance(SOLAR_YEAR)).toMatchObject({
    importCost: 858,
    feedInIncome: 452.58,
    netCost: 405.42,
  });
});

test('the price of an export meter without a contract is income', () => {
  const meters = Object.values({
    ...SOLAR_METERS,
    export: { ...SOLAR_METERS.export, pricePerUnit: '0.0794' },
  });
  expect(measureBalance({ ...SOLAR_YEAR, meters, contracts: [] })?.feedInIncome).toBe(452.58);
});

test('a price for only a part of the time gives no net cost', () => {
  const [supply, feedIn] = SOLAR_YEAR.contracts;
  const contracts = [supply, { ...feedIn, startsOn: '2025-07-01' }];
  expect(measureBalance({ ...SOLAR_YEAR, contracts })).toMatchObject({
    importCost: 858,
    feedInIncome: null,
    netCost: null,
  });
});

test('a gap in one meter is left out of every figure', () => {
  const fixture = buildSolarFixture({
    generation: { '2025-04-01': 0, '2025-05-01': 900, '2025-06-01': 0, '2025-07-01': 900 },
    export: { '2025-04-01': 0, '2025-07-01': 1820 },
    import: { '2025-04-01': 0, '2025-07-01': 91 },
  });
  expect(measureBalance(fixture)).toMatchObject({
    generation: expect.closeTo(1800),
    export: expect.closeTo(1200),
    import: expect.closeTo(60),
  });
});

describe('an edited source of own use', () => {
  function replaceExportSource(fixture: HouseholdFixture, fields: Partial<VirtualSource>) {
    const { ownUse } = SOLAR_METERS;
    const sources = [ownUse.sources[0], createVirtualSource('Export', { sign: -1, ...fields })];
    return {
      ...fixture,
      meters: Object.values({ ...SOLAR_METERS, ownUse: { ...ownUse, sources } }),
    };
  }

  test('counts with its factor', () => {
    const fixture = replaceExportSource(SOLAR_YEAR, { factors: [createFactor('', '0.5')] });
    expect(measureBalance(fixture)).toMatchObject({ generation: 8200, export: 2850, ownUse: 5350 });
  });

  test('counts as zero before its installation', () => {
    const readings = buildSolarFixture({
      generation: { '2025-04-01': 0, '2025-07-01': 900 },
      export: { '2025-06-01': 0, '2025-07-01': 200 },
      import: { '2025-04-01': 0, '2025-07-01': 91 },
    });
    const fixture = replaceExportSource(readings, { installedOn: '2025-06-01' });
    expect(measureBalance(fixture)).toMatchObject({ generation: 900, export: 200, houseUse: 791 });
  });
});

test('self-sufficiency is defined only if export does not exceed generation', () => {
  const amount = fc.integer({ min: 1, max: 20_000 });
  const buildYear = (total: number) => ({ '2025-01-01': 0, '2026-01-01': total });
  const property = fc.property(amount, amount, amount, (generated, exported, imported) => {
    const fixture = buildSolarFixture({
      generation: buildYear(generated),
      export: buildYear(exported),
      import: buildYear(imported),
    });
    const ownUse = generated - exported;
    expect(measureBalance(fixture)?.selfSufficiency).toEqual(
      ownUse < 0 ? null : expect.closeTo(ownUse / (ownUse + imported), 9),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
