import type { CounterEvent } from '../../export/readings-csv-labels';
import type { MeterKind } from '../../meters/meter';
import type { Reading, Tariff } from '../../readings/reading';
import type { Instant } from '../../time/time-range';
import type { DistanceUnit } from '../../vehicles/distance-unit';
import type { FillUp } from '../../vehicles/fill-up';

/** Counter values, use per period, or a tank's level. */
export const SERIES_KINDS = ['cumulative', 'interval', 'level'] as const;
/** Deliveries and fill-ups follow from the columns, so the user does not choose them. */
export type SeriesKind = (typeof SERIES_KINDS)[number] | 'delivery' | 'fillUp';

export function isPurchaseKind(kind: SeriesKind): boolean {
  return kind === 'delivery' || kind === 'fillUp';
}

/** Only `cost` applies to a delivery. */
export type PurchaseDetails = Pick<FillUp, 'cost' | 'odometerMicros' | 'isFull' | 'followsMissed'>;

export interface RowLocation {
  /** Empty if the file has one table. */
  tableName: string;
  rowNumber: number;
}

/** One valid value of the file. */
export interface ImportEntry extends RowLocation, Omit<Reading, 'meterId' | 'tariff' | 'source'> {
  /** False if the file states a date only. */
  hasTime: boolean;
  event: CounterEvent | null;
  serial: string | null;
  /** Set for a delivery or a fill-up, whose value is its amount. */
  purchase?: PurchaseDetails;
}

export type SkipReason =
  | 'badDate'
  | 'badValue'
  | 'noValue'
  | 'noOdometer'
  | 'splitNumber'
  | 'future'
  | 'duplicate'
  | 'conflict'
  | 'overlap'
  | 'doubtful';

export interface SkippedRow extends RowLocation {
  reason: SkipReason;
  /** Null if the whole row is skipped. */
  seriesName: string | null;
  /** The cell that could not be read, or empty. */
  text: string;
}

/** What the file's words say about a series. */
export interface SeriesDescription {
  /** As the file calls it. Empty for a column without a header. */
  name: string;
  /** The part of `name` that the value column contributes. */
  header: string;
  /** `name` without unit, tariff and generic words. Empty if nothing is left. */
  meterName: string;
  meterKind: MeterKind | null;
  tariff: Tariff;
  unit: string | null;
}

/** The values of one counter: one column, or one meter's rows of it. */
export interface ImportSeries extends SeriesDescription {
  /** Stays the same when options change. */
  id: string;
  tableIndex: number;
  columnIndex: number;
  /** Identifies the rows that the meter, tariff and unit columns put together. */
  groupKey: string;
  kind: SeriesKind;
  /** The unit of the fill-ups' odometer, if the file states it. */
  distanceUnit?: DistanceUnit;
  /** False if neither the words nor the values settle `kind`. */
  isKindCertain: boolean;
  /** True if the file marks its exchanges and rollovers, as the app's own export does. */
  statesEvents: boolean;
  /** In time order, and never empty. */
  entries: ImportEntry[];
  /** The first and last time as the file states them, before periods are derived. */
  statedTimes: [Instant, Instant];
  skippedRows: SkippedRow[];
}

export function createSkippedRow(
  { tableName, rowNumber }: RowLocation,
  reason: SkipReason,
  seriesName: string | null = null,
  text = '',
): SkippedRow {
  return { tableName, rowNumber, reason, seriesName, text };
}

/** Sorts in place. Entries with equal times keep their order, read from the file's oldest end. */
export function sortEntries(entries: ImportEntry[]): ImportEntry[] {
  let descentCount = 0;
  let ascentCount = 0;
  for (let index = 1; index < entries.length; index++) {
    const stepMs = entries[index].takenAt - entries[index - 1].takenAt;
    if (stepMs < 0) descentCount++;
    if (stepMs > 0) ascentCount++;
  }
  if (descentCount > 0 && ascentCount === 0) return entries.reverse();
  return descentCount > 0
    ? entries.sort((first, second) => first.takenAt - second.takenAt)
    : entries;
}
