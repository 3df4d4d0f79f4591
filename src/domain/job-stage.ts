import { JobCancelledError, type JobControl } from './job-control';

/** Returns the control for a stage that takes a job's progress from `start` to `end`. */
export function createStageControl(control: JobControl, start: number, end: number): JobControl {
  return {
    signal: control.signal,
    onProgress: (fraction) => control.onProgress?.(start + fraction * (end - start)),
  };
}

/** Lets a job be cancelled during a stage that cannot be interrupted, such as a download. */
export function waitUnlessCancelled<Result>(
  control: JobControl,
  stage: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    control.signal?.addEventListener('abort', () => reject(new JobCancelledError()));
    stage.then(resolve, reject);
  });
}
