import type { Writer } from '../../src/db/writer';
import {
  DEFAULT_SCHEDULE,
  LAST_DAY_OF_MONTH,
  type Schedule,
} from '../../src/domain/reminders/reminder';
import type { Instant } from '../../src/domain/time/time-range';

// The sample's meters are read monthly, so the weekly and daily ones are due on most days.
const SCHEDULE_BY_METER_ID: Record<string, Partial<Schedule>> = {
  power: { frequency: 'weekly', weekday: 3 },
  gas: { frequency: 'daily', time: '07:30' },
  wallbox: { dayOfMonth: LAST_DAY_OF_MONTH },
  water: { dayOfMonth: 1 },
};

export function writeSampleReminders(writer: Writer, savedAt: Instant): Promise<void> {
  const reminders = Object.entries(SCHEDULE_BY_METER_ID).map(([meterId, schedule]) => ({
    ...DEFAULT_SCHEDULE,
    ...schedule,
    id: `${meterId}-reminder`,
    meterId,
    enabled: true,
    savedAt,
  }));
  return writer.saveRecords('reminders', reminders);
}
