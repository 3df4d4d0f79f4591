import { mixed, object, type ObjectSchema } from 'yup';

import { isReadingBlock, type ReadingBlock } from '../backup/reading-block';
import { idSchema } from '../field-schemas';
import type { Reading } from '../readings/reading';

/** Keeps a record within one sync batch, even if each reading has a note of maximum length. */
export const MAX_READINGS_PER_CONFLICT = 100;

/** Readings that lost to a concurrent edit. As a record, it shows on every device until resolved. */
export interface ReadingConflict {
  id: string;
  meterId: string;
  losingReadings: ReadingBlock;
}

export const readingConflictSchema: ObjectSchema<ReadingConflict> = object({
  id: idSchema,
  meterId: idSchema,
  losingReadings: mixed(isReadingBlock).defined(),
});

/** False if `winner` holds everything that a user entered in `loser`. */
export function hasLostContent(loser: Reading, winner: Reading): boolean {
  return (
    loser.valueMicros !== winner.valueMicros ||
    loser.endsAt !== winner.endsAt ||
    (loser.note !== null && loser.note !== winner.note)
  );
}
