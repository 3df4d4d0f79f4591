import { EARLIEST_INSTANT, LATEST_INSTANT } from '../field-schemas';
import { MAX_MICROS, MAX_WHOLE_DIGITS } from '../numbers/micros';
import { READING_SOURCES, type Reading } from './reading';

function isIntegerBetween(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

/**
 * The write path and a restore share this check, so every stored reading can be restored. It is a
 * plain function, because yup takes seconds for 50,000 rows on a phone.
 */
export function isStorableReading(reading: Reading): boolean {
  const { takenAt, endsAt, rolloverDigits, temperature, note } = reading;
  return (
    isIntegerBetween(takenAt, EARLIEST_INSTANT, LATEST_INSTANT) &&
    isIntegerBetween(reading.valueMicros, -MAX_MICROS, MAX_MICROS) &&
    (endsAt === null || isIntegerBetween(endsAt, takenAt, LATEST_INSTANT)) &&
    (rolloverDigits === null || isIntegerBetween(rolloverDigits, 1, MAX_WHOLE_DIGITS)) &&
    (temperature === null || Number.isFinite(temperature)) &&
    (note === null || typeof note === 'string') &&
    READING_SOURCES.includes(reading.source)
  );
}
