import { range } from 'd3-array';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { BERLIN, buildMeter, parseLocal } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { buildReminder } from '../../../test/support/reminder-fixture';
import { createCalendarFile } from './calendar-file';
import type { Schedule } from './reminder';

function writeCalendar(schedule: Partial<Schedule>, summary = 'Read meter') {
  const event = {
    reminder: buildReminder(buildMeter('Power'), schedule),
    summary,
    url: 'https://example.org/',
  };
  return new TextDecoder().decode(createCalendarFile([event], parseLocal('2028-01-10'), BERLIN));
}

function parseEvents(text: string) {
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

function listFirstThreeOccurrences(text: string) {
  const occurrences = parseEvents(text).flatMap((event) => {
    const iterator = event.iterator();
    return range(3).map(() => iterator.next().toString());
  });
  return occurrences.sort().slice(0, 3);
}

test.each<[Partial<Schedule>, string[]]>([
  [{ frequency: 'daily' }, ['01-10', '01-11', '01-12']],
  [{ frequency: 'weekly', weekday: 7 }, ['01-16', '01-23', '01-30']],
  [{ dayOfMonth: 1 }, ['02-01', '03-01', '04-01']],
  [{ dayOfMonth: 29 }, ['01-29', '02-29', '03-29']],
  [{ dayOfMonth: 30 }, ['01-30', '02-29', '03-30']],
  [{ dayOfMonth: 31 }, ['01-31', '02-29', '03-31']],
])('an independent parser expands %j to %j', (schedule, expectedDays) => {
  expect(listFirstThreeOccurrences(writeCalendar(schedule))).toEqual(
    expectedDays.map((day) => `2028-${day}T18:00:00`),
  );
});

test('an event has an alarm at its start', () => {
  const [event] = parseEvents(writeCalendar({}));
  const alarm = event.component.getFirstSubcomponent('valarm');
  expect(String(alarm?.getFirstPropertyValue('trigger'))).toBe('PT0S');
});

test('iCalendar syntax in a summary stays text', () => {
  const summary = 'Gas; Keller, links \\n\nEND:VEVENT\nBEGIN:VEVENT';
  expect(parseEvents(writeCalendar({}, summary)).map((event) => event.summary)).toEqual([summary]);
});

test('any summary survives folding into lines of 75 octets', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 30, maxLength: 80 }), (name) => {
      const text = writeCalendar({}, `(${name})`);
      expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
      expect(parseEvents(text)[0].summary).toBe(`(${name})`);
    }),
    PROPERTY_OPTIONS,
  );
});
