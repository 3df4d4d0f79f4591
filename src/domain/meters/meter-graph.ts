import { findMeter, type Household } from '../household';
import type { Meter } from './meter';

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
