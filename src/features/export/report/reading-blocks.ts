import { measureUse } from '../../../domain/curve/curve';
import { getTariffCurve } from '../../../domain/curve/meter-curve';
import { getExportedSeries, getReadingRange } from '../../../domain/export/export-scope';
import { listExchanges } from '../../../domain/household';
import { reportProgress, type JobControl } from '../../../domain/job-control';
import { listTariffs, type Meter } from '../../../domain/meters/meter';
import { toMicros } from '../../../domain/numbers/micros';
import {
  listHistoryEntries,
  type ExchangeEntry,
  type ReadingsEntry,
} from '../../../domain/readings/history';
import type { Reading, Tariff } from '../../../domain/readings/reading';
import { getMeterFlow } from '../../../domain/solar/meter-flow';
import { describeFlow } from '../../../i18n/describe-flow';
import { appendTariffName } from '../../../i18n/describe-reading';
import { joinDetails } from '../../../i18n/join-details';
import type { Figure, PdfBlock, TableColumn, TableRow } from '../../../ui/pdf/pdf-content';
import { createTitledTable } from '../titled-table';
import type { ReportContext } from './report-context';

const ENTRIES_PER_SLICE = 200;

const COLUMN_LAYOUTS = {
  date: { flex: 10.5 },
  period: { flex: 14 },
  tariff: { flex: 3 },
  reading: { flex: 8.5, anchor: 'end' },
  delta: { flex: 7.5, anchor: 'end' },
  use: { flex: 8, anchor: 'end' },
  note: { flex: 16 },
} satisfies Record<string, Omit<TableColumn, 'title'>>;

type ColumnName = keyof typeof COLUMN_LAYOUTS;
type RowTexts = Partial<Record<ColumnName, string>>;

function listColumnNames(meter: Meter): ColumnName[] {
  const names: ColumnName[] =
    meter.mode === 'usage'
      ? ['period', 'tariff', 'use', 'note']
      : ['date', 'tariff', 'reading', 'delta', 'note'];
  return names.filter((name) => name !== 'tariff' || meter.hasTariffs);
}

function getColumnTitle({ t, scope }: ReportContext, meter: Meter, name: ColumnName): string {
  const isAmount = name === 'use' || name === 'delta';
  const flowTitle = isAmount ? describeFlow(t, getMeterFlow(scope.household, meter)) : null;
  return flowTitle ?? t(`report.columns.${name}`);
}

function describeTariff({ t }: ReportContext, tariff: Tariff): string {
  return tariff === 'single' ? '' : t(`readings.shortTariff.${tariff}`);
}

function describeReadings(context: ReportContext, meter: Meter, entry: ReadingsEntry): RowTexts[] {
  const { t, formatter, scope } = context;
  return entry.readings.map((reading, index) => {
    const { takenAt, endsAt, delta, temperature } = reading;
    const tariff = describeTariff(context, reading.tariff);
    const value = formatter.formatReading(reading.valueMicros, meter);
    // Both tariffs of one reading store the same note.
    const repeatsNote = index > 0 && reading.note === entry.readings[0].note;
    const note = joinDetails([
      reading.rolloverDigits !== null && t('readings.rolledOver'),
      temperature !== null && formatter.formatDelta(toMicros(temperature.toFixed(1)), '°C'),
      !repeatsNote && reading.note?.trim(),
    ]);
    if (endsAt !== null) {
      const period = formatter.formatTimeRange({ start: takenAt, end: endsAt });
      return { period, tariff, use: value, note };
    }
    const hasPreviousInRange = delta !== null && takenAt - delta.elapsedMs >= scope.range.start;
    return {
      date: formatter.formatDateTime(takenAt),
      tariff,
      reading: value,
      delta: hasPreviousInRange ? formatter.formatUse(delta.useMicros, meter) : '',
      note,
    };
  });
}

function describeExchange(context: ReportContext, meter: Meter, entry: ExchangeEntry): RowTexts[] {
  const { t, formatter } = context;
  const { counters, exchangedAt, newSerial } = entry.exchange;
  const describeValues = (side: 'oldFinal' | 'newStart', serial: string | null): RowTexts[] =>
    counters.map((counter) => ({
      date: formatter.formatDateTime(exchangedAt),
      tariff: describeTariff(context, counter.tariff),
      reading: formatter.formatReading(counter[`${side}Micros`], meter),
      note: joinDetails([t(`report.${side}`), serial && t('meters.serial', { serial })]),
    }));
  return [...describeValues('oldFinal', entry.oldSerial), ...describeValues('newStart', newSerial)];
}

/** Lists `readings`, which belong to `meter`, together with the exchanges in the range. */
export async function listReadingTableBlocks(
  context: ReportContext,
  meter: Meter,
  readings: readonly Reading[],
  control: JobControl,
): Promise<PdfBlock[]> {
  const { t, scope } = context;
  const { start, end } = getReadingRange(meter, scope.range);
  const entries = listHistoryEntries(scope.household, meter, readings, { isComplete: true })
    .filter((entry) => entry.type === 'readings' || entry.type === 'exchange')
    .filter(({ at }) => at >= start && at < end)
    .reverse();
  if (entries.length === 0) return [];

  const columnNames = listColumnNames(meter);
  const rows: TableRow[] = [];
  for (const [index, entry] of entries.entries()) {
    if (index % ENTRIES_PER_SLICE === 0) await reportProgress(control, index / entries.length);
    const entryRows =
      entry.type === 'exchange'
        ? describeExchange(context, meter, entry)
        : describeReadings(context, meter, entry);
    for (const texts of entryRows)
      rows.push({ cells: columnNames.map((name) => texts[name] ?? '') });
  }
  return createTitledTable(t, {
    title: t('readings.listTitle'),
    columns: columnNames.map((name) => ({
      ...COLUMN_LAYOUTS[name],
      title: getColumnTitle(context, meter, name),
    })),
    rows,
  });
}

function listCounterFigures(context: ReportContext, meter: Meter, tariff: Tariff): Figure[] {
  const { t, formatter, scope } = context;
  const { takenAt, valueMicros } = getExportedSeries(scope, meter, tariff);
  const lastIndex = takenAt.length - 1;
  if (lastIndex < 1) return [];

  const describeReading = (label: string, index: number): Figure => ({
    label: appendTariffName(t, label, tariff),
    value: formatter.formatReading(valueMicros[index], meter),
    detail: formatter.formatDateTime(takenAt[index]),
  });
  const range = { start: takenAt[0], end: takenAt[lastIndex] };
  const { amount, coverage } = measureUse(getTariffCurve(scope.household, meter, tariff), range);
  const hasExchange = listExchanges(scope.household, meter.id).some(
    ({ exchangedAt }) => exchangedAt >= range.start && exchangedAt <= range.end,
  );
  return [
    describeReading(t('report.firstReading'), 0),
    describeReading(t('report.lastReading'), lastIndex),
    {
      label: describeFlow(t, getMeterFlow(scope.household, meter)) ?? t('report.useBetween'),
      value:
        coverage === 'none'
          ? t('report.remarks.noData')
          : formatter.formatReading(toMicros(amount), meter),
      detail: joinDetails([
        coverage === 'partial' && t('report.remarks.partial'),
        hasExchange && t('report.acrossExchange'),
      ]),
    },
  ];
}

/** Shows each counter's first and last reading in the range, and the use between them. */
export function listCounterFigureBlocks(context: ReportContext, meter: Meter): PdfBlock[] {
  if (meter.mode !== 'counter') return [];
  return listTariffs(meter)
    .map((tariff) => listCounterFigures(context, meter, tariff))
    .filter((figures) => figures.length > 0)
    .map((figures) => ({ type: 'figures', figures }));
}
