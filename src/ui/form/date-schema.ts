import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { EARLIEST_INSTANT, LATEST_INSTANT } from '../../domain/field-schemas';
import { createWallClock, isLocalDate } from '../../domain/time/local-date';

function isSupportedDate(date: string): boolean {
  return (
    isLocalDate(date) &&
    createWallClock(date) > EARLIEST_INSTANT &&
    createWallClock(date) < LATEST_INSTANT
  );
}

/** Validates the value of a `DateTimeField` in date mode. */
export function createDateSchema(t: TFunction, { isRequired = false } = {}): StringSchema<string> {
  return string()
    .defined()
    .test('required', t('form.dateRequired'), (date) => date !== '' || !isRequired)
    .test('supported', t('form.dateOutOfRange'), (date) => date === '' || isSupportedDate(date));
}

/** Validates two required sibling fields named `firstDay` and `lastDay`. */
export function createDayRangeSchemas(
  t: TFunction,
): Record<'firstDay' | 'lastDay', StringSchema<string>> {
  const dateSchema = createDateSchema(t, { isRequired: true });
  return {
    firstDay: dateSchema,
    lastDay: dateSchema.test(
      'order',
      t('form.endBeforeStart'),
      (lastDay, { parent }) =>
        lastDay === '' || lastDay >= (parent as { firstDay: string }).firstDay,
    ),
  };
}
