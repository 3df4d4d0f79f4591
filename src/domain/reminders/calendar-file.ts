import { createWallClock } from '../time/local-date';
import type { Instant } from '../time/time-range';
import { listRecurrences } from './recurrence-rules';
import type { Reminder } from './reminder';

// Writes iCalendar. Section numbers refer to RFC 5545.

const LINE_BREAK = '\r\n';
const MAX_LINE_OCTETS = 75;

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

function listEventLines(
  { reminder, summary, url }: CalendarEvent,
  now: Instant,
  timeZone: string,
): string[] {
  return listRecurrences(reminder, now, timeZone).flatMap(
    ({ startDate, rule }, recurrenceIndex) => [
      'BEGIN:VEVENT',
      `UID:${escapeText(reminder.id)}-${recurrenceIndex}@meter-reading-tracker`,
      `DTSTAMP:${formatDateTime(now)}Z`,
      // A floating time (section 3.3.5) keeps its local hour across clock changes.
      `DTSTART:${formatDateTime(createWallClock(startDate, reminder.time))}`,
      'DURATION:PT15M',
      `RRULE:${rule}`,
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
    ],
  );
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
