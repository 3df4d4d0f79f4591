import { findMeter, getCounterKey, type Household } from '../household';
import type { Tariff } from '../readings/reading';
import { listTariffs, type Meter } from './meter';

type MeterGraph = Pick<Household, 'meters'>;

function listSourceMeters(graph: MeterGraph, meter: Meter): Meter[] {
  return meter.sources.flatMap((source) => findMeter(graph, source.meterId) ?? []);
}

/**
 * Returns a chain of sources that starts and ends at `meter`, or null if there is none.
 * `meter` may be an unsaved version of a meter in `graph`.
 */
export function findCycle(graph: MeterGraph, meter: Meter): Meter[] | null {
  const visitedIds = new Set<string>();
  const searchFrom = (path: Meter[]): Meter[] | null => {
    for (const source of listSourceMeters(graph, path[path.length - 1])) {
      if (source.id === meter.id) return [...path, meter];
      if (visitedIds.has(source.id)) continue;
      visitedIds.add(source.id);
      const cycle = searchFrom([...path, source]);
      if (cycle) return cycle;
    }
    return null;
  };
  return searchFrom([meter]);
}

/** Lists the virtual meters that have `meterId` as a direct source. */
export function listDependentMeters(graph: MeterGraph, meterId: string): Meter[] {
  return graph.meters.filter(
    (meter) => meter.id !== meterId && meter.sources.some((source) => source.meterId === meterId),
  );
}

/** Lists the meters with readings of their own that `meters` are, or are calculated from. */
export function listRealMeters(graph: MeterGraph, meters: readonly Meter[]): Meter[] {
  const reachedMeters = new Set(meters);
  // Iteration over a set also visits the entries that are added meanwhile.
  for (const meter of reachedMeters) {
    for (const source of listSourceMeters(graph, meter)) reachedMeters.add(source);
  }
  return [...reachedMeters].filter((meter) => meter.mode !== 'virtual');
}

export interface RealCounter {
  meter: Meter;
  tariff: Tariff;
  /** From `getCounterKey`. */
  key: string;
  /** -1 if the counter's use is subtracted. */
  sign: number;
}

/** Lists the real counters behind `tariffs` of `meter`, through any depth of virtual meters. */
export function listRealCounters(
  graph: MeterGraph,
  meter: Meter,
  tariffs: Tariff[] = listTariffs(meter),
): RealCounter[] {
  if (meter.mode !== 'virtual') {
    return tariffs.map((tariff) => ({
      meter,
      tariff,
      key: getCounterKey(meter.id, tariff),
      sign: 1,
    }));
  }
  if (findCycle(graph, meter)) return [];
  return meter.sources.flatMap(({ meterId, tariff, sign }) => {
    const source = findMeter(graph, meterId);
    if (!source) return [];
    const counters = listRealCounters(graph, source, tariff ? [tariff] : undefined);
    return counters.map((counter) => ({ ...counter, sign: counter.sign * sign }));
  });
}
