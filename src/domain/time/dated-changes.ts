import { greatest } from 'd3-array';

import type { LocalDate } from './local-date';

/** Returns the latest change up to `date`. `changes` may be in any order. */
export function findChangeInForce<Change extends { from: LocalDate }>(
  changes: readonly Change[],
  date: LocalDate,
): Change | undefined {
  return greatest(
    changes.filter((change) => change.from <= date),
    (change) => change.from,
  );
}
