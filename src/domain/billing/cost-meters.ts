import { sort } from 'd3-array';

import { findMeter, getCounterKey, type Household } from '../household';
import { listTariffs, type Meter } from '../meters/meter';
import { findCycle, listDependentMeters } from '../meters/meter-graph';
import type { Tariff } from '../readings/reading';
import { listContracts } from './contract-queries';
import { hasPrice } from './cost-curve';

export interface RealCounter {
  meter: Meter;
  tariff: Tariff;
}

/** Lists the real counters whose use a meter includes. Subtracted sources are not included. */
export function listIncludedCounters(household: Household, meter: Meter): RealCounter[] {
  if (meter.mode !== 'virtual') return listTariffs(meter).map((tariff) => ({ meter, tariff }));
  if (findCycle(household, meter)) return [];
  return meter.sources.flatMap(({ meterId, sign, tariff }) => {
    const source = findMeter(household, meterId);
    if (!source || sign < 0) return [];
    return tariff ? [{ meter: source, tariff }] : listIncludedCounters(household, source);
  });
}

/** Returns the meter whose contracts bill the use of `meter`: itself, or its conversion to another unit. */
export function findBilledMeter(household: Household, meter: Meter): Meter {
  const conversions = listDependentMeters(household, meter.id).filter(
    ({ sources, unit }) => sources.length === 1 && unit !== meter.unit,
  );
  return [meter, ...conversions].find(({ id }) => listContracts(household, id).length > 0) ?? meter;
}

function hasSharedCounter(household: Household, first: Meter, second: Meter): boolean {
  const [firstKeys, secondKeys] = [first, second].map((meter) =>
    listIncludedCounters(household, meter).map((counter) =>
      getCounterKey(counter.meter.id, counter.tariff),
    ),
  );
  return firstKeys.some((key) => secondKeys.includes(key));
}

/**
 * Selects the priced meters whose costs can be added without paying for the same use twice.
 * Among meters that share a counter, one with a contract takes precedence, and then a real one.
 * Two contracts in the same unit are two bills, such as water and sewage, and both count.
 */
export function selectCostMeters(household: Household, meters: readonly Meter[]): Meter[] {
  const hasContract = (meter: Meter): boolean => listContracts(household, meter.id).length > 0;
  const isDuplicate = (meter: Meter, other: Meter): boolean =>
    !(hasContract(meter) && meter.unit === other.unit) && hasSharedCounter(household, meter, other);

  const candidates = sort(
    meters.filter((meter) => hasPrice(household, meter)),
    (meter) => !hasContract(meter),
    (meter) => meter.mode === 'virtual',
  );
  const selected: Meter[] = [];
  for (const meter of candidates) {
    if (!selected.some((other) => isDuplicate(meter, other))) selected.push(meter);
  }
  return meters.filter((meter) => selected.includes(meter));
}
