import { groups, median, pairs, sum } from 'd3-array';

import { MICROS_PER_UNIT } from '../../numbers/micros';
import { getShare, takeSample } from '../cells/cell';
import { findUnit } from '../cells/units';
import { findMeterKind, hasWord } from '../cells/vocabulary';
import type { ImportSeries } from './import-series';

const COMPARED_ENTRY_COUNT = 60;
const MIN_COMPARED_STEP_COUNT = 4;

/** Comparing every pair of columns for a sum is cubic, so only the nearest ones are compared. */
const MAX_SUMMAND_COUNT = 6;

/** Returns the use that leads up to each of the first entries, by row number. */
function getUseByRow({ entries, kind }: ImportSeries): Map<number, number> {
  return new Map(
    pairs(entries.slice(0, COMPARED_ENTRY_COUNT), (previous, entry) => [
      entry.rowNumber,
      entry.valueMicros - (kind === 'interval' ? 0 : previous.valueMicros),
    ]),
  );
}

/** True if the use of `series` is a constant multiple of the summed use of `sources`. */
function isProportional(
  series: ImportSeries,
  sources: readonly ImportSeries[],
  tolerance: number,
): boolean {
  const sourceUses = sources.map(getUseByRow);
  const steps = [...getUseByRow(series)]
    .map(([rowNumber, use]) => ({ use, sourceUse: sum(sourceUses, (uses) => uses.get(rowNumber)) }))
    .filter(({ sourceUse }) => sourceUse > 0);
  // Two meters with steady use are proportional by chance.
  const sourceValues = steps.map(({ sourceUse }) => sourceUse);
  const varies = Math.max(...sourceValues) > (1 + 20 * tolerance) * Math.min(...sourceValues);
  if (steps.length < MIN_COMPARED_STEP_COUNT || !varies) return false;
  const ratios = steps.map(({ use, sourceUse }) => use / sourceUse);
  const usualRatio = median(ratios) ?? 0;
  return getShare(ratios, (ratio) => Math.abs(ratio / usualRatio - 1) <= tolerance) >= 0.9;
}

/** A unit conversion, a running total or a sum of the series in `earlier`. */
function isCalculated(series: ImportSeries, earlier: readonly ImportSeries[]): boolean {
  const sources = earlier.slice(-MAX_SUMMAND_COUNT);
  // Gas in kWh follows its volume only roughly, because the calorific value changes.
  const getTolerance = ({ unit }: ImportSeries): number =>
    unit === 'm³' && series.unit === 'kWh' ? 0.05 : 0.005;
  return sources.some(
    (source, index) =>
      isProportional(series, [source], getTolerance(source)) ||
      sources.slice(0, index).some((other) => isProportional(series, [source, other], 0.001)),
  );
}

/** A code has a few values that repeat, and a row index counts in ones. */
function isCodeOrRowIndex({ entries }: ImportSeries): boolean {
  const sample = takeSample(entries, COMPARED_ENTRY_COUNT);
  const isCode =
    3 * new Set(sample.map(({ valueMicros }) => valueMicros)).size ** 2 <= sample.length;
  const isRowIndex = entries.every(
    (entry, index) =>
      Math.abs(entry.valueMicros - entries[0].valueMicros) === index * MICROS_PER_UNIT,
  );
  return isCode || (entries.length >= 3 && isRowIndex);
}

function hasMeterWords({ name, tariff }: Pick<ImportSeries, 'name' | 'tariff'>): boolean {
  return (
    tariff !== 'single' ||
    findUnit(name) !== null ||
    findMeterKind(name) !== null ||
    hasWord(name, 'counter', 'usage', 'level', 'value')
  );
}

/** `columns` are the series that share their rows, from left to right. */
function selectColumns(columns: ImportSeries[]): ImportSeries[] {
  if (columns[0].statesEvents) return columns;
  let selected = columns;
  /** Applies a rule unless it would leave nothing. */
  const filterSelection = (predicate: (series: ImportSeries, index: number) => boolean): void => {
    const remaining = selected.length > 1 ? selected.filter(predicate) : selected;
    if (remaining.length > 0) selected = remaining;
  };
  const maxCount = Math.max(...columns.map(({ entries }) => entries.length));

  filterSelection(({ name }) => name !== '');
  filterSelection(({ entries }) => entries.length >= Math.min(5, maxCount / 10));
  // The same header with far fewer values is the same meter at a coarser resolution.
  filterSelection(
    ({ name, entries }) =>
      !columns.some((other) => other.name === name && other.entries.length >= 2 * entries.length),
  );
  filterSelection((series) => hasMeterWords(series) || !isCodeOrRowIndex(series));
  filterSelection(
    ({ kind, header, tariff }) => kind === 'cumulative' || hasMeterWords({ name: header, tariff }),
  );
  filterSelection(({ kind, name }) => kind !== 'cumulative' || !hasWord(name, 'start'));

  // Use beside a counter is derived from it, unless it is of another kind, as fuel beside an odometer is.
  const counterKinds = selected
    .filter(({ kind }) => kind !== 'interval')
    .map(({ name, tariff }) => (tariff === 'single' ? findMeterKind(name) : 'electricity'));
  filterSelection(({ kind, name }) => {
    if (kind !== 'interval' || counterKinds.length === 0) return true;
    const meterKind = findMeterKind(name);
    const isQuantity = hasWord(name, 'usage') || findUnit(name) !== null;
    return (
      meterKind !== null &&
      isQuantity &&
      !counterKinds.includes(meterKind) &&
      !counterKinds.includes(null)
    );
  });
  filterSelection(
    (series, index) =>
      series.tariff !== 'single' || !isCalculated(series, selected.slice(0, index)),
  );
  return selected;
}

/** True if `series` repeats or summarizes a time that `other` covers. */
function isCoveredBy(series: ImportSeries, other: ImportSeries): boolean {
  const [start, end] = series.statedTimes;
  const overlapMs = Math.min(end, other.statedTimes[1]) - Math.max(start, other.statedTimes[0]);
  const repeatsOdometer = other.kind === 'fillUp' && series.meterKind === 'other';
  const isSummary =
    series.kind === 'interval' &&
    other.kind !== 'interval' &&
    [null, other.meterKind].includes(series.meterKind);
  return (
    overlapMs > Math.min(end - start, other.statedTimes[1] - other.statedTimes[0]) / 4 &&
    (series.meterName === other.meterName || isSummary || repeatsOdometer)
  );
}

/** Returns the ids of the series that start selected: the meters, without what is derived from them. */
export function recommendSeries(allSeries: readonly ImportSeries[]): Set<string> {
  const seriesByTable = groups(
    allSeries,
    (series) => series.tableIndex,
    (series) => series.groupKey,
  )
    .map(([, rowGroups]) => rowGroups.flatMap(([, columns]) => selectColumns(columns)))
    .sort(
      (first, second) =>
        sum(second, ({ entries }) => entries.length) - sum(first, ({ entries }) => entries.length),
    );

  const recommended: ImportSeries[] = [];
  for (const tableSeries of seriesByTable) {
    const repeatsLargerTable = tableSeries.some((series) =>
      recommended.some((other) => isCoveredBy(series, other)),
    );
    const isLog = (series: ImportSeries): boolean =>
      recommended.length === 0 ||
      (series.entries.length > 1 && (series.kind !== 'interval' || hasMeterWords(series))) ||
      recommended.some(({ name }) => name === series.name);
    if (!repeatsLargerTable) recommended.push(...tableSeries.filter(isLog));
  }
  // A meter column can also name costs or other sensors.
  const meters = recommended.filter(
    ({ name, groupKey, statesEvents }) =>
      statesEvents || groupKey === '' || !hasWord(`${name} ${groupKey}`, 'cost', 'temperature'),
  );
  return new Set((meters.length > 0 ? meters : recommended).map(({ id }) => id));
}
