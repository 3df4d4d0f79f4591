import type { SharedFile } from '../../device/files/file-types';
import {
  estimateAnalysisRowCount,
  generateAnalysisCsvRows,
} from '../../domain/export/analysis-csv';
import { CSV_MIME_TYPE } from '../../domain/export/csv-writer';
import { encodeCsv } from '../../domain/export/encode-csv';
import type { AnalysisUnit, ExportOptions } from '../../domain/export/export-options';
import type { ExportScope } from '../../domain/export/export-scope';
import { generateReadingsCsvRows } from '../../domain/export/readings-csv';
import { toFileName } from '../../domain/file-name';
import { createStageControl } from '../../domain/job-stage';
import { toLocalDate } from '../../domain/time/local-date';
import { createPdfFile } from './create-pdf-file';
import { createStageJob, type ExportJob } from './export-job';
import { loadReadings } from './load-readings';
import { describeRemarks } from './report/describe-figures';
import { listReportBlocks } from './report/report-blocks';

/** The meter's name comes last, because a file name is cut at its end. */
function createFileTitle(job: ExportJob, { meters }: ExportScope, subject: string): string {
  const title = `${subject} ${toLocalDate(job.now, job.formatter.timeZone)}`;
  return meters.length === 1 ? `${title} ${meters[0].name}` : title;
}

async function encodeReadingsCsv(job: ExportJob, scope: ExportScope): Promise<Uint8Array> {
  const { store, language, formatter, control } = job;
  const { household, meters, range } = scope;
  const readings = await loadReadings(store, scope, createStageControl(control, 0, 0.2));
  const rows = generateReadingsCsvRows(household, meters, readings, { language, range });
  return encodeCsv(
    { rows, estimatedRowCount: readings.length },
    formatter.decimalMark,
    createStageControl(control, 0.2, 1),
  );
}

function encodeAnalysisCsv(
  { t, formatter, control }: ExportJob,
  scope: ExportScope,
  unit: AnalysisUnit,
): Promise<Uint8Array> {
  const rows = generateAnalysisCsvRows(scope, unit, {
    getColumnTitle: (column) => t(`report.columns.${column}`),
    describeFlow: (flow) => t(`chartTexts.series.${flow}`),
    describeRemarks: (remarks) => describeRemarks(t, remarks),
  });
  const estimatedRowCount = estimateAnalysisRowCount(scope, unit);
  return encodeCsv({ rows, estimatedRowCount }, formatter.decimalMark, control);
}

/** Requires that `findExportProblem(scope, options)` is null. */
export async function createExportFile(
  job: ExportJob,
  scope: ExportScope,
  options: ExportOptions,
): Promise<SharedFile> {
  const { t } = job;
  if (options.format === 'pdf') {
    const blocks = await listReportBlocks(createStageJob(job, 0, 0.3), scope, options);
    const title = createFileTitle(job, scope, t('report.title'));
    return createPdfFile(createStageJob(job, 0.3, 1), title, blocks);
  }

  const bytes =
    options.csvContent === 'readings'
      ? await encodeReadingsCsv(job, scope)
      : await encodeAnalysisCsv(job, scope, options.analysisUnit);
  const title = createFileTitle(job, scope, t(`export.csvContents.${options.csvContent}`));
  return { name: toFileName(title, 'csv'), mimeType: CSV_MIME_TYPE, bytes };
}
