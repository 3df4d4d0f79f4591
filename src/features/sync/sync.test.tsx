import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { createLocalCloud } from '../../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../../dev/node/memory-storage';
import { power, TWO_METERS, water } from '../../../test/support/backup-fixtures';
import {
  buildMeter,
  buildReadings,
  buildVirtualMeter,
} from '../../../test/support/household-fixture';
import {
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';
import { createJoinedDevice, createSyncDevice } from '../../../test/support/sync-device';
import { createTestScanDevice } from '../../../test/support/test-scan-device';
import { CloudError } from '../../cloud/cloud-error';
import type { QrCodePreviewProps } from '../../device/camera/camera';
import { createVirtualSource } from '../../domain/meters/virtual-source';

async function createHousehold() {
  const cloud = createLocalCloud(createMemoryFileStorage());
  const otherDevice = await createSyncDevice(cloud, TWO_METERS);
  const { recoveryCode } = await otherDevice.keyStore.getKeys();
  return { cloud, otherDevice, recoveryCode };
}

/** `renderDevice` starts the app on the storage of `device`. */
async function createPairedDevices() {
  const { cloud, otherDevice } = await createHousehold();
  const device = await createJoinedDevice(cloud, otherDevice);
  const { connection, openDirectory, secretStore } = device.storage;
  const subscribeToReconnect = jest.fn().mockReturnValue(() => undefined);
  const renderDevice = (url: string) =>
    renderApp({
      url,
      connection,
      services: { cloud },
      device: { openDirectory, secretStore, subscribeToReconnect },
    });
  const reconnectDevice = () =>
    act(async () => subscribeToReconnect.mock.calls.forEach(([listener]) => listener()));
  return { cloud, device, otherDevice, renderDevice, reconnectDevice };
}

async function submitCode(recoveryCode: string) {
  await fillField('Recovery code', recoveryCode);
  await pressControl('Find my household');
}

// Joining waits for timers, and `renderApp` leaves fake ones installed.
beforeEach(() => jest.useRealTimers());

test('a fresh install joins by scanning the QR code', async () => {
  const { cloud, otherDevice, recoveryCode } = await createHousehold();
  await otherDevice.runSync();
  function QrCodePreview({ onScan }: QrCodePreviewProps) {
    useEffect(() => onScan(recoveryCode), [onScan]);
    return null;
  }
  const camera = { ...createTestScanDevice().camera, QrCodePreview };
  await renderApp({ services: { cloud }, device: { camera } });

  await pressControl('Join a household');
  await pressControl('Scan a QR code');

  expect(await screen.findByLabelText('84.125 m³')).toBeVisible();
});

test('a code whose household has no sync log offers its backups', async () => {
  const { cloud, otherDevice, recoveryCode } = await createHousehold();
  await otherDevice.backups.createManualBackup();
  await otherDevice.backups.uploads.uploadPending();
  await renderApp({ url: '/backup/enter-code', services: { cloud } });

  await submitCode(recoveryCode);
  await pressControl(/2 meters, 4 readings/);
  await pressControl('Restore backup');

  expect(await screen.findByLabelText('84.125 m³')).toBeVisible();
});

test('a device with data merges a matching meter with the household’s', async () => {
  const { cloud, otherDevice, recoveryCode } = await createHousehold();
  await otherDevice.runSync();
  const localPower = buildMeter('power');
  const fixture = {
    meters: [localPower],
    readings: buildReadings(localPower, { '2025-07-20': 1400 }),
  };
  await renderApp({ url: '/backup/enter-code', fixture, services: { cloud } });

  await submitCode(recoveryCode);
  expect(
    await screen.findByRole('switch', { name: /one with the household’s “Power”/ }),
  ).toBeChecked();
  await pressControl('Merge and join');

  expect(await screen.findByLabelText('1,400.0 kWh')).toBeVisible();
  expect(screen.queryByText('power')).toBeNull();
});

test('returning to the app shows a reading from another device', async () => {
  const { otherDevice, renderDevice } = await createPairedDevices();
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderDevice('/');
  await otherDevice.saveData({ readings: buildReadings(water, { '2025-07-20': 90 }) });
  await otherDevice.runSync();

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByLabelText('90.000 m³')).toBeVisible();
});

test('the open app fetches changes every 30 seconds', async () => {
  const { otherDevice, renderDevice } = await createPairedDevices();
  await renderDevice('/');
  await otherDevice.saveData({ meters: [{ ...power, name: 'House' }] });
  await otherDevice.runSync();

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('House')).toBeVisible();
});

test('Settings shows changes as waiting until the device reconnects', async () => {
  const { cloud, device, renderDevice, reconnectDevice } = await createPairedDevices();
  await device.saveData({ readings: buildReadings(water, { '2025-07-20': 90 }) });
  const pull = jest
    .spyOn(cloud.syncLog, 'pull')
    .mockRejectedValue(new CloudError('unreachable', 'Offline'));
  await renderDevice('/settings');
  expect(await screen.findByText('Changes are waiting to be sent')).toBeVisible();

  pull.mockRestore();
  await reconnectDevice();

  expect(await screen.findByText('Everything is synced')).toBeVisible();
});

test('the value that lost a conflict can be used instead', async () => {
  const { device, otherDevice, renderDevice } = await createPairedDevices();
  await device.saveData({ readings: buildReadings(water, { '2025-07-20': 90 }) });
  otherDevice.clock.now += 1000;
  await otherDevice.saveData({ readings: buildReadings(water, { '2025-07-20': 99 }) });
  await otherDevice.runSync();
  await renderDevice('/');

  await pressControl('Review');
  expect(await screen.findByRole('button', { name: /99\.000/ })).toHaveTextContent(/In use/);
  await pressControl(/Use instead/);
  await pressControl('Close');

  expect(await screen.findByLabelText('90.000 m³')).toBeVisible();
});

test('a meter that was deleted while it was read can be brought back', async () => {
  const { device, otherDevice, renderDevice } = await createPairedDevices();
  await device.saveData({ readings: buildReadings(water, { '2025-07-20': 90 }) });
  await otherDevice.deleteMeter(water.id);
  await otherDevice.runSync();
  await renderDevice('/');

  await pressControl('Review');
  await pressControl('Bring the meter back');
  await pressControl('Close');

  expect(await screen.findByLabelText('90.000 m³')).toBeVisible();
});

test('a cycle that a merge made is flagged on the meter', async () => {
  const { device, otherDevice, renderDevice } = await createPairedDevices();
  await device.saveData({ meters: [buildVirtualMeter('A', [createVirtualSource('B')])] });
  await otherDevice.saveData({ meters: [buildVirtualMeter('B', [createVirtualSource('A')])] });
  await otherDevice.runSync();

  await renderDevice('/meters/A');

  expect(await screen.findByText(/A → B → A/)).toBeVisible();
});

test('after a code change elsewhere, entering the new code resumes sync', async () => {
  const { otherDevice, renderDevice } = await createPairedDevices();
  await otherDevice.commands.changeRecoveryCode();
  await renderDevice('/');
  expect(await screen.findByText('Sync has stopped')).toBeVisible();

  await pressControl('Enter the new code');
  await submitCode((await otherDevice.keyStore.getKeys()).recoveryCode);
  await flushPendingWork();

  expect(await screen.findByLabelText('84.125 m³')).toBeVisible();
  expect(screen.queryByText('Sync has stopped')).toBeNull();
});

test('a restore says first that it reaches other devices', async () => {
  const { device, renderDevice } = await createPairedDevices();
  await device.commands.turnCloudOff();
  await device.backups.createManualBackup();
  await renderDevice('/backup/restore');

  await pressControl(/Manual/);

  expect(await screen.findByText(/Any devices that sync with this one change too/)).toBeVisible();
});
