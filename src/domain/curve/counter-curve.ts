import { getStepMicros, type CounterLog } from '../readings/counter-log';
import type { Curve } from './curve';
import { buildCurve } from './curve-builder';

/** Returns the use from each point to the next, with NaN for an unexplained decrease. */
function listStepMicros(log: CounterLog, mayRunBackwards: boolean): Float64Array {
  const { valueMicros } = log.points;
  const pointCount = valueMicros.length;
  const steps = new Float64Array(Math.max(0, pointCount - 1));
  for (let index = 1; index < pointCount; index++) {
    let stepMicros = valueMicros[index] - valueMicros[index - 1];
    // Only a decrease can be a rollover, and a call for each point is slow without a JIT.
    if (stepMicros < 0) {
      stepMicros = getStepMicros(log, index);
      if (stepMicros < 0 && !mayRunBackwards) stepMicros = NaN;
    }
    steps[index - 1] = stepMicros;
  }
  for (const index of log.newStartIndexes) steps[index - 1] = 0;
  return steps;
}

/** The points of an exchange share a minute, and form one point of the curve. */
function buildCurveAcrossExchanges(times: Float64Array, stepMicros: Float64Array): Curve {
  const pointCount = times.length;
  const edges = times.slice();
  const segmentMicros = new Float64Array(pointCount);
  let segmentCount = 0;
  for (let index = 1; index < pointCount; index++) {
    segmentMicros[segmentCount] += stepMicros[index - 1];
    const time = times[index];
    if (time !== edges[segmentCount] && time !== times[index + 1]) edges[++segmentCount] = time;
  }
  return buildCurve(edges.subarray(0, segmentCount + 1), segmentMicros);
}

/** An unexplained decrease becomes a gap, so that it never counts as negative use. */
export function buildCounterCurve(log: CounterLog, mayRunBackwards: boolean): Curve {
  const times = log.points.takenAt;
  const stepMicros = listStepMicros(log, mayRunBackwards);
  return log.newStartIndexes.size > 0
    ? buildCurveAcrossExchanges(times, stepMicros)
    : buildCurve(times, stepMicros);
}
