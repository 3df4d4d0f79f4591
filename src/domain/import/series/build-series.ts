import type { MeterKind } from '../../meters/meter';
import { HOUR_MS } from '../../time/time-range';
import { getConversionFactor, getDimension } from '../cells/units';
import { hasWord } from '../cells/vocabulary';
import { processRows, type Checkpoint } from '../checkpoint';
import { findColumn, listColumns, type Column } from '../columns/column';
import { getOwnSeriesKind, isOwnFormat } from '../columns/own-format';
import { ImportRefusal, MAX_SERIES_COUNT } from '../refusal';
import { describeSeries, toMeterName } from './describe-series';
import { createPeriodGetter, getReadingTime, type TimeContext } from './entry-times';
import { isPurchaseKind, sortEntries, type ImportSeries, type SeriesKind } from './import-series';
import { addPurchaseDetails } from './purchase-series';
import { readEntries, type ParsedTable } from './read-entries';
import { groupRows, type RowGroup } from './row-groups';
import { detectSeriesKind } from './series-kind';

export interface SeriesSettings {
  fileName: string;
  timeZone: string;
  isEndOfDay: boolean;
  /** The user's choices, by series id. */
  seriesKinds: Partial<Record<string, SeriesKind>>;
}

/** Replaces the stated times with periods, and mean power with the energy of each period. */
async function assignPeriods(
  series: ImportSeries,
  context: TimeContext,
  checkpoint: Checkpoint,
): Promise<void> {
  const { entries, unit } = series;
  const getPeriod = createPeriodGetter(entries, context);
  const kilowattFactor = getDimension(unit) === 'power' ? getConversionFactor(unit, 'kW') : null;
  await processRows(entries.length, checkpoint, (index) => {
    const entry = entries[index];
    const { start, end } = getPeriod(entry);
    entry.takenAt = start;
    entry.endsAt = end;
    if (kilowattFactor)
      entry.valueMicros = Math.round(
        (entry.valueMicros * kilowattFactor * (end - start)) / HOUR_MS,
      );
  });
  if (kilowattFactor) series.unit = 'kWh';
}

async function assignReadingTimes(
  { entries }: ImportSeries,
  context: TimeContext,
  checkpoint: Checkpoint,
): Promise<void> {
  await processRows(entries.length, checkpoint, (index) => {
    entries[index].takenAt = getReadingTime(entries[index], context);
    entries[index].endsAt = null;
  });
  sortEntries(entries);
}

/** A word such as `day` or `T1` is a tariff only if the same meter has the other tariff too. */
function dropUnpairedTariffs(allSeries: readonly ImportSeries[]): ImportSeries[] {
  return allSeries.map((series) => {
    const isPartner = ({ meterName, kind, tariff }: ImportSeries): boolean =>
      meterName === series.meterName &&
      kind === series.kind &&
      tariff !== 'single' &&
      tariff !== series.tariff;
    const isSettled =
      series.tariff === 'single' || series.statesEvents || allSeries.some(isPartner);
    return isSettled
      ? series
      : { ...series, tariff: 'single', meterName: toMeterName(series.name) };
  });
}

function findStatedKind(
  { table, columns }: ParsedTable,
  column: Column,
  group: RowGroup,
): SeriesKind | null {
  if (isOwnFormat(table)) return getOwnSeriesKind(table.rows[group.rowIndexes[0]], column.index);
  return findColumn(columns, 'odometer') ? 'fillUp' : null;
}

/** A tank for heating or of liquid gas holds fuel. */
function getTankKind({ meterKind }: ImportSeries): MeterKind {
  return meterKind === 'water' || meterKind === 'electricity' ? meterKind : 'fuel';
}

/** The fourth stage: one series for each value column and each meter that the rows name. */
export async function buildImportSeries(
  parsed: ParsedTable,
  settings: SeriesSettings,
  checkpoint: Checkpoint,
): Promise<ImportSeries[]> {
  const { table, tableIndex, columns, starts, ends } = parsed;
  const dateHeader = findColumn(columns, 'date')?.header ?? '';
  const context: TimeContext = {
    timeZone: settings.timeZone,
    isEndOfDay: settings.isEndOfDay,
    precision: starts.precision,
    statedEdge: (['end', 'start'] as const).find((edge) => hasWord(dateHeader, edge)) ?? null,
  };
  const statesEvents = isOwnFormat(table);
  const allSeries: ImportSeries[] = [];

  for (const group of await groupRows(table, columns, checkpoint)) {
    for (const column of listColumns(columns, 'value')) {
      const { entries, skippedRows } = await readEntries(
        parsed,
        column,
        group.rowIndexes,
        checkpoint,
      );
      if (entries.length === 0) continue;
      const id = `${tableIndex}/${column.index}/${group.key}`;
      const description = describeSeries(parsed, column, group, settings.fileName);
      const statedKind = settings.seriesKinds[id] ?? findStatedKind(parsed, column, group);
      const evidence = {
        label: `${column.header} ${group.meterLabel}`,
        unit: description.unit,
        precision: starts.precision,
        hasEndColumn: ends !== null,
      };
      let series: ImportSeries = {
        ...description,
        ...(statedKind
          ? { kind: statedKind, isKindCertain: true }
          : detectSeriesKind(entries, evidence)),
        id,
        tableIndex,
        columnIndex: column.index,
        groupKey: group.key,
        statesEvents,
        entries,
        statedTimes: [entries[0].takenAt, entries[entries.length - 1].takenAt],
        skippedRows: skippedRows.map((row) => ({ ...row, seriesName: description.name })),
      };
      if (isPurchaseKind(series.kind)) {
        series = addPurchaseDetails(series, parsed, group);
        if (series.entries.length === 0) continue;
      } else if (series.kind !== 'interval') {
        if (series.kind === 'level' && !statesEvents) series.meterKind = getTankKind(series);
        if (ends || settings.isEndOfDay) await assignReadingTimes(series, context, checkpoint);
      } else if (!statesEvents || entries.some(({ endsAt }) => endsAt === null)) {
        await assignPeriods(series, context, checkpoint);
      }
      if (allSeries.push(series) > MAX_SERIES_COUNT) throw new ImportRefusal('tooManySeries');
    }
  }
  return dropUnpairedTariffs(allSeries);
}
