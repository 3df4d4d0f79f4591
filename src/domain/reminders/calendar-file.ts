import { range } from 'd3-array';

import { createWallClock, toLocalDate } from '../time/local-date';
import type { Instant } from '../time/time-range';
import { getNextOccurrence } from './occurrences';
import { LAST_DAY_OF_MONTH, SHORTEST_MONTH_DAYS, type Reminder, type Schedule } from './reminder';

// Writes iCalendar. Section numbers refer to RFC 5545.

const LINE_BREAK = '\r\n';
const MAX_LINE_OCTETS = 75;
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

const encoder = new TextEncoder();

export interface CalendarEvent {
  reminder: Reminder;
  summary: string;
  /** Must be percent-encoded. */
  url: string;
}

/** Section 3.3.11. */
function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

/** Section 3.1. Iterates by code point, so that no UTF-8 sequence is split. */
function foldLine(line: string): string {
  const segments: string[] = [];
  let segment = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = encoder.encode(character).length;
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      segments.push(segment);
      segment = ' ';
      octetCount = 1;
    }
    segment += character;
    octetCount += characterOctets;
  }
  return [...segments, segment].join(LINE_BREAK);
}

/** Returns `YYYYMMDDTHHMMSS`. */
function formatDateTime(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 19).replace(/[-:]/g, '');
}

/** Section 3.3.10 skips days that do not exist, so 29 and 30 take the last of those that do. */
function formatMonthDay(dayOfMonth: number): string {
  if (dayOfMonth <= SHORTEST_MONTH_DAYS) return `BYMONTHDAY=${dayOfMonth}`;
  if (dayOfMonth === LAST_DAY_OF_MONTH) return 'BYMONTHDAY=-1';
  return `BYMONTHDAY=${range(SHORTEST_MONTH_DAYS, dayOfMonth + 1).join(',')};BYSETPOS=-1`;
}

function formatRecurrenceRule({ frequency, weekday, dayOfMonth }: Schedule): string {
  switch (frequency) {
    case 'daily':
      return 'FREQ=DAILY';
    case 'weekly':
      return `FREQ=WEEKLY;BYDAY=${WEEKDAY_CODES[weekday - 1]}`;
    case 'monthly':
      return `FREQ=MONTHLY;${formatMonthDay(dayOfMonth)}`;
  }
}

function listEventLines(
  { reminder, summary, url }: CalendarEvent,
  now: Instant,
  timeZone: string,
): string[] {
  const startDate = toLocalDate(getNextOccurrence(reminder, now, timeZone), timeZone);
  return [
    'BEGIN:VEVENT',
    `UID:${escapeText(reminder.id)}@meter-reading-tracker`,
    `DTSTAMP:${formatDateTime(now)}Z`,
    // A floating time (section 3.3.5) keeps its local hour across clock changes.
    `DTSTART:${formatDateTime(createWallClock(startDate, reminder.time))}`,
    'DURATION:PT15M',
    `RRULE:${formatRecurrenceRule(reminder)}`,
    `SUMMARY:${escapeText(summary)}`,
    `DESCRIPTION:${escapeText(url)}`,
    `URL:${url}`,
    'TRANSP:TRANSPARENT',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'TRIGGER:PT0S',
    `DESCRIPTION:${escapeText(summary)}`,
    'END:VALARM',
    'END:VEVENT',
  ];
}

/** `events` must not be empty: a calendar requires one component. */
export function createCalendarFile(
  events: readonly CalendarEvent[],
  now: Instant,
  timeZone: string,
): Uint8Array {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Meter Reading Tracker//Reminders//EN',
    ...events.flatMap((event) => listEventLines(event, now, timeZone)),
    'END:VCALENDAR',
  ];
  return encoder.encode(lines.map((line) => foldLine(line) + LINE_BREAK).join(''));
}
