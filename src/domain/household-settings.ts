import { object, string, type ObjectSchema } from 'yup';

import { idSchema } from './field-schemas';
import { isTimeZone } from './time/time-zone';

export const HOUSEHOLD_SETTINGS_ID = 'household';

/** The settings that all of a household's devices share. There is one such record. */
export interface HouseholdSettings {
  id: string;
  /** The IANA zone that defines the household's days and months. */
  timeZone: string;
  /** An ISO 4217 code. */
  currency: string;
}

export const householdSettingsSchema: ObjectSchema<HouseholdSettings> = object({
  id: idSchema.oneOf([HOUSEHOLD_SETTINGS_ID]),
  timeZone: string().defined().test({ name: 'timeZone', skipAbsent: true, test: isTimeZone }),
  currency: string()
    .defined()
    .matches(/^[A-Z]{3}$/),
});
