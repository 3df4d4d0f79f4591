import type { ExportOptions } from '../../../domain/export/export-options';
import type { ExportScope } from '../../../domain/export/export-scope';
import type { ChartLocale } from '../../../ui/chart/chart-labels';

/** The input of every part of the PDF report. */
export interface ReportContext extends ChartLocale {
  scope: ExportScope;
  options: ExportOptions;
}
