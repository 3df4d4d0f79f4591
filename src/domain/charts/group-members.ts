import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { listRealCounters } from '../meters/meter-graph';
import { dropSubMeters } from '../meters/sub-meters';

const ENERGY_UNITS = ['wh', 'kwh', 'mwh', 'mj', 'gj'];

/**
 * Meters with the same key can be added. Energy adds across kinds; a volume does not, because a
 * cubic meter of water is not one of gas.
 */
export function getQuantityKey({ unit, kind }: Meter): string {
  // NFKC turns "m³" into "m3".
  const normalizedUnit = unit.normalize('NFKC').trim().toLowerCase();
  return ENERGY_UNITS.includes(normalizedUnit) ? normalizedUnit : `${normalizedUnit} ${kind}`;
}

/**
 * Drops sub-meters, and each meter that would add or subtract a counter a second time. Real meters
 * take precedence over virtual ones. The order of `meters` is kept.
 */
export function selectDistinctMeters(household: Household, meters: readonly Meter[]): Meter[] {
  const selectedMeters = new Set<Meter>();
  const countsByCounter = new Map<string, number>();
  const candidates = dropSubMeters(household, meters);
  const realMeters = candidates.filter((meter) => meter.mode !== 'virtual');
  for (const meter of new Set([...realMeters, ...candidates])) {
    const counters = listRealCounters(household, meter);
    const isRepeat = counters.some(({ key, sign }) => (countsByCounter.get(key) ?? 0) * sign > 0);
    if (isRepeat) continue;
    selectedMeters.add(meter);
    for (const { key, sign } of counters) {
      countsByCounter.set(key, (countsByCounter.get(key) ?? 0) + sign);
    }
  }
  return meters.filter((meter) => selectedMeters.has(meter));
}
