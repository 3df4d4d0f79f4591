import type { Store } from '../../db/store';
import type { Device } from '../../device/device';
import type { JobControl } from '../../domain/job-control';
import { createStageControl } from '../../domain/job-stage';
import type { Instant } from '../../domain/time/time-range';
import type { Language } from '../../i18n/language';
import type { ChartLocale } from '../../ui/chart/chart-labels';

/** What creating a file needs from the running app. */
export interface ExportJob extends ChartLocale {
  language: Language;
  now: Instant;
  store: Store;
  loadPdfFonts: Device['loadPdfFonts'];
  control: JobControl;
}

/** Returns the job for a stage that takes the progress from `start` to `end`. */
export function createStageJob(job: ExportJob, start: number, end: number): ExportJob {
  return { ...job, control: createStageControl(job.control, start, end) };
}
