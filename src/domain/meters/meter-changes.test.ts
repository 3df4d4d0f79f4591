import {
  buildHousehold,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
} from '../../../test/support/household-fixture';
import type { Household } from '../household';
import type { Meter } from './meter';
import { isMeterAffected } from './meter-changes';
import { createVirtualSource } from './virtual-source';

const [water, grid, solar] = ['Water', 'Grid', 'Solar'].map((name) => buildMeter(name));
const house = buildVirtualMeter('House', [
  createVirtualSource(grid.id),
  createVirtualSource(solar.id),
]);
const previous = buildHousehold({ meters: [water, grid, solar, house] });

function addReading(meter: Meter) {
  const { seriesByCounter } = buildHousehold({
    readings: buildReadings(meter, { '2025-01-01': 1 }),
  });
  return { ...previous, seriesByCounter };
}

function listAffectedNames(next: Household) {
  return next.meters
    .filter((meter) => isMeterAffected(previous, next, meter))
    .map(({ name }) => name);
}

test('a reading of a meter that is no source affects only that meter', () => {
  expect(listAffectedNames(addReading(water))).toEqual(['Water']);
});

test('a reading of a source affects the virtual meter and its other sources', () => {
  expect(listAffectedNames(addReading(solar))).toEqual(['Grid', 'Solar', 'House']);
});

test('a changed collection of records affects every meter', () => {
  expect(listAffectedNames({ ...previous, contracts: [] })).toHaveLength(4);
});
