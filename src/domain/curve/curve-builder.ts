import type { Instant } from '../time/time-range';
import type { Curve } from './curve';

/**
 * `edges` increase strictly. `segmentMicros[index]` is the use between the edges at `index` and
 * `index + 1`, or NaN if it is unknown.
 */
export function buildCurve(edges: ArrayLike<Instant>, segmentMicros: ArrayLike<number>): Curve {
  const edgeCount = edges.length;
  const times = new Float64Array(edgeCount);
  const totalMicros = new Float64Array(edgeCount);
  const coveredMs = new Float64Array(edgeCount);
  let pointCount = 0;
  let runningMicros = 0;
  let runningMs = 0;
  let followsGap = true;
  let end = edges[0];

  for (let index = 1; index < edgeCount; index++) {
    const start = end;
    end = edges[index];
    const useMicros = segmentMicros[index - 1];
    if (Number.isNaN(useMicros)) {
      followsGap = true;
      continue;
    }
    if (followsGap) {
      times[pointCount] = start;
      totalMicros[pointCount] = runningMicros;
      coveredMs[pointCount++] = runningMs;
      followsGap = false;
    }
    runningMicros += useMicros;
    runningMs += end - start;
    times[pointCount] = end;
    totalMicros[pointCount] = runningMicros;
    coveredMs[pointCount++] = runningMs;
  }
  return {
    times: times.subarray(0, pointCount),
    totalMicros: totalMicros.subarray(0, pointCount),
    coveredMs: coveredMs.subarray(0, pointCount),
  };
}

/**
 * Collects the input of `buildCurve` where the segment count is not known in advance. The time
 * between two segments becomes a gap.
 */
export class CurveBuilder {
  private readonly edges: Instant[] = [];
  private readonly segmentMicros: number[] = [];
  private lastEnd: Instant | null = null;

  /** Requires `start < end`, and `start` not before the previous segment's end. */
  addSegment(start: Instant, end: Instant, useMicros: number): void {
    if (start !== this.lastEnd) {
      if (this.lastEnd !== null) this.segmentMicros.push(NaN);
      this.edges.push(start);
    }
    this.segmentMicros.push(useMicros);
    this.edges.push(end);
    this.lastEnd = end;
  }

  toCurve(): Curve {
    return buildCurve(this.edges, this.segmentMicros);
  }
}
