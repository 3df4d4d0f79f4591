import { randomUUID } from 'node:crypto';

import { buildContract } from '../../../test/support/billing-fixture';
import {
  buildHousehold,
  buildMeter,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { SOLAR_YEAR } from '../../../test/support/solar-fixture';
import { applySolarPreset, listCandidateMeters, type SourceRole } from './solar-preset';
import { listSolarSystems } from './solar-system';

function applyPreset(
  fixture: HouseholdFixture,
  meterIds: Partial<Record<SourceRole, string>> = {},
) {
  const createChoice = (role: SourceRole) => ({
    meterId: meterIds[role] ?? null,
    pricePerUnit: null,
  });
  return applySolarPreset(buildHousehold(fixture), {
    choices: {
      import: createChoice('import'),
      export: createChoice('export'),
      generation: createChoice('generation'),
    },
    getName: (role) => role,
    createId: randomUUID,
    now: 0,
  });
}

test('the five meters of the preset form one system', () => {
  const { meters } = applyPreset({});
  expect(listSolarSystems(buildHousehold({ meters: Object.values(meters) }))).toEqual([
    {
      houseUse: meters.houseUse,
      ownUse: meters.ownUse,
      importMeters: [meters.import],
      exportMeters: [meters.export],
      generationMeters: [meters.generation],
    },
  ]);
});

test('an existing meter keeps its settings', () => {
  const power = buildMeter('Power', { pricePerUnit: '0.3', hasTariffs: true });
  expect(applyPreset({ meters: [power] }, { import: 'Power' }).meters.import).toMatchObject(power);
});

test('new meters join the group of the import meter', () => {
  const power = buildMeter('Power', { groupId: 'home' });
  const { meters } = applyPreset({ meters: [power] }, { import: 'Power' });
  expect(Object.values(meters).map(({ groupId }) => groupId)).toEqual(Array(5).fill('home'));
});

test('the contract of an existing export meter becomes a feed-in contract', () => {
  const meter = buildMeter('Sold');
  const contract = buildContract(meter);
  const { contracts } = applyPreset({ meters: [meter], contracts: [contract] }, { export: 'Sold' });
  expect(contracts).toEqual([{ ...contract, isFeedIn: true }]);
});

test('the candidates are the electricity meters outside any system', () => {
  const wallbox = buildMeter('Wallbox');
  const meters = [...SOLAR_YEAR.meters, buildMeter('Heat', { kind: 'heat' }), wallbox];
  expect(listCandidateMeters(buildHousehold({ meters }), 'import')).toEqual([wallbox]);
});
