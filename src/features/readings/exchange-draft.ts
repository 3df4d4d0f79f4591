import { router, type Href } from 'expo-router';
import { array, boolean, object, type ObjectSchema } from 'yup';

import { instantSchema } from '../../domain/field-schemas';
import { readingSchema, type Reading } from '../../domain/readings/reading';
import type { Instant } from '../../domain/time/time-range';

/** Unsaved readings that only an exchange explains. They are saved together with it. */
export interface ExchangeDraft {
  readings: Reading[];
  /** Whether the readings precede the exchange. */
  isOldMeter: boolean;
  replacedTakenAt: Instant | null;
}

const draftSchema: ObjectSchema<ExchangeDraft> = object({
  readings: array(readingSchema).defined().min(1),
  isOldMeter: boolean().defined(),
  replacedTakenAt: instantSchema.nullable(),
}).json();

/** The draft is a route parameter, so it survives a reload. */
export function getExchangeHref(draft: ExchangeDraft): Href {
  const [{ meterId }] = draft.readings;
  // The router decodes a parameter twice, which would alter a note that contains "%41".
  const json = JSON.stringify(draft).replaceAll('%', '\\u0025');
  return { pathname: `/meters/${meterId}/exchange`, params: { draft: json } };
}

/** Replaces the current screen. */
export function openExchangeForReadings(draft: ExchangeDraft): void {
  router.replace(getExchangeHref(draft));
}

export function parseExchangeDraft(parameter: string | undefined): ExchangeDraft | null {
  return parameter !== undefined && draftSchema.isValidSync(parameter)
    ? draftSchema.cast(parameter)
    : null;
}
