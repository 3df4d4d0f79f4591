import { isExchangeValue, isImported, type Point } from './counter-points';
import type { Drop, DropExplanation } from './explain-drop';

export type Resolution = 'exchange' | 'rollover' | 'backwards' | 'keep' | 'skip';

/** Something in a counter's values that the user should see, and may resolve otherwise. */
export interface Finding {
  key: string;
  type: DropExplanation['type'] | 'unusuallyHigh' | 'levelOutlier';
  /** The values on both sides of the drop or jump. */
  previous: Point;
  next: Point;
  /** The proposal comes first. */
  choices: Resolution[];
  resolution: Resolution;
}

/** Lists the ways to resolve a drop, the proposal first. */
export function listChoices(
  { type }: DropExplanation,
  { accepted, points, index }: Drop,
): Resolution[] {
  const previous = accepted[accepted.length - 1];
  const point = points[index];
  const sharesMinuteWithExchange = [previous, ...points.slice(index, index + 2)].some(
    (other) => other.takenAt === point.takenAt && isExchangeValue(other),
  );
  const isReading = !isExchangeValue(point);
  const isSameMinute = previous.takenAt === point.takenAt;
  const isPossible: Record<Resolution, boolean> = {
    rollover: type === 'rollover',
    // A minute holds at most one exchange.
    exchange: !sharesMinuteWithExchange,
    skip: type === 'tooHigh' || (isImported(point) && isReading),
    backwards: !isSameMinute || !isReading || isExchangeValue(previous),
    keep: false,
  };
  const preference: Resolution[] =
    type === 'tooLow' || type === 'tooHigh'
      ? ['skip', 'exchange', 'backwards']
      : ['rollover', 'exchange', 'skip', 'backwards'];
  return preference.filter((resolution) => isPossible[resolution]);
}
