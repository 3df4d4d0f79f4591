import { number, string } from 'yup';

import { isDecimalString, MAX_MICROS } from './numbers/micros';
import { isLocalDate } from './time/local-date';

// Building blocks of the stored records' schemas. Add `.nullable()` for an optional field.

export const MAX_NAME_LENGTH = 80;
export const MAX_UNIT_LENGTH = 12;
export const MAX_NOTE_LENGTH = 1000;

export const EARLIEST_INSTANT = Date.UTC(1970, 0);
export const LATEST_INSTANT = Date.UTC(2200, 0);

export const idSchema = string().defined().min(1).max(200);
export const nameSchema = string().defined().max(MAX_NAME_LENGTH);
export const integerSchema = number().defined().integer();
export const instantSchema = integerSchema.min(EARLIEST_INSTANT).max(LATEST_INSTANT);
export const microsSchema = integerSchema.min(-MAX_MICROS).max(MAX_MICROS);

export const decimalSchema = string()
  .defined()
  .test({ name: 'decimal', skipAbsent: true, test: isDecimalString });

export const localDateSchema = string()
  .defined()
  .test({ name: 'localDate', skipAbsent: true, test: isLocalDate });
