import { findMeter, getCounterKey, type Household } from '../household';
import { listTariffs, type Meter } from '../meters/meter';
import { findCycle } from '../meters/meter-graph';
import type { Tariff } from '../readings/reading';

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

/** Lists the real counters behind `meter`, each with the sign that it enters with. */
function listCounterSigns(
  household: Household,
  meter: Meter,
  tariffs: Tariff[] = listTariffs(meter),
): { key: string; sign: number }[] {
  if (meter.mode !== 'virtual') {
    return tariffs.map((tariff) => ({ key: getCounterKey(meter.id, tariff), sign: 1 }));
  }
  if (findCycle(household, meter)) return [];
  return meter.sources.flatMap((source) => {
    const sourceMeter = findMeter(household, source.meterId);
    if (!sourceMeter) return [];
    const counters = listCounterSigns(
      household,
      sourceMeter,
      source.tariff ? [source.tariff] : undefined,
    );
    return counters.map(({ key, sign }) => ({ key, sign: sign * source.sign }));
  });
}

/**
 * Drops each meter that would add or subtract a counter a second time. Real meters take
 * precedence over virtual ones. The order of `meters` is kept.
 */
export function selectDistinctMeters(household: Household, meters: readonly Meter[]): Meter[] {
  const selectedMeters = new Set<Meter>();
  const countsByCounter = new Map<string, number>();
  const realMeters = meters.filter((meter) => meter.mode !== 'virtual');
  for (const meter of new Set([...realMeters, ...meters])) {
    const counters = listCounterSigns(household, meter);
    const isRepeat = counters.some(({ key, sign }) => (countsByCounter.get(key) ?? 0) * sign > 0);
    if (isRepeat) continue;
    selectedMeters.add(meter);
    for (const { key, sign } of counters) {
      countsByCounter.set(key, (countsByCounter.get(key) ?? 0) + sign);
    }
  }
  return meters.filter((meter) => selectedMeters.has(meter));
}
