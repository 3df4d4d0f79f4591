import {
  countExportedReadings,
  getDataRange,
  getUseRange,
  MAX_PDF_READINGS,
  type ExportScope,
} from './export-scope';

export const ANALYSIS_UNITS = ['day', 'week', 'month', 'quarter', 'year'] as const;
export type AnalysisUnit = (typeof ANALYSIS_UNITS)[number];

export interface ExportOptions {
  format: 'pdf' | 'csv';
  csvContent: 'readings' | 'analysis';
  /** The period of one row of the analysis CSV. */
  analysisUnit: AnalysisUnit;
  // The optional parts of the PDF.
  includesCharts: boolean;
  includesCosts: boolean;
  includesReadings: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  format: 'pdf',
  csvContent: 'readings',
  analysisUnit: 'month',
  includesCharts: true,
  includesCosts: true,
  includesReadings: true,
};

export type ExportProblem = 'noMeters' | 'noReadings' | 'onlyVirtual' | 'noUse' | 'tooManyReadings';

/** Returns why the export would be empty or too large, without querying the database. */
export function findExportProblem(
  scope: ExportScope,
  { format, csvContent, includesReadings }: ExportOptions,
): ExportProblem | null {
  const { meters } = scope;
  if (meters.length === 0) return 'noMeters';
  if (!getDataRange(scope)) return 'noReadings';

  const readingCount = countExportedReadings(scope);
  if (format === 'pdf')
    return includesReadings && readingCount > MAX_PDF_READINGS ? 'tooManyReadings' : null;
  if (csvContent === 'analysis')
    return meters.some((meter) => getUseRange(scope, meter)) ? null : 'noUse';
  if (meters.every((meter) => meter.mode === 'virtual')) return 'onlyVirtual';
  return readingCount === 0 ? 'noReadings' : null;
}
