import { sort } from 'd3-array';

import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { listDependentMeters, listRealCounters, type RealCounter } from '../meters/meter-graph';
import { dropSubMeters, isSubMeter } from '../meters/sub-meters';
import { listContracts } from './contract-queries';
import { hasPrice } from './cost-curve';

/** Lists the real counters whose use a meter includes. Subtracted sources are not included. */
export function listIncludedCounters(household: Household, meter: Meter): RealCounter[] {
  return listRealCounters(household, meter).filter(({ sign }) => sign > 0);
}

function listCounterKeys(household: Household, meter: Meter): string[] {
  return listIncludedCounters(household, meter).map(({ key }) => key);
}

/** Lists the virtual meters that express the use of `meter` in another unit. */
export function listConversions(household: Household, meter: Meter): Meter[] {
  return listDependentMeters(household, meter.id).filter(
    ({ sources, unit }) =>
      sources.length === 1 && sources[0].tariff === null && unit !== meter.unit,
  );
}

/** Returns the meter whose contracts bill the use of `meter`: itself, or its conversion to another unit. */
export function findBilledMeter(household: Household, meter: Meter): Meter {
  const candidates = [meter, ...listConversions(household, meter)];
  return candidates.find(({ id }) => listContracts(household, id).length > 0) ?? meter;
}

function hasSharedCounter(household: Household, first: Meter, second: Meter): boolean {
  const secondKeys = listCounterKeys(household, second);
  return listCounterKeys(household, first).some((key) => secondKeys.includes(key));
}

/**
 * Selects the priced meters whose costs can be added without paying for the same use twice.
 * Among meters that share a counter, one with a contract takes precedence, and then a real one.
 * Two contracts in the same unit are two bills, such as water and sewage, and both count.
 * A sub-meter counts beside its main meter only if it has a contract.
 */
export function selectCostMeters(household: Household, meters: readonly Meter[]): Meter[] {
  const hasContract = (meter: Meter): boolean => listContracts(household, meter.id).length > 0;
  const isDuplicate = (meter: Meter, other: Meter): boolean =>
    !(hasContract(meter) && meter.unit === other.unit) && hasSharedCounter(household, meter, other);

  const pricedMeters = meters.filter((meter) => hasPrice(household, meter));
  const mainMeters = dropSubMeters(household, pricedMeters);
  const candidates = sort(
    pricedMeters.filter((meter) => hasContract(meter) || mainMeters.includes(meter)),
    (meter) => !hasContract(meter),
    (meter) => meter.mode === 'virtual',
  );
  const selected: Meter[] = [];
  for (const meter of candidates) {
    if (!selected.some((other) => isDuplicate(meter, other))) selected.push(meter);
  }
  return meters.filter((meter) => selected.includes(meter));
}

/** Lists those of `meters` that have no price, and whose use no priced one of them includes. */
export function listUnpricedMeters(household: Household, meters: readonly Meter[]): Meter[] {
  const pricedMeters = meters.filter((meter) => hasPrice(household, meter));
  const pricedKeys = pricedMeters.flatMap((meter) => listCounterKeys(household, meter));
  return meters.filter(
    (meter) =>
      listCounterKeys(household, meter).some((key) => !pricedKeys.includes(key)) &&
      !isSubMeter(household, meter, pricedMeters),
  );
}
