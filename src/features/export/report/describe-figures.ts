import type { TFunction } from 'i18next';

import type { Money } from '../../../domain/billing/money';
import type { PeriodFigures, Remark } from '../../../domain/export/analysis';
import { getReadingRange } from '../../../domain/export/export-scope';
import { getSerial } from '../../../domain/household';
import type { Meter } from '../../../domain/meters/meter';
import { toMicros } from '../../../domain/numbers/micros';
import { DAY_MS, SHORTEST_DAY_MS } from '../../../domain/time/time-range';
import type { TableCell, TableColumn } from '../../../ui/pdf/pdf-content';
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

/** The columns that `listUseCells` and `listMoneyCells` fill. */
export function listFigureColumns(
  { t, options }: ReportContext,
  titles: Record<'use' | 'money', string>,
): TableColumn[] {
  const useTitles = [titles.use, t('report.columns.dailyUse')];
  const allTitles = options.includesCosts ? [...useTitles, titles.money] : useTitles;
  return allTitles.map((title) => ({ title, flex: 3, anchor: 'end' }));
}

export function listUseCells(
  { formatter }: ReportContext,
  meter: Meter,
  { use, coveredMs }: PeriodFigures,
): string[] {
  if (use === null) return [NO_VALUE, NO_VALUE];

  const formatUse = (amount: number, decimals: number): string =>
    formatter.formatReading(toMicros(amount.toFixed(decimals)), { unit: meter.unit, decimals });
  return [
    formatUse(use, meter.decimals),
    coveredMs < SHORTEST_DAY_MS
      ? NO_VALUE
      : formatUse((use * DAY_MS) / coveredMs, Math.max(meter.decimals, MIN_DAILY_USE_DECIMALS)),
  ];
}

/** Returns one cell, or none in a report without costs. */
export function listMoneyCells(
  { t, options }: ReportContext,
  { use, cost }: PeriodFigures,
  createCell: (cost: Money) => TableCell | string,
): (TableCell | string)[] {
  if (!options.includesCosts) return [];
  if (use === null) return [NO_VALUE];
  return [cost === null ? t('savings.noPrice') : createCell(cost)];
}
