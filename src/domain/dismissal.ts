import { object, type ObjectSchema } from 'yup';

import { idSchema, instantSchema } from './field-schemas';
import type { Instant } from './time/time-range';

/** A dismissed notice. It is a record of its own, so that a sync cannot let it replace an edit. */
export interface Dismissal {
  /** Derived from the notice's subject, so that a later dismissal replaces the earlier one. */
  id: string;
  meterId: string;
  /** The end of the time that the notice was about. */
  until: Instant;
}

export const dismissalSchema: ObjectSchema<Dismissal> = object({
  id: idSchema,
  meterId: idSchema,
  until: instantSchema,
});

export function getDismissedUntil(dismissals: readonly Dismissal[], id: string): Instant {
  return dismissals.find((dismissal) => dismissal.id === id)?.until ?? -Infinity;
}
