import { pairs } from 'd3-array';

import type { DatedWeight } from '../curve/curve-term';
import type { Curve } from '../curve/curve';
import { CurveBuilder } from '../curve/curve-builder';
import { DependencyCache } from '../dependency-cache';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import type { TimeRange } from '../time/time-range';
import { sortFillUps, type FillUp } from './fill-up';
import { calculateFuelEconomy, type FuelEconomy } from './fuel-economy';
import { listFuelIntervals, type FuelInterval } from './fuel-intervals';

export interface VehicleLog {
  /** Oldest first. */
  fillUps: readonly FillUp[];
  intervals: readonly FuelInterval[];
  /** By the id of the fill-up that ends the interval. */
  intervalByFillUpId: ReadonlyMap<string, FuelInterval>;
  curve: Curve;
  /** The cost of one used unit over time, with NaN where it is unknown. */
  prices: readonly DatedWeight[];
}

interface Segment extends TimeRange {
  useMicros: number;
  /** NaN if unknown. */
  cost: number;
}

/** Divides the interval's fuel among its fill-ups by the distance between them. */
function splitInterval({ fillUps, amountMicros, cost, distanceMicros }: FuelInterval): Segment[] {
  const points = distanceMicros === null ? [fillUps[0], fillUps[fillUps.length - 1]] : fillUps;
  return pairs(points, (previous, next) => {
    const share =
      distanceMicros === null
        ? 1
        : (next.odometerMicros - previous.odometerMicros) / distanceMicros;
    return {
      start: previous.purchasedAt,
      end: next.purchasedAt,
      useMicros: amountMicros * share,
      cost: (cost ?? NaN) * share,
    };
  });
}

/** A curve has one point for each instant, so use within one minute joins an adjacent segment. */
function mergeInstantSegments(segments: readonly Segment[]): Segment[] {
  const hasDuration = ({ start, end }: Segment): boolean => start < end;
  const merged: Segment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous?.end === segment.start && !(hasDuration(previous) && hasDuration(segment))) {
      previous.end = segment.end;
      previous.useMicros += segment.useMicros;
      previous.cost += segment.cost;
    } else {
      merged.push({ ...segment });
    }
  }
  return merged.filter(hasDuration);
}

export function buildVehicleLog(meter: Meter, unsortedFillUps: readonly FillUp[]): VehicleLog {
  const fillUps = sortFillUps(unsortedFillUps);
  const intervals = listFuelIntervals(fillUps, meter.pricePerUnit);
  const builder = new CurveBuilder();
  const prices = [{ from: -Infinity, weight: NaN }];
  for (const segment of mergeInstantSegments(intervals.flatMap(splitInterval))) {
    const { start, end, useMicros, cost } = segment;
    builder.addSegment(start, end, useMicros);
    prices.push({ from: start, weight: useMicros === 0 ? 0 : cost / toUnits(useMicros) });
  }
  const intervalByFillUpId = new Map(
    intervals.map((interval) => [interval.fillUps[interval.fillUps.length - 1].id, interval]),
  );
  return { fillUps, intervals, intervalByFillUpId, curve: builder.toCurve(), prices };
}

const logCache = new DependencyCache<VehicleLog>();

export function getVehicleLog(household: Household, meter: Meter): VehicleLog {
  return logCache.getOrCompute(meter, 'log', [household.fillUps], () =>
    buildVehicleLog(
      meter,
      household.fillUps.filter(({ meterId }) => meterId === meter.id),
    ),
  );
}

/** Returns the economy of the interval that the fill-up ends, if it has one. */
export function findFillUpEconomy(log: VehicleLog, fillUpId: string): FuelEconomy | null {
  const interval = log.intervalByFillUpId.get(fillUpId);
  return interval ? calculateFuelEconomy([interval]) : null;
}
