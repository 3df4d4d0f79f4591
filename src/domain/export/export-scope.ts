import { sum } from 'd3-array';

import { getCurveRange } from '../curve/curve';
import { getMeterCurve } from '../curve/meter-curve';
import { EARLIEST_INSTANT, LATEST_INSTANT } from '../field-schemas';
import { getSeries, listPurchases, type Household } from '../household';
import { listActiveMeters, listArchivedMeters } from '../meters/arrangement';
import { listTariffs, type Meter } from '../meters/meter';
import type { Purchase } from '../purchases/purchase';
import type { Tariff } from '../readings/reading';
import { sliceSeries, type ReadingSeries } from '../readings/reading-series';
import {
  addDays,
  addMonths,
  getDayRange,
  getStartOfDate,
  type LocalDate,
} from '../time/local-date';
import { getPeriod } from '../time/periods';
import {
  getEnclosingRange,
  intersectRanges,
  type Instant,
  type TimeRange,
} from '../time/time-range';

/** About 130 pages. */
export const MAX_PDF_READINGS = 5000;

export const ALL_TIME: TimeRange = { start: EARLIEST_INSTANT, end: LATEST_INSTANT + 1 };

export const RANGE_PRESETS = ['all', 'thisYear', 'lastYear', 'twelveMonths', 'custom'] as const;

export interface RangeSelection {
  rangePreset: (typeof RANGE_PRESETS)[number];
  /** The days apply only to the `custom` preset. Both are included. */
  firstDay: LocalDate;
  lastDay: LocalDate;
}

/** What an export is about. */
export interface ExportScope {
  household: Household;
  meters: readonly Meter[];
  range: TimeRange;
}

export function resolveRange(
  selection: RangeSelection,
  today: LocalDate,
  timeZone: string,
): TimeRange {
  switch (selection.rangePreset) {
    case 'all':
      return ALL_TIME;
    case 'thisYear':
      return getPeriod(getStartOfDate(today, timeZone), 'year', timeZone);
    case 'lastYear':
      return getPeriod(getStartOfDate(today, timeZone), 'year', timeZone, -1);
    case 'twelveMonths':
      return getDayRange(addDays(addMonths(today, -12), 1), today, timeZone);
    case 'custom':
      return getDayRange(selection.firstDay, selection.lastDay, timeZone);
  }
}

/** In the order of the Meters screen. Archived meters come last. */
export function listExportableMeters(household: Household): Meter[] {
  return [...listActiveMeters(household), ...listArchivedMeters(household)];
}

/** A reading at the very end of `range` is its closing value, and is included. */
export function getReadingRange(meter: Meter, range: TimeRange): TimeRange {
  return meter.mode === 'usage' ? range : { start: range.start, end: range.end + 1 };
}

export function getExportedSeries(
  { household, range }: ExportScope,
  meter: Meter,
  tariff: Tariff,
): ReadingSeries {
  return sliceSeries(getSeries(household, meter.id, tariff), getReadingRange(meter, range));
}

/** Unlike a reading, a purchase at the very end of the range belongs only to the next one. */
export function isPurchaseExported(
  { range }: Pick<ExportScope, 'range'>,
  purchasedAt: Instant,
): boolean {
  return purchasedAt >= range.start && purchasedAt < range.end;
}

function listExportedPurchases(scope: ExportScope): Purchase[] {
  return scope.meters.flatMap((meter) =>
    listPurchases(scope.household, meter).filter(({ purchasedAt }) =>
      isPurchaseExported(scope, purchasedAt),
    ),
  );
}

function listExportedSeries(scope: ExportScope): ReadingSeries[] {
  return scope.meters.flatMap((meter) =>
    listTariffs(meter).map((tariff) => getExportedSeries(scope, meter, tariff)),
  );
}

export function countExportedReadings(scope: ExportScope): number {
  const rowCount = sum(listExportedSeries(scope), (series) => series.takenAt.length);
  return rowCount + listExportedPurchases(scope).length;
}

/** Returns the part of the scope's range between the meter's first and last known use. */
export function getUseRange({ household, range }: ExportScope, meter: Meter): TimeRange | null {
  const curveRange = getCurveRange(getMeterCurve(household, meter));
  return curveRange && intersectRanges(curveRange, range);
}

/** Spans all readings and all known use in the scope. Null if there is neither. */
export function getDataRange(scope: ExportScope): TimeRange | null {
  const ranges = [
    ...scope.meters.flatMap((meter) => getUseRange(scope, meter) ?? []),
    ...listExportedPurchases(scope).map(({ purchasedAt }) => ({
      start: purchasedAt,
      end: purchasedAt + 1,
    })),
    ...listExportedSeries(scope).flatMap(({ takenAt }) =>
      takenAt.length > 0 ? { start: takenAt[0], end: takenAt[takenAt.length - 1] + 1 } : [],
    ),
  ];
  return getEnclosingRange(ranges);
}
