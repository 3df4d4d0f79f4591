import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createLocalCloud } from '../../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../../dev/node/memory-storage';
import { createBackupDevice } from '../../../test/support/backup-device';
import { TWO_METERS } from '../../../test/support/backup-fixtures';
import {
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';
import { BACKUP_DIRECTORY } from '../../cloud/backup/backup-service';
import { CloudError } from '../../cloud/cloud-error';
import { parseRecoveryCode } from '../../cloud/keys/recovery-code';

const createCloud = () => createLocalCloud(createMemoryFileStorage());

function createFilePicker(bytes: Uint8Array) {
  return async () => ({
    name: 'backup.json',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
}

test('a build with no backend says that cloud backup is not set up', async () => {
  await renderApp({ url: '/settings' });
  expect(await screen.findByText('Cloud backup is not set up')).toBeVisible();
});

test('leaving the app makes a backup', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const openDirectory = createMemoryFileStorage();
  await renderApp({ fixture: TWO_METERS, device: { openDirectory } });

  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  await flushPendingWork();

  expect(await openDirectory(BACKUP_DIRECTORY).listFiles()).toMatchObject([
    { name: 'backup-20250725-1000.json' },
  ]);
});

test('a failed daily backup is shown in Settings', async () => {
  const openDirectory = (path: string) => ({
    ...createMemoryFileStorage()(path),
    writeFile: () => Promise.reject(new Error('ENOSPC')),
  });
  await renderApp({ url: '/settings', fixture: TWO_METERS, device: { openDirectory } });
  expect(await screen.findByText('The last automatic backup failed')).toBeVisible();
});

test('a backup made offline is pending until the device reconnects', async () => {
  const cloud = createCloud();
  jest
    .spyOn(cloud.backups, 'writeFile')
    .mockRejectedValueOnce(new CloudError('unreachable', 'Offline'));
  const subscribeToReconnect = jest.fn().mockReturnValue(() => undefined);
  await renderApp({
    url: '/backup',
    fixture: TWO_METERS,
    services: { cloud },
    device: { subscribeToReconnect },
  });
  await pressControl('Back up now');
  expect(await screen.findByText(/The server cannot be reached/)).toBeVisible();
  expect(screen.getByText('Cloud backup pending')).toBeVisible();

  await act(async () => subscribeToReconnect.mock.calls.forEach(([listener]) => listener()));

  expect(await screen.findByText('Last cloud backup: 25 Jul 2025, 12:00')).toBeVisible();
});

test('the first launch offers to restore a backup file', async () => {
  const bytes = await (await createBackupDevice(TWO_METERS)).createFileBytes();
  await renderApp({ device: { pickFile: createFilePicker(bytes) } });
  await pressControl('Restore');
  await pressControl(/Choose a backup file/);
  expect(await screen.findByText(/holds 2 meters, 4 readings/)).toBeVisible();
  await pressControl('Restore backup');
  expect(await screen.findByLabelText('84.125 m³')).toBeVisible();
});

test('a file with a newer schemaVersion is refused by name', async () => {
  const bytes = new TextEncoder().encode(
    '{"format":"meter-reading-tracker-backup","schemaVersion":9}',
  );
  await renderApp({ url: '/backup/restore', device: { pickFile: createFilePicker(bytes) } });
  await pressControl(/Choose a backup file/);
  expect(await screen.findByText(/schemaVersion 9; this app reads up to 1/)).toBeVisible();
});

test('damage that a backup finds in the database offers a new database', async () => {
  const { connection } = await renderApp({ url: '/backup', fixture: TWO_METERS });
  await connection.executeScript('DROP TABLE readings');
  await pressControl('Back up now');
  expect(await screen.findByRole('button', { name: 'Continue with a new database' })).toBeVisible();
});

test('a mistyped recovery code is refused', async () => {
  await renderApp({ url: '/backup/enter-code', services: { cloud: createCloud() } });
  await fillField('Recovery code', 'ABCD'.repeat(8));
  await pressControl('Find my household');
  expect(await screen.findByText(/There is a typo in this code/)).toBeVisible();
});

test('the app asks to save the recovery code until the user has done so', async () => {
  await renderApp({ fixture: TWO_METERS, services: { cloud: createCloud() } });
  await pressControl(/^Save your recovery code/);
  await pressControl('I have saved it');
  expect(await screen.findByLabelText('84.125 m³')).toBeVisible();
  expect(screen.queryByText('Save your recovery code')).toBeNull();
});

test('the shared file holds a valid recovery code', async () => {
  const shareFile = jest.fn().mockResolvedValue(undefined);
  await renderApp({
    url: '/backup/recovery-code',
    services: { cloud: createCloud() },
    device: { shareFile },
  });
  await pressControl('Save or share');
  const [{ bytes }] = shareFile.mock.calls[0];
  expect(parseRecoveryCode(Buffer.from(bytes).toString())).toHaveProperty('secret');
});

test('erasing the cloud data turns the cloud off', async () => {
  await renderApp({ url: '/backup', fixture: TWO_METERS, services: { cloud: createCloud() } });
  await pressControl('Erase cloud data');
  await pressControl('Erase everything');
  expect(await screen.findByText('Cloud data erased')).toBeVisible();
  expect(screen.getByRole('switch', { name: /Use the cloud/ })).not.toBeChecked();
});
