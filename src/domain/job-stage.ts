import type { JobControl } from './job-control';

/** Returns the control for a stage that takes a job's progress from `start` to `end`. */
export function createStageControl(control: JobControl, start: number, end: number): JobControl {
  return {
    signal: control.signal,
    onProgress: (fraction) => control.onProgress?.(start + fraction * (end - start)),
  };
}
