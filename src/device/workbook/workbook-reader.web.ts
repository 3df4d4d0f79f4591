import type { WorkbookReader } from '../../domain/import/file/read-sheets';
import { ImportRefusal } from '../../domain/import/refusal';
import type { JobControl } from '../../domain/job-control';
import { waitUnlessCancelled } from '../../domain/job-stage';
import type { WorkbookResponse } from './workbook-worker';

/** Reads in a worker, because SheetJS parses a whole workbook in one call. */
export function createWorkbookReader(control: JobControl): WorkbookReader {
  return async (file) => {
    const worker = new Worker(new URL('./workbook-worker', window.location.href));
    const pendingResponse = new Promise<WorkbookResponse>((resolve, reject) => {
      worker.onmessage = (event: MessageEvent<WorkbookResponse>) => resolve(event.data);
      worker.onerror = () => reject(new Error('The workbook worker script did not load'));
    });
    worker.postMessage(file);
    const response = await waitUnlessCancelled(control, pendingResponse).finally(() =>
      worker.terminate(),
    );
    if ('refusalCause' in response) throw new ImportRefusal(response.refusalCause);
    return response.sheets;
  };
}
