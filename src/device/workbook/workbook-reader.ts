import { readWorkbookInThread, type WorkbookReader } from '../../domain/import/file/read-sheets';
import type { JobControl } from '../../domain/job-control';

/** React Native has no Web Workers. */
export const createWorkbookReader: (control: JobControl) => WorkbookReader = () =>
  readWorkbookInThread;
