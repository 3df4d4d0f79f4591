/** Lets long work report progress, be cancelled, and leave time for the user interface. */
export interface JobControl {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class JobCancelledError extends Error {
  constructor() {
    super('The job was cancelled through its AbortSignal');
  }
}

/** Call between slices of work. Yields to the event loop, and throws if the job was cancelled. */
export async function reportProgress(control: JobControl, fraction: number): Promise<void> {
  control.onProgress?.(fraction);
  await new Promise((resolve) => setTimeout(resolve));
  if (control.signal?.aborted) throw new JobCancelledError();
}
