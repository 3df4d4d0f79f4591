import type { MeterFlow } from '../solar/meter-flow';
import type { PeriodUnit } from '../time/periods';
import type { TimeRange } from '../time/time-range';

/** How far a value can be trusted. A stack takes the highest code of its parts. */
export const QUALITY = { measured: 0, estimated: 1, partial: 2 } as const;

/** Consecutive periods. Period `index` runs from `edges[index]` to `edges[index + 1]`. */
export interface PeriodAxis {
  type: 'periods';
  unit: PeriodUnit;
  edges: Float64Array;
}

export const CYCLE_LENGTHS = { hourOfDay: 24, weekday: 7, monthOfYear: 12 };

/** Index 0 is 00:00, Monday or January. */
export interface CycleAxis {
  type: keyof typeof CYCLE_LENGTHS;
}

export type ChartAxis = PeriodAxis | CycleAxis;

/** A `ratio` of 0.12 is +12%. */
export type ValueUnit = { type: 'amount'; unit: string } | { type: 'money' } | { type: 'ratio' };

/** The roles whose label is a fixed text. */
export type UnnamedRole =
  | MeterFlow
  | 'high'
  | 'low'
  | 'change'
  | 'cost'
  | 'income'
  | 'basePrice'
  | 'savings'
  | 'advances'
  | 'forecast'
  | 'forecastLow'
  | 'forecastHigh';

export type SeriesIdentity =
  | { role: 'meter' | 'year' | 'previousYear' | 'earliestYear'; name: string }
  | { role: UnnamedRole };

export type ChartSeries = SeriesIdentity & {
  /** The meter's color, from which the series' role derives a shade. */
  color: string;
  /** One value for each position of the axis. NaN stands for no data. */
  values: Float64Array;
  /** One `QUALITY` code for each value. */
  qualities: Uint8Array;
};

export type ChartMark =
  'stackedBars' | 'groupedBars' | 'changeBars' | 'stackedArea' | 'lines' | 'projection';

export type ChangeUnit = Exclude<PeriodUnit, 'hour' | 'day'>;

/** The figures of the sentence that a chart opens with. An index is a position of the axis. */
export type ChartFinding =
  | { type: 'total'; total: number }
  | { type: 'average'; unit: PeriodUnit; average: number; total: number }
  | { type: 'change'; unit: ChangeUnit; index: number; ratio: number; isEstimated: boolean }
  | { type: 'peak'; cycle: CycleAxis['type']; index: number; average: number }
  | { type: 'comparison'; ratio: number; year: number; earlierYear: number; monthCount: number }
  | { type: 'savings'; total: number }
  | { type: 'balance'; balance: number; stage: 'toDate' | 'forecast' | 'final' };

export interface GroupOmission {
  reason: 'noPrice' | 'subMeter';
  names: string[];
}

export interface ChartData {
  mark: ChartMark;
  axis: ChartAxis;
  valueUnit: ValueUnit;
  series: ChartSeries[];
  /** The time that the values come from. */
  range: TimeRange;
  finding: ChartFinding;
  /** The meters of a group that the values leave out. */
  omission?: GroupOmission;
  /** Mean degrees Celsius for each position of the axis. NaN stands for no data. */
  temperatures?: Float64Array;
  /** Absent means consumption. */
  flow?: Exclude<MeterFlow, 'consumption'>;
}

/** What a chart lacks before it can be drawn. */
export type ChartRequirement =
  | 'readings'
  | 'subDailyReadings'
  | 'dailyReadings'
  | 'frequentReadings'
  | 'completeMonth'
  | 'twoWeeks'
  | 'twoMonths'
  | 'twoQuarters'
  | 'twoYears'
  | 'earlierUse'
  | 'previousYear'
  | 'repeatedMonth'
  | 'billingReadings'
  | 'price'
  | 'contract'
  | 'singleMeter';

export function getAxisPeriod({ edges }: PeriodAxis, index: number): TimeRange {
  return { start: edges[index], end: edges[index + 1] };
}

export function getAxisRange({ edges }: PeriodAxis): TimeRange {
  return { start: edges[0], end: edges[edges.length - 1] };
}

export function isStacked({ mark }: ChartData): boolean {
  return mark === 'stackedBars' || mark === 'stackedArea';
}

/** Adds the series position by position. The result is NaN only where all of them are. */
export function sumSeries(series: readonly Pick<ChartSeries, 'values'>[]): Float64Array {
  const totals = series[0].values.slice();
  for (const { values } of series.slice(1)) {
    for (let index = 0; index < totals.length; index++) {
      if (!Number.isNaN(values[index])) totals[index] = (totals[index] || 0) + values[index];
    }
  }
  return totals;
}
