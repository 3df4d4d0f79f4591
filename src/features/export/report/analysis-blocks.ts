import { getArrangedChart } from '../../../domain/charts/chart-arrangement';
import { computeChart, isChartData, type ChartId } from '../../../domain/charts/chart-catalog';
import { NOMINAL_PERIOD_MS, type ChartContext } from '../../../domain/charts/chart-context';
import { createExportChartContext, generatePeriodFigures } from '../../../domain/export/analysis';
import { getUseRange } from '../../../domain/export/export-scope';
import type { Meter } from '../../../domain/meters/meter';
import { earnsIncome, getMeterFlow } from '../../../domain/solar/meter-flow';
import { describeFlow } from '../../../i18n/describe-flow';
import { createChartGeometry } from '../../../ui/chart/chart-geometry';
import { describeRange } from '../../../ui/chart/chart-labels';
import { listLegendEntries } from '../../../ui/chart/chart-legend';
import { describeFinding, describeScope, getChartTitle } from '../../../ui/chart/describe-chart';
import type { PdfBlock, PdfChart } from '../../../ui/pdf/pdf-content';
import { CHART_OPTIONS } from '../../../ui/pdf/pdf-style';
import { createTitledTable } from '../titled-table';
import {
  describeReportRemarks,
  listFigureColumns,
  listMoneyCells,
  listUseCells,
} from './describe-figures';
import type { ReportContext } from './report-context';

const MAX_DAILY_CHART_MS = 2 * NOMINAL_PERIOD_MS.month;
const MAX_MONTHLY_TABLE_MS = 2 * NOMINAL_PERIOD_MS.year;

/** Lays out the first of `chartIds` that has data. */
function findFirstChart(
  context: ReportContext,
  chartContext: ChartContext,
  chartIds: readonly ChartId[],
): PdfChart | null {
  for (const chartId of chartIds) {
    const data = computeChart(chartContext, chartId);
    if (!isChartData(data)) continue;
    const chart = getArrangedChart(chartContext.household.chartConfigs, chartId);
    return {
      title: getChartTitle(context.t, chart, chartContext.flow),
      captions: [describeFinding(context, data), describeScope(context, data)],
      geometry: createChartGeometry(context, data, CHART_OPTIONS),
      legend: listLegendEntries(context, data, CHART_OPTIONS.palette),
    };
  }
  return null;
}

/** Uses only charts that show nothing outside the exported range. */
export function listChartBlocks(context: ReportContext, meter: Meter): PdfBlock[] {
  const chartContext = createExportChartContext(context.scope, meter);
  if (!chartContext) return [];
  const { start, end } = chartContext.range;
  const units = (['Day', 'Month', 'Year'] as const).filter(
    (unit) => unit !== 'Day' || end - start <= MAX_DAILY_CHART_MS,
  );
  const useChartIds = units.map((unit): ChartId => `consumptionPer${unit}`);
  const costChartIds = context.options.includesCosts
    ? units.map((unit): ChartId => `costsPer${unit}`)
    : [];
  const charts = [
    findFirstChart(context, chartContext, useChartIds),
    findFirstChart(context, chartContext, [...costChartIds, 'continuousConsumption']),
  ].filter((chart) => chart !== null);
  return charts.length > 0 ? [{ type: 'charts', charts }] : [];
}

export function listPeriodTableBlocks(context: ReportContext, meter: Meter): PdfBlock[] {
  const { t, formatter, scope } = context;
  const useRange = getUseRange(scope, meter);
  if (!useRange) return [];
  const unit = useRange.end - useRange.start > MAX_MONTHLY_TABLE_MS ? 'year' : 'month';
  const flow = getMeterFlow(scope.household, meter);
  const isIncome = earnsIncome(flow);
  const rows = [...generatePeriodFigures(scope, meter, unit)].map((figures) => ({
    cells: [
      describeRange(context, figures.period),
      describeReportRemarks(context, figures),
      ...listUseCells(context, meter, figures),
      ...listMoneyCells(context, figures, (cost) => formatter.formatMoney(isIncome ? -cost : cost)),
    ],
  }));
  // A single period would repeat the summary.
  if (rows.length < 2) return [];
  const hasRemarks = rows.some(({ cells: [, remarks] }) => remarks !== '');
  return createTitledTable(t, {
    title: t(`report.periodTitles.${unit}`),
    columns: [
      { title: t('report.columns.period'), flex: 5 },
      { title: hasRemarks ? t('report.columns.remarks') : '', flex: 5.6 },
      ...listFigureColumns(context, {
        use: describeFlow(t, flow) ?? t('report.columns.use'),
        money: t(isIncome ? 'chartTexts.series.income' : 'report.columns.cost'),
      }),
    ],
    rows,
  });
}
