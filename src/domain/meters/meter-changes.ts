import { getSeries, type Household } from '../household';
import { TARIFFS } from '../readings/reading';
import { COLLECTION_NAMES } from '../records';
import type { Meter } from './meter';
import { listDependentMeters } from './meter-graph';

/** The figures of virtual meters and their sources can depend on each other, as in a solar system. */
function isLinked(household: Household, meter: Meter): boolean {
  return meter.mode === 'virtual' || listDependentMeters(household, meter.id).length > 0;
}

/** False only if the snapshots differ in nothing but the readings of meters unrelated to `meter`. */
export function isMeterAffected(previous: Household, next: Household, meter: Meter): boolean {
  if (COLLECTION_NAMES.some((name) => previous[name] !== next[name])) return true;
  const changedMeters = next.meters.filter(({ id }) =>
    TARIFFS.some((tariff) => getSeries(previous, id, tariff) !== getSeries(next, id, tariff)),
  );
  return changedMeters.some(
    (changed) => changed.id === meter.id || (isLinked(next, changed) && isLinked(next, meter)),
  );
}
