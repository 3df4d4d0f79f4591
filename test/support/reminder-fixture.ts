import fc from 'fast-check';

import type { Meter } from '../../src/domain/meters/meter';
import { DEFAULT_SCHEDULE, FREQUENCIES, type Reminder } from '../../src/domain/reminders/reminder';
import { getWallClockTime } from '../../src/domain/time/local-date';
import { MINUTE_MS } from '../../src/domain/time/time-range';

/** Monthly on day 1 at 18:00, unless `fields` differ. */
export function buildReminder(meter: Meter, fields: Partial<Reminder> = {}): Reminder {
  return {
    ...DEFAULT_SCHEDULE,
    id: `${meter.id}-reminder`,
    meterId: meter.id,
    enabled: true,
    savedAt: 0,
    ...fields,
  };
}

export const scheduleArbitrary = fc.record({
  frequency: fc.constantFrom(...FREQUENCIES),
  time: fc.nat(24 * 60 - 1).map((minuteOfDay) => getWallClockTime(minuteOfDay * MINUTE_MS)),
  weekday: fc.integer({ min: 1, max: 7 }),
  dayOfMonth: fc.integer({ min: 1, max: 31 }),
});
