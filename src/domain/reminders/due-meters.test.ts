import {
  buildHousehold,
  buildMeter,
  buildReadings,
  parseLocal,
} from '../../../test/support/household-fixture';
import { buildReminder } from '../../../test/support/reminder-fixture';
import { isMeterDue } from './due-meters';

const power = buildMeter('Power');

function checkDue({
  now = '2025-07-05',
  readAt = '2025-06-15',
  meter = power,
  reminders = [buildReminder(power)],
}) {
  const household = buildHousehold({
    meters: [meter],
    reminders,
    readings: buildReadings(meter, { [readAt]: 1 }),
  });
  return isMeterDue(household, meter, parseLocal(now));
}

test.each([
  ['2025-07-01 17:59', false],
  ['2025-07-01 18:00', true],
  ['2025-11-20 08:00', true],
])('at %s, a reminder for day 1 at 18:00 gives due = %s', (now, expected) => {
  expect(checkDue({ now })).toBe(expected);
});

test.each([
  ['2025-06-30 23:59', true],
  ['2025-07-01 07:00', false],
  ['2025-07-03 12:00', false],
])('a reading at %s gives due = %s', (readAt, expected) => {
  expect(checkDue({ readAt })).toBe(expected);
});

test('a reading for the morning reminder does not count for the evening reminder', () => {
  const reminders = ['08:00', '20:00'].map((time) =>
    buildReminder(power, { id: time, frequency: 'daily', time }),
  );
  expect(checkDue({ reminders, readAt: '2025-07-05 08:05', now: '2025-07-05 20:00' })).toBe(true);
});

test('a new reminder is not due before its first occurrence', () => {
  expect(
    checkDue({ reminders: [buildReminder(power, { savedAt: parseLocal('2025-07-02') })] }),
  ).toBe(false);
});

test('a disabled reminder is never due', () => {
  expect(checkDue({ reminders: [buildReminder(power, { enabled: false })] })).toBe(false);
});

test('an archived meter is never due', () => {
  expect(checkDue({ meter: { ...power, archived: true } })).toBe(false);
});

test.each([
  ['monthly', '2025-06-01', true],
  ['monthly', '2025-07-01', false],
  ['daily', '2025-07-04', true],
  ['daily', '2025-07-05', false],
] as const)(
  'on 5 July, a %s reminder with use known until %s gives due = %s',
  (frequency, endsAt, expected) => {
    const heat = buildMeter('Heat', { mode: 'usage' });
    const household = buildHousehold({
      meters: [heat],
      reminders: [buildReminder(heat, { frequency, dayOfMonth: 5 })],
      readings: buildReadings(heat, { '2025-05-01': 40 }, { endsAt: parseLocal(endsAt) }),
    });
    expect(isMeterDue(household, heat, parseLocal('2025-07-05 19:00'))).toBe(expected);
  },
);
