import { reportProgress, type JobControl } from '../job-control';

const TIME_SLICE_MS = 40;
const BATCH_ROW_COUNT = 2000;

/** Yields to the event loop once a time slice is used up. Throws if the job was cancelled. */
export type Checkpoint = () => Promise<void>;

/** The amount of work is unknown in advance, so the progress approaches 1 with each slice. */
export function createCheckpoint(control: JobControl = {}): Checkpoint {
  let sliceStart = Date.now();
  let sliceCount = 0;
  return async () => {
    if (Date.now() - sliceStart < TIME_SLICE_MS) return;
    sliceCount++;
    await reportProgress(control, sliceCount / (sliceCount + 5));
    sliceStart = Date.now();
  };
}

/** Calls `processRow` for each index below `rowCount`, with a checkpoint after each batch. */
export async function processRows(
  rowCount: number,
  checkpoint: Checkpoint,
  processRow: (rowIndex: number) => void,
): Promise<void> {
  for (let start = 0; start < rowCount; start += BATCH_ROW_COUNT) {
    const end = Math.min(rowCount, start + BATCH_ROW_COUNT);
    for (let rowIndex = start; rowIndex < end; rowIndex++) processRow(rowIndex);
    await checkpoint();
  }
}
