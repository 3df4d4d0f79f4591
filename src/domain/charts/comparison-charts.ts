import { range as listIntegers, sum } from 'd3-array';

import { toLocalDate } from '../time/local-date';
import { getPeriod, getPeriodStart } from '../time/periods';
import { intersectRanges, type TimeRange } from '../time/time-range';
import { getPeriodAxis, type ChartContext } from './chart-context';
import {
  CYCLE_LENGTHS,
  QUALITY,
  type ChartData,
  type ChartFinding,
  type ChartSeries,
} from './chart-data';
import { measureConsumption } from './period-stack';

const ROLE_BY_AGE = ['year', 'previousYear', 'earliestYear'] as const;

type YearSeries = ChartSeries & { name: string };

/**
 * Returns the calendar year `age` years before the compared one. That is the year of the last
 * whole month in the interval, so that the first days of January do not start an empty year.
 */
export function getComparedYear(context: ChartContext, age: number): TimeRange {
  const { range, dataRange, timeZone } = context;
  const { start, end } = intersectRanges(range, dataRange) ?? range;
  const instant = Math.max(start, getPeriodStart(end, 'month', timeZone) - 1);
  return getPeriod(instant, 'year', timeZone, -age);
}

function measureYear(context: ChartContext, age: number): YearSeries {
  const { interval, timeZone, subject } = context;
  const year = getComparedYear(context, age);
  const isCut = age === 0 && interval.type === 'custom';
  const range = (isCut && intersectRanges(year, context.range)) || year;
  const stack = measureConsumption(context, getPeriodAxis(context, 'month', range));

  const [name, firstMonth] = toLocalDate(range.start, timeZone).split('-');
  const values = new Float64Array(CYCLE_LENGTHS.monthOfYear).fill(NaN);
  const qualities = new Uint8Array(values.length).fill(QUALITY.partial);
  values.set(stack.totals, Number(firstMonth) - 1);
  qualities.set(stack.qualities, Number(firstMonth) - 1);
  return { role: ROLE_BY_AGE[age], name, color: subject.color, values, qualities };
}

/** Compares the months that are complete in both years. */
function compareYears(current: YearSeries, earlier: YearSeries): ChartFinding | null {
  const months = listIntegers(CYCLE_LENGTHS.monthOfYear).filter(
    (month) => Math.max(current.qualities[month], earlier.qualities[month]) < QUALITY.partial,
  );
  const earlierTotal = sum(months, (month) => earlier.values[month]);
  if (earlierTotal === 0) return null;
  return {
    type: 'comparison',
    ratio: (sum(months, (month) => current.values[month]) - earlierTotal) / Math.abs(earlierTotal),
    year: Number(current.name),
    earlierYear: Number(earlier.name),
    monthCount: months.length,
  };
}

/** Sets the months of a year beside those of the years before. The finding uses the earliest. */
export function computeComparisonChart(context: ChartContext, yearCount: 2 | 3): ChartData {
  const series = listIntegers(yearCount - 1, -1, -1).map((age) => measureYear(context, age));
  const current = series[yearCount - 1];
  const comparisons = series.slice(0, -1).flatMap((year) => compareYears(current, year) ?? []);
  return {
    mark: yearCount === 2 ? 'groupedBars' : 'lines',
    axis: { type: 'monthOfYear' },
    valueUnit: { type: 'amount', unit: context.subject.meters[0].unit },
    series,
    range: {
      start: getComparedYear(context, yearCount - 1).start,
      end: getComparedYear(context, 0).end,
    },
    finding: comparisons.at(0) ?? {
      type: 'total',
      total: sum(series, ({ values }) => sum(values)),
    },
  };
}
