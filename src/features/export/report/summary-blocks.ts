import { measureTotalCost } from '../../../domain/billing/billed-cost';
import { measureFigures, type PeriodFigures } from '../../../domain/export/analysis';
import { getUseRange } from '../../../domain/export/export-scope';
import type { Meter } from '../../../domain/meters/meter';
import { getMeterFlow } from '../../../domain/solar/meter-flow';
import { describeFlow } from '../../../i18n/describe-flow';
import { joinDetails } from '../../../i18n/join-details';
import type { PdfBlock, TableRow } from '../../../ui/pdf/pdf-content';
import { createTitledTable } from '../titled-table';
import {
  describeCounter,
  describeReportRemarks,
  listFigureCells,
  listFigureColumns,
} from './describe-figures';
import type { ReportContext } from './report-context';

interface MeterSummary {
  meter: Meter;
  figures: PeriodFigures;
}

function createMeterRow(context: ReportContext, { meter, figures }: MeterSummary): TableRow {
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
      ...listFigureCells(context, meter, figures),
    ],
  };
}

function joinNames(meters: readonly Meter[]): string {
  return meters.map(({ name }) => name).join(', ');
}

export function listSummaryBlocks(context: ReportContext): PdfBlock[] {
  const { t, formatter, scope, options } = context;
  const { household, meters } = scope;
  const summaries = meters.map((meter) => ({
    meter,
    figures: measureFigures(household, meter, getUseRange(scope, meter) ?? scope.range),
  }));
  const rows = summaries.map((summary) => createMeterRow(context, summary));
  const notes: string[] = [t('report.useNote')];

  const priced = summaries.filter(({ figures }) => options.includesCosts && figures.cost !== null);
  const pricedMeters = priced.map(({ meter }) => meter);
  if (priced.length > 0) notes.push(t('report.costNote'));
  if (priced.some(({ figures }) => (figures.cost ?? 0) < 0)) notes.push(t('report.earningsNote'));
  if (priced.length > 1) {
    const { total, omittedMeters, alternatingMeters } = measureTotalCost(
      household,
      pricedMeters,
      scope.range,
    );
    rows.push({
      isTotal: true,
      cells: [t('billing.total'), '', '', '', formatter.formatMoney(total)],
    });
    if (omittedMeters.length > 0)
      notes.push(t('report.totalNote', { names: joinNames(omittedMeters) }));
    if (alternatingMeters.length > 0)
      notes.push(t('report.alternatingNote', { names: joinNames(alternatingMeters) }));
  }

  const [useColumn, ...otherColumns] = listFigureColumns(context);
  const isAllConsumption = meters.every(
    (meter) => getMeterFlow(household, meter) === 'consumption',
  );
  const columns = [
    { title: t('report.columns.meter'), flex: 5 },
    { title: t('report.columns.period'), flex: 5.6 },
    isAllConsumption ? useColumn : { ...useColumn, title: t('report.columns.quantity') },
    ...otherColumns,
  ];
  return [
    ...createTitledTable(t, { title: t('report.summary'), columns, rows }),
    { type: 'paragraph', style: 'detail', text: notes.join(' ') },
  ];
}
