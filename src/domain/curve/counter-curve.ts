import { getStepMicros, type CounterLog } from '../readings/counter-log';
import type { Curve } from './curve';
import { CurveBuilder } from './curve-builder';

/** An unexplained decrease becomes a gap, so that it never counts as negative use. */
export function buildCounterCurve(log: CounterLog, mayRunBackwards: boolean): Curve {
  const builder = new CurveBuilder();
  const times = log.points.takenAt;
  let segmentStart = times[0];
  let useMicros = 0;
  let hasDecrease = false;

  for (let index = 1; index < times.length; index++) {
    const stepMicros = getStepMicros(log, index);
    useMicros += stepMicros;
    hasDecrease ||= stepMicros < 0;

    // Points that share a minute form one point of the curve.
    const time = times[index];
    if (time === segmentStart || time === times[index + 1]) continue;

    if (mayRunBackwards || !hasDecrease) builder.addSegment(segmentStart, time, useMicros);
    segmentStart = time;
    useMicros = 0;
    hasDecrease = false;
  }
  return builder.toCurve();
}
