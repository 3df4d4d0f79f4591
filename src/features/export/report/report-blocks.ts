import type { ExportOptions } from '../../../domain/export/export-options';
import { ALL_TIME, getDataRange, type ExportScope } from '../../../domain/export/export-scope';
import { reportProgress } from '../../../domain/job-control';
import { createStageControl } from '../../../domain/job-stage';
import type { Meter } from '../../../domain/meters/meter';
import { joinDetails } from '../../../i18n/join-details';
import { ensureContrast, GRAPHIC_CONTRAST } from '../../../ui/color-contrast';
import type { PdfBlock } from '../../../ui/pdf/pdf-content';
import { PRINT_PALETTE } from '../../../ui/pdf/pdf-style';
import { createStageJob, type ExportJob } from '../export-job';
import { loadReadings } from '../load-readings';
import { listChartBlocks, listPeriodTableBlocks } from './analysis-blocks';
import { listBillBlocks, listReportedBills } from './bill-blocks';
import { describeCounter } from './describe-figures';
import { listEconomyFigureBlocks, listPurchaseTableBlocks } from './purchase-blocks';
import { listCounterFigureBlocks, listReadingTableBlocks } from './reading-blocks';
import type { ReportContext } from './report-context';
import { listSolarBlocks } from './solar-blocks';
import { listSummaryBlocks } from './summary-blocks';

function createTitle({ t, formatter, scope }: ReportContext): PdfBlock {
  const range = scope.range === ALL_TIME ? getDataRange(scope) : scope.range;
  return {
    type: 'heading',
    level: 'title',
    text: t('report.title'),
    subtitle: range ? formatter.formatDateRange(range) : undefined,
  };
}

function createMeterHeading(context: ReportContext, meter: Meter): PdfBlock {
  const group = context.scope.household.groups.find(({ id }) => id === meter.groupId);
  return {
    type: 'heading',
    level: 'section',
    text: meter.name,
    subtitle: joinDetails([group?.name, describeCounter(context, meter)]),
    ruleColor: ensureContrast(meter.color, PRINT_PALETTE.surface, GRAPHIC_CONTRAST),
  };
}

/** Returns no section for a meter without data, whose row in the summary says so. */
async function listMeterBlocks(
  { store, control }: ExportJob,
  context: ReportContext,
  meter: Meter,
): Promise<PdfBlock[]> {
  const { scope, options } = context;
  const blocks = [
    ...listCounterFigureBlocks(context, meter),
    ...listEconomyFigureBlocks(context, meter),
  ];
  await reportProgress(control, 0);
  if (options.includesCharts) blocks.push(...listChartBlocks(context, meter));
  blocks.push(...listPeriodTableBlocks(context, meter));

  const bills = options.includesCosts ? listReportedBills(scope, meter) : [];
  const billControl = createStageControl(control, 0.2, 0.4);
  for (const [index, bill] of bills.entries()) {
    await reportProgress(billControl, index / bills.length);
    blocks.push(...listBillBlocks(context, bill));
  }

  if (options.includesReadings) {
    const meterScope = { ...scope, meters: [meter] };
    const readings = await loadReadings(store, meterScope, createStageControl(control, 0.4, 0.5));
    const tableControl = createStageControl(control, 0.5, 1);
    blocks.push(...(await listReadingTableBlocks(context, meter, readings, tableControl)));
    blocks.push(...listPurchaseTableBlocks(context, meter));
  }
  return blocks.length > 0 ? [createMeterHeading(context, meter), ...blocks] : [];
}

export async function listReportBlocks(
  job: ExportJob,
  scope: ExportScope,
  options: ExportOptions,
): Promise<PdfBlock[]> {
  const context = { t: job.t, formatter: job.formatter, scope, options };
  const meterCount = scope.meters.length;
  const meterBlocks: PdfBlock[] = [];
  for (const [index, meter] of scope.meters.entries()) {
    const meterJob = createStageJob(job, index / meterCount, (index + 1) / meterCount);
    meterBlocks.push(...(await listMeterBlocks(meterJob, context, meter)));
  }
  // The summary is calculated last, when every meter's curves are cached.
  return [
    createTitle(context),
    ...listSummaryBlocks(context),
    ...listSolarBlocks(context),
    ...meterBlocks,
  ];
}
