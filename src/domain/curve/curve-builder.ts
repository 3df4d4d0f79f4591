import type { Instant } from '../time/time-range';
import type { Curve } from './curve';

/** Collects segments of known use, in time order. The time between two segments becomes a gap. */
export class CurveBuilder {
  private readonly times: number[] = [];
  private readonly totals: number[] = [];
  private readonly coveredTimes: number[] = [];
  private lastTime = -Infinity;
  private totalMicros = 0;
  private coveredMs = 0;

  /** Requires `start < end`, and `start` not before the previous segment's end. */
  addSegment(start: Instant, end: Instant, useMicros: number): void {
    if (start !== this.lastTime) this.addPoint(start);
    this.totalMicros += useMicros;
    this.coveredMs += end - start;
    this.addPoint(end);
  }

  toCurve(): Curve {
    return {
      times: new Float64Array(this.times),
      totalMicros: new Float64Array(this.totals),
      coveredMs: new Float64Array(this.coveredTimes),
    };
  }

  private addPoint(time: Instant): void {
    this.lastTime = time;
    this.times.push(time);
    this.totals.push(this.totalMicros);
    this.coveredTimes.push(this.coveredMs);
  }
}
