import type { HouseholdSettings } from '../domain/household-settings';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';

export interface Formatter extends NumberFormatter, DateFormatter {
  locale: string;
  timeZone: string;
}

export function createFormatter(
  locale: string,
  { timeZone, currency }: Pick<HouseholdSettings, 'timeZone' | 'currency'>,
): Formatter {
  return {
    locale,
    timeZone,
    ...createNumberFormatter(locale, currency),
    ...createDateFormatter(locale, timeZone),
  };
}
