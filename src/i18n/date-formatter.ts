import { createWallClock, type LocalDate, type LocalTime } from '../domain/time/local-date';
import { SHORTEST_DAY_MS, type Instant, type TimeRange } from '../domain/time/time-range';
import { toWallClock, type WallClock } from '../domain/time/time-zone';

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate: (instant: Instant, style?: DateStyle) => string;
  formatDateTime: (instant: Instant) => string;
  /** Names the first and the last day that the range touches. */
  formatDateRange: (range: TimeRange) => string;
  /** Like `formatDateRange`, but with times for a range shorter than a day. */
  formatTimeRange: (range: TimeRange) => string;
  formatLocalDate: (date: LocalDate, style?: DateStyle) => string;
  formatLocalTime: (time: LocalTime) => string;
}

export function createDateFormatter(locale: string, timeZone: string): DateFormatter {
  const formatCache = new Map<DateStyle, Intl.DateTimeFormat>();
  // Intl only spells the fields. The offset comes from the app's own zone data.
  const formatWallClock = (wallClock: WallClock, style: DateStyle = 'date'): string => {
    const format =
      formatCache.get(style) ??
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    formatCache.set(style, format);
    return format.format(wallClock);
  };
  const formatDate = (instant: Instant, style?: DateStyle): string =>
    formatWallClock(toWallClock(instant, timeZone), style);
  const formatDateTime = (instant: Instant): string =>
    `${formatDate(instant)}, ${formatDate(instant, 'time')}`;
  const formatDateRange = ({ start, end }: TimeRange): string =>
    [...new Set([formatDate(start), formatDate(end - 1)])].join(' – ');

  return {
    formatDate,
    formatDateTime,
    formatDateRange,
    formatTimeRange: (range) =>
      range.end - range.start < SHORTEST_DAY_MS
        ? `${formatDateTime(range.start)} – ${formatDate(range.end, 'time')}`
        : formatDateRange(range),
    formatLocalDate: (date, style) => formatWallClock(createWallClock(date), style),
    formatLocalTime: (time) => formatWallClock(createWallClock('2000-01-01', time), 'time'),
  };
}
