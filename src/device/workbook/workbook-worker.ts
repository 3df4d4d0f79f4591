import type { Sheet } from '../../domain/import/cells/cell';
import { readWorkbook, type WorkbookFile } from '../../domain/import/file/read-workbook';
import { ImportRefusal, type RefusalCause } from '../../domain/import/refusal';

export type WorkbookResponse = { sheets: Sheet[] } | { refusalCause: RefusalCause };

async function createResponse(file: WorkbookFile): Promise<WorkbookResponse> {
  try {
    return { sheets: await readWorkbook(file, () => Promise.resolve()) };
  } catch (error) {
    // An error loses its class on the way to the page.
    return {
      refusalCause: error instanceof ImportRefusal ? error.refusalCause : 'unreadableWorkbook',
    };
  }
}

self.onmessage = async ({ data }: MessageEvent<WorkbookFile>) =>
  self.postMessage(await createResponse(data));
