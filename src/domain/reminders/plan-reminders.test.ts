import { range } from 'd3-array';
import fc from 'fast-check';

import { BERLIN, buildMeter, parseLocal } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { buildReminder, scheduleArbitrary } from '../../../test/support/reminder-fixture';
import { planReminders } from './plan-reminders';
import type { Schedule } from './reminder';

const OPTIONS = { now: parseLocal('2025-01-10'), timeZone: BERLIN, capacity: 64 };

/** Gives each schedule its own meter, whose id is the schedule's index. */
function planSchedules(schedules: Partial<Schedule>[]) {
  const meterReminders = schedules.map((schedule, index) => {
    const meter = buildMeter(String(index));
    return { meter, reminder: buildReminder(meter, schedule) };
  });
  return planReminders(meterReminders, OPTIONS);
}

test.each<Partial<Schedule>>([
  { frequency: 'daily' },
  { frequency: 'weekly', dayOfMonth: 31 },
  { dayOfMonth: 28 },
])('%j needs one repeating trigger', (schedule) => {
  expect(planSchedules([schedule])).toMatchObject([{ trigger: { type: 'repeating', schedule } }]);
});

test('day 31 fires at the local time on the last day of each month', () => {
  expect(planSchedules([{ dayOfMonth: 31 }]).slice(0, 3)).toMatchObject(
    ['2025-01-31T17:00Z', '2025-02-28T17:00Z', '2025-03-31T16:00Z'].map((time) => ({
      trigger: { type: 'once', firesAt: Date.parse(time) },
    })),
  );
});

test('day 31 is planned two years ahead', () => {
  expect(planSchedules([{ dayOfMonth: 31 }])).toHaveLength(24);
});

test.each([
  [10, 1],
  [11, 11],
])('%i meters on day 31 give notifications for %i each', (meterCount, expectedBatchSize) => {
  const plan = planSchedules(range(meterCount).map(() => ({ dayOfMonth: 31 })));
  expect(plan[0].meters).toHaveLength(expectedBatchSize);
});

test('times are merged into the earliest only if the capacity requires it', () => {
  const plan = planSchedules(
    range(22, 10, -1).map((hour) => ({ dayOfMonth: 31, time: `${hour}:00` })),
  );
  expect(plan[0].meters).toHaveLength(12);
  expect(plan[0].trigger).toEqual({ type: 'once', firesAt: parseLocal('2025-01-31 11:00') });
});

test('any reminders fit into 64 triggers, and each repeats or covers at least six months', () => {
  fc.assert(
    fc.property(fc.array(scheduleArbitrary, { maxLength: 200, size: 'max' }), (schedules) => {
      const plan = planSchedules(schedules);
      const isCovered = (index: number) => {
        const entries = plan.filter(({ meters }) => meters.some(({ id }) => id === String(index)));
        return entries.length >= 6 || entries[0]?.trigger.type === 'repeating';
      };
      expect(plan.length).toBeLessThanOrEqual(64);
      expect(range(schedules.length).every(isCovered)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
