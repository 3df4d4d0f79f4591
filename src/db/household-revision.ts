import type { DeviceSetting } from './device-settings';

/** Counts the commits that changed household data, so that a change is known after a restart. */
export const HOUSEHOLD_REVISION: DeviceSetting<number> = {
  key: 'householdRevision',
  defaultValue: 0,
};
