import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createLocalCloud } from '../../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../../dev/node/memory-storage';
import { installAppStateEmitter } from '../../../test/support/app-state';
import { buildMeter, parseLocal } from '../../../test/support/household-fixture';
import { enterPin, openDatabaseWithPin, PIN } from '../../../test/support/pin-fixture';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';
import type { Device } from '../../device/device';

let emitAppStates: ReturnType<typeof installAppStateEmitter>;
beforeEach(() => {
  emitAppStates = installAppStateEmitter();
});

async function renderLockedApp(url = '/', device: Partial<Device> = {}) {
  const connection = await openDatabaseWithPin({ hasBiometricUnlock: 'biometrics' in device });
  await renderApp({ url, device, connection, fixture: { meters: [buildMeter('Power')] } });
}

async function renderUnlockedApp(url?: string, device?: Partial<Device>) {
  await renderLockedApp(url, device);
  await enterPin();
}

function isLocked() {
  return screen.queryByRole('heading', { name: 'Enter your PIN' }) !== null;
}

test('check 9: reopening shows the lock screen, and five wrong PINs start a 30 s wait', async () => {
  await renderUnlockedApp();
  await emitAppStates('background', 'active');
  for (let attempt = 0; attempt < 5; attempt++) await enterPin('0000');
  expect(screen.getByText('Try again in 30 s')).toBeVisible();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await enterPin();
  expect(screen.getByText('Power')).toBeVisible();
});

test('before a PIN is set, the app warns and offers the recovery code and a backup file', async () => {
  await renderApp({
    url: '/lock/pin',
    services: { cloud: createLocalCloud(createMemoryFileStorage()) },
  });
  expect(await screen.findByText('A forgotten PIN cannot be reset')).toBeVisible();
  expect(screen.getByRole('button', { name: /recovery code/i })).toBeVisible();
  expect(screen.getByRole('button', { name: /Save a backup file/ })).toBeVisible();
});

test('setting a PIN hides the app from the app switcher', async () => {
  const setAppSwitcherPrivacy = jest.fn(async () => undefined);
  await renderApp({ url: '/lock/pin', device: { setAppSwitcherPrivacy } });
  await pressControl('Continue');
  await enterPin(PIN, 'Continue');
  await enterPin(PIN, 'Save');
  expect(setAppSwitcherPrivacy).toHaveBeenLastCalledWith(true);
});

test.each([
  ['0000', true],
  [PIN, false],
])('after Remove PIN with %s, the app locks = %s', async (pin, expected) => {
  await renderUnlockedApp('/lock/remove');
  await enterPin(pin, 'Remove');
  await emitAppStates('background', 'active');
  expect(isLocked()).toBe(expected);
});

test('a deep link is not rendered until the app is unlocked', async () => {
  await renderLockedApp('/meters/Power/reading');
  expect(screen.queryByText('Power', { includeHiddenElements: true })).toBeNull();
  await enterPin();
  expect(screen.getByRole('heading', { name: 'Add reading' })).toBeVisible();
});

test('a half-typed reading survives locking', async () => {
  await renderUnlockedApp('/meters/Power/reading');
  await fillField('Meter reading', '112');
  await emitAppStates('background', 'active');
  await enterPin();
  expect(screen.getByLabelText('Meter reading')).toHaveDisplayValue('112');
});

test('an open dialog is hidden from screen readers while the app is locked', async () => {
  await renderUnlockedApp('/meters/Power');
  await pressControl('Actions for Power');
  await emitAppStates('background');
  expect(screen.queryAllByText(/Power|Archive/)).toEqual([]);
});

test('the app’s own picker does not lock it', async () => {
  await renderUnlockedApp('/', { isSystemUiOpen: () => true });
  await emitAppStates(Platform.OS === 'ios' ? 'inactive' : 'background', 'active');
  expect(isLocked()).toBe(false);
});

test('three minutes in the background lock the app although a picker is open', async () => {
  await renderUnlockedApp('/', { isSystemUiOpen: () => true });
  await emitAppStates('background');
  jest.setSystemTime(parseLocal('2025-07-25 12:03'));
  await emitAppStates('active');
  expect(isLocked()).toBe(true);
});

test('a cancelled biometric prompt does not reopen by itself', async () => {
  const authenticateUser = jest.fn(async () => false);
  await renderLockedApp('/', { biometrics: { isAvailable: async () => true, authenticateUser } });
  await screen.findByRole('button', { name: /face or fingerprint/ });
  await emitAppStates('inactive', 'active');
  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

test('the biometric button unlocks the app', async () => {
  const authenticateUser = jest.fn(async () => true).mockResolvedValueOnce(false);
  await renderLockedApp('/', { biometrics: { isAvailable: async () => true, authenticateUser } });
  await pressControl(/face or fingerprint/);
  expect(screen.getByText('Power')).toBeVisible();
});
