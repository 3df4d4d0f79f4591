import { act, screen } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';

import { installAppStateEmitter } from '../../../test/support/app-state';
import { createBackupDevice } from '../../../test/support/backup-device';
import { buildMeter, buildReadings } from '../../../test/support/household-fixture';
import { enterPin, openDatabaseWithPin } from '../../../test/support/pin-fixture';
import { buildReminder } from '../../../test/support/reminder-fixture';
import {
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';
import { installNotificationCenter } from '../../../test/support/notification-center';
import { notifications } from '../../device/notifications/notifications';
import { countReadings, getSeries } from '../../domain/household';

// jest-expo does not provide all of this package's Android modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: {
    DAILY: 'daily',
    WEEKLY: 'weekly',
    MONTHLY: 'monthly',
    DATE: 'date',
  },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const power = buildMeter('Power');
const water = buildMeter('Water', { kind: 'water' });
const fixture = { meters: [power], reminders: [buildReminder(power)] };
const device = { notifications };

describe('reminders', () => {
  let center: ReturnType<typeof installNotificationCenter>;
  beforeEach(() => {
    center = installNotificationCenter(jest.mocked(ExpoNotifications));
  });

  async function listPendingRequests() {
    await flushPendingWork();
    return [...center.pendingRequests.values()];
  }

  test('saving a reminder requests the permission and schedules a repeating trigger', async () => {
    center.permission = { granted: false, canAskAgain: true };
    await renderApp({ url: '/meters/Power/reminder', fixture: { meters: [power] }, device });
    await pressControl('Weekly', 'radio');
    await pressControl('Save');
    expect(await listPendingRequests()).toMatchObject([
      { content: { body: 'Power' }, trigger: { type: 'weekly', weekday: 1, hour: 18, minute: 0 } },
    ]);
  });

  test('an edit replaces the pending notification', async () => {
    await renderApp({ url: '/meters/Power/reminders', fixture, device });
    await pressControl(/Monthly on day 1/);
    await pressControl('Daily', 'radio');
    await pressControl('Save');
    expect(await listPendingRequests()).toMatchObject([{ trigger: { type: 'daily' } }]);
  });

  test('archiving a meter cancels its notification', async () => {
    await renderApp({ url: '/meters/Power', fixture, device });
    await pressControl('Actions for Power');
    expect(await listPendingRequests()).toMatchObject([{ trigger: { type: 'monthly', day: 1 } }]);
    await pressControl(/^Archive/);
    expect(await listPendingRequests()).toEqual([]);
  });

  test('deleting a reminder cancels its notification', async () => {
    await renderApp({ url: '/meters/Power/reminders', fixture, device });
    await pressControl(/Monthly on day 1/);
    await pressControl('Delete reminder');
    expect(await listPendingRequests()).toEqual([]);
  });

  test('a restore replaces the pending notifications with those of the backup', async () => {
    const reminders = [buildReminder(water, { frequency: 'daily' })];
    const bytes = await (
      await createBackupDevice({ meters: [water], reminders })
    ).createFileBytes();
    const file = { name: 'backup.json', byteCount: bytes.length, readBytes: async () => bytes };
    const pickFile = async () => file;
    await renderApp({ url: '/backup/restore', fixture, device: { ...device, pickFile } });
    await pressControl(/Choose a backup file/);
    await pressControl('Restore backup');
    await screen.findByText('Water');
    expect(await listPendingRequests()).toMatchObject([
      { content: { body: 'Water' }, trigger: { type: 'daily' } },
    ]);
  });

  test('a tap opens the meter’s Add reading', async () => {
    await renderApp({ fixture, device });
    const [request] = await listPendingRequests();
    await act(async () => center.tapNotification(request));
    expect(await screen.findByLabelText('Meter reading')).toBeVisible();
  });

  test('with a PIN, a notification does not name the meter', async () => {
    await renderApp({ fixture, device, connection: await openDatabaseWithPin() });
    await enterPin();
    expect(await listPendingRequests()).toMatchObject([
      { content: { title: 'Time to read your meter', body: 'Tap to enter the reading.' } },
    ]);
  });

  test('a tap that launches a locked app opens its route after unlocking', async () => {
    center.tapNotification({
      content: { data: { route: '/meters/Power/reading' } },
      trigger: null,
    });
    await renderApp({ fixture, device, connection: await openDatabaseWithPin() });
    await enterPin();
    expect(await screen.findByLabelText('Meter reading')).toBeVisible();
  });

  test('a refused permission shows the banner until it is granted in the system’s settings', async () => {
    const emitAppStates = installAppStateEmitter();
    center.permission = { granted: false, canAskAgain: false };
    await renderApp({ url: '/reminders', fixture, device });
    expect(await screen.findByText('Notifications are turned off')).toBeVisible();

    center.permission = { granted: true, canAskAgain: true };
    await emitAppStates('background', 'active');
    expect(screen.queryByText('Notifications are turned off')).toBeNull();
  });

  test('a reading clears the due badge', async () => {
    await renderApp({ fixture });
    expect(await screen.findByText('Due')).toBeVisible();
    await pressControl('Read the meter that is due');
    await fillField('Meter reading', '1120');
    await pressControl('Next');
    await pressControl('Done');
    expect(screen.getByText('Read today')).toBeVisible();
    expect(screen.queryByText('Due')).toBeNull();
  });
});

describe('reading round', () => {
  const url = '/round?scope=group';

  test('a value is saved before the round ends', async () => {
    const app = await renderApp({ url, fixture: { meters: [power, water] } });
    await fillField('Meter reading', '1120');
    await pressControl('Next');
    expect(countReadings(await app.readStoredHousehold(), power)).toBe(1);
  });

  test('the next meter reuses the text field, so that the keypad stays open', async () => {
    await renderApp({ url, fixture: { meters: [power, water] } });
    const field = await screen.findByLabelText('Meter reading');
    await fillField('Meter reading', '11');
    await pressControl('Skip');
    expect(screen.getByRole('heading', { name: 'Water' })).toBeVisible();
    expect(field).toHaveDisplayValue('');
  });

  test('high and low values that are entered minutes apart are stored as a pair', async () => {
    const app = await renderApp({ url, fixture: { meters: [{ ...power, hasTariffs: true }] } });
    await fillField('Meter reading (High tariff)', '500');
    await pressControl('Next');
    jest.setSystemTime(Date.now() + 120_000);
    await fillField('Meter reading (Low tariff)', '300');
    await pressControl('Next');
    const household = await app.readStoredHousehold();
    expect([...getSeries(household, 'Power', 'low').takenAt]).toEqual([
      getSeries(household, 'Power', 'high').takenAt[0],
    ]);
  });

  test('Scan fills in the value of the current meter', async () => {
    const recognizer = {
      loadModel: async () => undefined,
      recognizeDigits: async () => [{ text: '01234.5', weight: 1 }],
    };
    await renderApp({ url, fixture: { meters: [power, water] }, device: { recognizer } });
    await pressControl('Scan');
    await pressControl('Take photo');
    await pressControl(/1,234\.5/);
    expect(screen.getByLabelText('Meter reading')).toHaveDisplayValue('1234.5');
  });

  test('the round continues after a lower value is saved as an exchange', async () => {
    const readings = buildReadings(power, { '2025-07-01': 1120 });
    await renderApp({ url, fixture: { meters: [power, water], readings } });
    await fillField('Meter reading', '50');
    await pressControl('Next');
    await pressControl('Save as exchange');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Water' })).toBeVisible();
  });
});
