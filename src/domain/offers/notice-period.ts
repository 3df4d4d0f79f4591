import { object, string, type ObjectSchema } from 'yup';

import { localDateSchema } from '../field-schemas';
import { addDays, addMonths, type LocalDate } from '../time/local-date';

/** The keys are ISO 8601 durations. */
export const NOTICE_DURATIONS = {
  P2W: { unit: 'week', count: 2 },
  P4W: { unit: 'week', count: 4 },
  P1M: { unit: 'month', count: 1 },
  P6W: { unit: 'week', count: 6 },
  P2M: { unit: 'month', count: 2 },
  P3M: { unit: 'month', count: 3 },
  P6M: { unit: 'month', count: 6 },
  P9M: { unit: 'month', count: 9 },
} as const;

export type NoticeDuration = keyof typeof NOTICE_DURATIONS;

export const NOTICE_DURATION_KEYS = Object.keys(NOTICE_DURATIONS) as NoticeDuration[];

export interface NoticePeriod {
  /** The last day of the minimum term. Unlike `Contract.endsOn`, it does not end the billing. */
  termEndsOn: LocalDate;
  duration: NoticeDuration;
}

export const noticePeriodSchema: ObjectSchema<NoticePeriod> = object({
  termEndsOn: localDateSchema,
  duration: string().defined().oneOf(NOTICE_DURATION_KEYS),
});

/** Returns the last day after which the whole notice period still fits into the term. */
export function getNoticeDeadline({ termEndsOn, duration }: NoticePeriod): LocalDate {
  const { unit, count } = NOTICE_DURATIONS[duration];
  if (unit === 'week') return addDays(termEndsOn, -7 * count);
  return addDays(addMonths(addDays(termEndsOn, 1), -count), -1);
}
