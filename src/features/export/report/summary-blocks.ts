import { measureTotalCost } from '../../../domain/billing/billed-cost';
import type { Money } from '../../../domain/billing/money';
import { measureFigures, type PeriodFigures } from '../../../domain/export/analysis';
import { getUseRange } from '../../../domain/export/export-scope';
import type { Meter } from '../../../domain/meters/meter';
import { getMeterFlow } from '../../../domain/solar/meter-flow';
import { describeFlow } from '../../../i18n/describe-flow';
import { joinDetails } from '../../../i18n/join-details';
import type { PdfBlock, TableCell, TableRow } from '../../../ui/pdf/pdf-content';
import { createTitledTable } from '../titled-table';
import {
  describeCounter,
  describeReportRemarks,
  listFigureColumns,
  listMoneyCells,
  listUseCells,
} from './describe-figures';
import type { ReportContext } from './report-context';

interface MeterSummary {
  meter: Meter;
  figures: PeriodFigures;
}

/** In a table with income, each amount is unsigned and labeled as cost or income. */
function createMoneyCell(
  { t, formatter }: ReportContext,
  cost: Money,
  hasIncome: boolean,
): TableCell {
  const label = t(cost < 0 ? 'chartTexts.series.income' : 'report.columns.cost');
  return { text: formatter.formatMoney(Math.abs(cost)), details: hasIncome ? [label] : [] };
}

function createMeterRow(
  context: ReportContext,
  { meter, figures }: MeterSummary,
  hasIncome: boolean,
): TableRow {
  const flow = describeFlow(context.t, getMeterFlow(context.scope.household, meter));
  const counter = joinDetails([flow !== meter.name && flow, describeCounter(context, meter)]);
  const remarks = describeReportRemarks(context, figures);
  return {
    cells: [
      { text: meter.name, isStrong: true, details: counter ? [counter] : [] },
      figures.use === null
        ? remarks
        : {
            text: context.formatter.formatDateRange(figures.period),
            details: remarks ? [remarks] : [],
          },
      ...listUseCells(context, meter, figures),
      ...listMoneyCells(context, figures, (cost) => createMoneyCell(context, cost, hasIncome)),
    ],
  };
}

function joinNames(meters: readonly Meter[]): string {
  return meters.map(({ name }) => name).join(', ');
}

export function listSummaryBlocks(context: ReportContext): PdfBlock[] {
  const { t, scope, options } = context;
  const { household, meters } = scope;
  const summaries = meters.map((meter) => ({
    meter,
    figures: measureFigures(household, meter, getUseRange(scope, meter) ?? scope.range),
  }));
  const hasIncome = summaries.some(({ figures }) => (figures.cost ?? 0) < 0);
  const rows = summaries.map((summary) => createMeterRow(context, summary, hasIncome));
  const notes: string[] = [t('report.useNote')];

  const priced = summaries.filter(({ figures }) => options.includesCosts && figures.cost !== null);
  const pricedMeters = priced.map(({ meter }) => meter);
  if (priced.length > 0) notes.push(t('report.costNote'));
  if (priced.length > 1) {
    if (hasIncome) notes.push(t('report.incomeNote'));
    const { total, omittedMeters, alternatingMeters } = measureTotalCost(
      household,
      pricedMeters,
      scope.range,
    );
    rows.push({
      isTotal: true,
      cells: [t('billing.total'), '', '', '', createMoneyCell(context, total, hasIncome)],
    });
    if (omittedMeters.length > 0)
      notes.push(t('report.totalNote', { names: joinNames(omittedMeters) }));
    if (alternatingMeters.length > 0)
      notes.push(t('report.alternatingNote', { names: joinNames(alternatingMeters) }));
  }

  const isAllConsumption = meters.every(
    (meter) => getMeterFlow(household, meter) === 'consumption',
  );
  const columns = [
    { title: t('report.columns.meter'), flex: 5 },
    { title: t('report.columns.period'), flex: 5.6 },
    ...listFigureColumns(context, {
      use: t(isAllConsumption ? 'report.columns.use' : 'report.columns.quantity'),
      money: t(hasIncome ? 'report.columns.amount' : 'report.columns.cost'),
    }),
  ];
  return [
    ...createTitledTable(t, { title: t('report.summary'), columns, rows }),
    { type: 'paragraph', style: 'detail', text: notes.join(' ') },
  ];
}
