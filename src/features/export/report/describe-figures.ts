import type { TFunction } from 'i18next';

import type { PeriodFigures, Remark } from '../../../domain/export/analysis';
import { getReadingRange } from '../../../domain/export/export-scope';
import { getSerial } from '../../../domain/household';
import type { Meter } from '../../../domain/meters/meter';
import { toMicros } from '../../../domain/numbers/micros';
import { earnsIncome, type MeterFlow } from '../../../domain/solar/meter-flow';
import { DAY_MS, SHORTEST_DAY_MS } from '../../../domain/time/time-range';
import { describeFlow } from '../../../i18n/describe-flow';
import type { TableColumn } from '../../../ui/pdf/pdf-content';
import type { ReportContext } from './report-context';

const NO_VALUE = '–';
const MIN_DAILY_USE_DECIMALS = 2;

export function describeRemarks(t: TFunction, remarks: readonly Remark[]): string {
  return remarks.map((remark) => t(`report.remarks.${remark}`)).join(', ');
}

/** Omits the remark on prices from a report without costs. */
export function describeReportRemarks(
  { t, options }: ReportContext,
  { remarks }: PeriodFigures,
): string {
  return describeRemarks(
    t,
    remarks.filter((remark) => options.includesCosts || remark !== 'partialPrice'),
  );
}

/** Names the counter at the end of the range, or says that the meter is calculated. */
export function describeCounter({ t, scope }: ReportContext, meter: Meter): string | null {
  if (meter.mode === 'virtual') return t('report.calculated');
  const serial = getSerial(scope.household, meter, getReadingRange(meter, scope.range).end);
  return serial && t('meters.serial', { serial });
}

/** The columns that `listFigureCells` fills. A table of several meters takes the default `flow`. */
export function listFigureColumns(
  { t, options }: ReportContext,
  flow: MeterFlow = 'consumption',
): TableColumn[] {
  const titles = [describeFlow(t, flow) ?? t('report.columns.use'), t('report.columns.dailyUse')];
  if (options.includesCosts)
    titles.push(t(earnsIncome(flow) ? 'chartTexts.series.income' : 'report.columns.cost'));
  return titles.map((title) => ({ title, flex: 3, anchor: 'end' }));
}

export function listFigureCells(
  { t, formatter, options }: ReportContext,
  meter: Meter,
  { use, coveredMs, cost }: PeriodFigures,
  flow: MeterFlow = 'consumption',
): string[] {
  if (use === null) return Array<string>(options.includesCosts ? 3 : 2).fill(NO_VALUE);
  const formatUse = (amount: number, decimals: number): string =>
    formatter.formatReading(toMicros(amount.toFixed(decimals)), { unit: meter.unit, decimals });
  const cells = [
    formatUse(use, meter.decimals),
    coveredMs < SHORTEST_DAY_MS
      ? NO_VALUE
      : formatUse((use * DAY_MS) / coveredMs, Math.max(meter.decimals, MIN_DAILY_USE_DECIMALS)),
  ];
  if (options.includesCosts)
    cells.push(
      cost === null
        ? t('savings.noPrice')
        : formatter.formatMoney(earnsIncome(flow) ? -cost : cost),
    );
  return cells;
}
