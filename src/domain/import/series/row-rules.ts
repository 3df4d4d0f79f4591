import { mixed, object, ValidationError } from 'yup';

import { EARLIEST_INSTANT, LATEST_INSTANT } from '../../field-schemas';
import { MAX_MICROS, type Micros } from '../../numbers/micros';
import { DAY_MS, type Instant } from '../../time/time-range';

// yup is too slow for 50,000 rows. The bulk pass calls these rules directly, and the schema names
// the rule that a refused row breaks.

/** Leaves room for the end of a period that is derived from the time. */
const LATEST_ROW_INSTANT = LATEST_INSTANT - 400 * DAY_MS;

export function isValidTime(instant: Instant = NaN): boolean {
  return instant >= EARLIEST_INSTANT && instant <= LATEST_ROW_INSTANT;
}

export function isValidValue(valueMicros: Micros = NaN): boolean {
  return Math.abs(valueMicros) <= MAX_MICROS;
}

const rowSchema = object({
  takenAt: mixed<Instant>().test({ name: 'badDate', test: (instant) => isValidTime(instant) }),
  valueMicros: mixed<Micros>().test({ name: 'badValue', test: (value) => isValidValue(value) }),
});

export function findRowProblem(row: {
  takenAt: Instant;
  valueMicros: Micros;
}): 'badDate' | 'badValue' | null {
  try {
    rowSchema.validateSync(row, { strict: true, abortEarly: false, disableStackTrace: true });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.some(({ type }) => type === 'badDate') ? 'badDate' : 'badValue';
  }
}
