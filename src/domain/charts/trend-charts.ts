import { maxIndex } from 'd3-array';

import { DAY_MS, HOUR_MS, type TimeRange } from '../time/time-range';
import { getUtcOffsetMs, toWallClock } from '../time/time-zone';
import { getChartRange, getPeriodAxis, type ChartContext } from './chart-context';
import {
  CYCLE_LENGTHS,
  QUALITY,
  sumSeries,
  type ChartData,
  type CycleAxis,
  type PeriodAxis,
} from './chart-data';
import { measureConsumption } from './period-stack';
import { listLongGaps, markEstimatedPeriods } from './reading-gaps';

type Cycle = CycleAxis['type'];

const MAX_WEEKDAY_GAP_MS = 36 * HOUR_MS;
const HOURS_OF_TWO_DAYS = Uint8Array.from({ length: 48 }, (_, index) => index % 24);
const UNIT_BY_CYCLE = { hourOfDay: 'hour', weekday: 'day', monthOfYear: 'month' } as const;

/** Lists the gaps between readings that are too long to tell anything about `cycle`. */
export function listExcludedGaps(context: ChartContext, cycle: Cycle): TimeRange[] {
  const { timeZone } = context;
  switch (cycle) {
    case 'hourOfDay':
      // Wall-clock time keeps the 23-hour day of a meter that is read every midnight out.
      return listLongGaps(
        context,
        ({ start, end }) => toWallClock(end, timeZone) - toWallClock(start, timeZone) >= DAY_MS,
      );
    case 'weekday':
      return listLongGaps(context, ({ start, end }) => end - start > MAX_WEEKDAY_GAP_MS);
    case 'monthOfYear':
      return [];
  }
}

/** Looks the UTC offset up once a day, and for each hour only around a clock change. */
function listHoursOfDay(edges: Float64Array, timeZone: string): Uint8Array {
  const hours = new Uint8Array(edges.length - 1);
  const getHour = (index: number): number =>
    Math.floor(toWallClock(edges[index], timeZone) / HOUR_MS) % 24;
  for (let startIndex = 0; startIndex < hours.length; startIndex += 24) {
    const endIndex = Math.min(startIndex + 24, hours.length);
    const hasClockChange =
      getUtcOffsetMs(edges[startIndex], timeZone) !== getUtcOffsetMs(edges[endIndex], timeZone);
    if (hasClockChange) {
      for (let index = startIndex; index < endIndex; index++) hours[index] = getHour(index);
    } else {
      const startHour = getHour(startIndex);
      hours.set(
        HOURS_OF_TWO_DAYS.subarray(startHour, startHour + endIndex - startIndex),
        startIndex,
      );
    }
  }
  return hours;
}

function listCyclePositions({ edges }: PeriodAxis, cycle: Cycle, timeZone: string): Uint8Array {
  if (cycle === 'hourOfDay') return listHoursOfDay(edges, timeZone);
  return Uint8Array.from(edges.subarray(0, -1), (start) => {
    const date = new Date(toWallClock(start, timeZone));
    return cycle === 'weekday' ? (date.getUTCDay() + 6) % 7 : date.getUTCMonth();
  });
}

/** An average needs several cycles, so a calendar interval extends backwards where it holds one. */
export function getTrendRange(context: ChartContext, cycle: Cycle): TimeRange {
  const { range, dataRange, interval } = context;
  if (cycle === 'weekday') return getChartRange(context, 'week');
  if (cycle === 'hourOfDay' || interval.type === 'custom') return range;
  return { start: dataRange.start, end: Math.min(range.end, dataRange.end) };
}

/** Averages the complete periods at each position of `cycle`. Null if there are none. */
export function computeTrendChart(context: ChartContext, cycle: Cycle): ChartData | null {
  const range = getTrendRange(context, cycle);
  const axis = getPeriodAxis(context, UNIT_BY_CYCLE[cycle], range);
  const stack = measureConsumption(context, axis);
  const positions = listCyclePositions(axis, cycle, context.timeZone);
  const periodCount = positions.length;
  const exclusions = new Uint8Array(periodCount);
  markEstimatedPeriods(exclusions, axis.edges, listExcludedGaps(context, cycle), 0);

  const { measured, estimated, partial } = QUALITY;
  const series = stack.series.map(({ values, qualities, ...identity }) => {
    const sums = new Float64Array(CYCLE_LENGTHS[cycle]);
    const counts = new Uint32Array(sums.length);
    // An average is estimated only if every period in it is.
    const averageQualities = new Uint8Array(sums.length).fill(estimated);
    for (let index = 0; index < periodCount; index++) {
      const quality = qualities[index];
      if (quality === partial || exclusions[index] !== measured) continue;
      const position = positions[index];
      sums[position] += values[index];
      counts[position]++;
      if (quality === measured) averageQualities[position] = measured;
    }
    const averages = sums.map((total, position) => total / counts[position]);
    return { ...identity, values: averages, qualities: averageQualities };
  });

  const totals = sumSeries(series);
  const index = maxIndex(totals);
  if (index < 0) return null;
  return {
    mark: 'stackedBars',
    axis: { type: cycle },
    valueUnit: stack.valueUnit,
    series,
    range,
    finding: { type: 'peak', cycle, index, average: totals[index] },
  };
}
