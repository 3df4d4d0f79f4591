import { inferRolloverDigits } from '../../readings/check-reading';
import { subtractCounterValues } from '../../readings/counter-log';
import { hasWord } from '../cells/vocabulary';
import { isExchangeValue, isImported, isSteepDrop, type Point } from './counter-points';
import { isPlausibleUse } from './plausible-use';

/** The most consecutive values that can be one fault, such as a sensor that reported 0. */
const MAX_RUN_LENGTH = 200;
const MAX_SPIKE_LENGTH = 3;

export type DropExplanation =
  | { type: 'exchange' }
  | { type: 'rollover'; rolloverDigits: number }
  /** `count` values from the drop on are too low. */
  | { type: 'tooLow'; count: number }
  /** `count` values before the drop are too high. */
  | { type: 'tooHigh'; count: number };

/** `points[index]` is lower than the last of the `accepted` points before it. */
export interface Drop {
  accepted: readonly Point[];
  points: readonly Point[];
  index: number;
}

/** Consecutive imported values whose removal would restore the order. */
interface Run {
  count: number;
  /** The value beyond the run, if it is in order with the other side of the drop. */
  boundary: Point | null;
  /** False if a stored value or an exchange ends the run too early. */
  isRemovable: boolean;
}

function measureRun(
  getPoint: (offset: number) => Point | undefined,
  isOutOfOrder: (point: Point) => boolean,
): Run {
  for (let count = 0; ; count++) {
    const point = getPoint(count);
    if (!point || !isOutOfOrder(point))
      return { count, boundary: point ?? null, isRemovable: true };
    if (count === MAX_RUN_LENGTH || !isImported(point) || isExchangeValue(point)) {
      return { count, boundary: null, isRemovable: false };
    }
  }
}

/** Of two neighbors that contradict each other, the outlier is further from their surroundings' trend. */
function isHighValueOutlier({ accepted, points, index }: Drop): boolean {
  const before = accepted.at(-2);
  const after = points.at(index + 1);
  const [first, second] = before
    ? [before, after ?? accepted.at(-3)]
    : [after, points.at(index + 2)];
  if (!first || !second || first.takenAt === second.takenAt) return false;
  const rate = (second.valueMicros - first.valueMicros) / (second.takenAt - first.takenAt);
  const getDeviation = ({ takenAt, valueMicros }: Point): number =>
    Math.abs(valueMicros - first.valueMicros - rate * (takenAt - first.takenAt));
  return getDeviation(accepted[accepted.length - 1]) > getDeviation(points[index]);
}

function mentionsExchange(previous: Point, point: Point): boolean {
  const entries = [previous, point].filter(isImported);
  const serials = new Set(entries.flatMap(({ serial }) => serial ?? []));
  return serials.size > 1 || entries.some(({ note }) => note !== null && hasWord(note, 'exchange'));
}

function findRolloverDigits(
  { accepted, points, index }: Drop,
  wholeDigits: number | null,
): number | null {
  const previous = accepted[accepted.length - 1];
  const point = points[index];
  const digits = inferRolloverDigits(wholeDigits, previous.valueMicros, point.valueMicros);
  if (
    digits === null ||
    !isImported(point) ||
    isExchangeValue(point) ||
    point.takenAt === previous.takenAt ||
    point.valueMicros < 0
  )
    return null;
  const useMicros = subtractCounterValues(point.valueMicros, previous.valueMicros, digits);
  return isPlausibleUse(accepted, useMicros, point.takenAt) === false ? null : digits;
}

/** Finds the explanation that discards the fewest values. */
export function explainDrop(drop: Drop, wholeDigits: number | null): DropExplanation {
  const { accepted, points, index } = drop;
  const previous = accepted[accepted.length - 1];
  const point = points[index];
  const low = measureRun(
    (offset) => points[index + offset],
    ({ valueMicros }) => valueMicros < previous.valueMicros,
  );
  const high = measureRun(
    (offset) => accepted[accepted.length - 1 - offset],
    ({ valueMicros }) => valueMicros > point.valueMicros,
  );
  const isSteep = isSteepDrop(previous, point);

  // A new counter reaches the old one's value gradually. A fault ends with a jump back to it.
  const jumpsBack = low.boundary !== null && isSteepDrop(previous, points[index + low.count - 1]);
  if (!jumpsBack && mentionsExchange(previous, point)) return { type: 'exchange' };

  const isOutlier = ({ count, boundary, isRemovable }: Run): boolean =>
    isRemovable && (count === 1 || (boundary !== null && !isSteep));
  const isSpike =
    high.boundary !== null &&
    high.count <= MAX_SPIKE_LENGTH &&
    !isSteepDrop(point, high.boundary) &&
    point.valueMicros > 0;
  const isAllZero =
    low.isRemovable &&
    points.slice(index, index + low.count).every(({ valueMicros }) => valueMicros <= 0);
  const lowCost = isOutlier(low) || jumpsBack || isAllZero ? low.count : Infinity;
  const highCost = (isOutlier(high) || isSpike) && !isAllZero ? high.count : Infinity;

  const continuesEarlierValue = point.valueMicros >= (accepted.at(-2)?.valueMicros ?? Infinity);
  const isBracketed = (lowCost < Infinity && low.boundary !== null) || continuesEarlierValue;
  const rolloverDigits = isBracketed || isAllZero ? null : findRolloverDigits(drop, wholeDigits);
  if (rolloverDigits !== null) return { type: 'rollover', rolloverDigits };
  if (lowCost === Infinity && highCost === Infinity) return { type: 'exchange' };
  const isHighOutlier =
    lowCost === highCost ? lowCost === 1 && isHighValueOutlier(drop) : highCost < lowCost;
  return isHighOutlier
    ? { type: 'tooHigh', count: high.count }
    : { type: 'tooLow', count: low.count };
}
