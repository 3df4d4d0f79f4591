import type { TFunction } from 'i18next';

import { countDaysBetween, toLocalDate } from '../domain/time/local-date';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SHORTEST_DAY_MS,
  type Instant,
} from '../domain/time/time-range';

const DAYS_PER_MONTH = 30.44;
const DAYS_PER_YEAR = 365.25;

/** "today", "3 days ago", "5 months ago". Hermes has no Intl.RelativeTimeFormat. */
export function describeAge(
  t: TFunction,
  instant: Instant,
  now: Instant,
  timeZone: string,
): string {
  const dayCount = countDaysBetween(toLocalDate(instant, timeZone), toLocalDate(now, timeZone));
  if (dayCount <= 0) return t('common.today');
  if (dayCount < 2 * DAYS_PER_MONTH) return t('common.daysAgo', { count: dayCount });
  if (dayCount < 2 * DAYS_PER_YEAR)
    return t('common.monthsAgo', { months: Math.floor(dayCount / DAYS_PER_MONTH) });
  return t('common.yearsAgo', { years: Math.floor(dayCount / DAYS_PER_YEAR) });
}

/** "in 5 minutes", "in 3 hours", "in 31 days". */
export function describeDuration(t: TFunction, durationMs: number): string {
  if (durationMs < HOUR_MS)
    return t('common.inMinutes', { count: Math.round(durationMs / MINUTE_MS) });
  if (durationMs < SHORTEST_DAY_MS)
    return t('common.inHours', { count: Math.round(durationMs / HOUR_MS) });
  return t('common.inDays', { count: Math.round(durationMs / DAY_MS) });
}
