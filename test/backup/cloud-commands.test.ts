import { startTestBackend, type TestBackend } from '../../dev/node/test-backend';
import { CloudError } from '../../src/cloud/cloud-error';
import { CLOUD_MODE } from '../../src/cloud/cloud-mode';
import { createBackupDevice, type BackupDevice } from '../support/backup-device';
import { power, TWO_METERS } from '../support/backup-fixtures';
import { backUpAndUpload, getRecoveryCode, restoreWithCode } from './cloud-steps';

let backend: TestBackend;
let device: BackupDevice;
let otherDevice: BackupDevice;

beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  device = await createBackupDevice(TWO_METERS, { cloud: backend.cloud });
  otherDevice = await createBackupDevice({}, { cloud: backend.cloud });
  await backUpAndUpload(device);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => backend.stop());

describe('entering a recovery code', () => {
  test('brings everything back on a fresh install', async () => {
    await restoreWithCode(otherDevice, await getRecoveryCode(device));
    expect(await otherDevice.dumpRows()).toEqual(await device.dumpRows());
    expect(await getRecoveryCode(otherDevice)).toBe(await getRecoveryCode(device));
  });

  test('does not adopt the code if the restore fails', async () => {
    const ownCode = await getRecoveryCode(otherDevice);
    const failRestore = () => Promise.reject(new Error('SQLITE_FULL'));
    await expect(
      otherDevice.commands.joinHousehold(await device.keyStore.getKeys(), null, failRestore),
    ).rejects.toThrow('SQLITE_FULL');
    expect(await getRecoveryCode(otherDevice)).toBe(ownCode);
  });

  test('does not upload the device’s earlier backups to the household', async () => {
    await otherDevice.saveData({ meters: [power] });
    await otherDevice.backups.createManualBackup();
    await restoreWithCode(otherDevice, await getRecoveryCode(device));
    await otherDevice.backups.uploads.uploadPending();
    expect(await device.listCloudBackups()).toHaveLength(1);
  });
});

describe('a new recovery code', () => {
  test('opens the backups of the former codes', async () => {
    await device.commands.changeRecoveryCode();
    await device.commands.changeRecoveryCode();
    await restoreWithCode(otherDevice, await getRecoveryCode(device));
    expect(await otherDevice.dumpRows()).toEqual(await device.dumpRows());
  });

  test('makes the old code open nothing', async () => {
    const oldCode = await getRecoveryCode(device);
    await device.commands.changeRecoveryCode();
    await expect(restoreWithCode(otherDevice, oldCode)).rejects.toMatchObject({
      code: 'tokenRevoked',
    });
  });

  test('is not used if the request never arrived', async () => {
    const oldCode = await getRecoveryCode(device);
    jest
      .spyOn(backend.cloud.households, 'replaceToken')
      .mockRejectedValueOnce(new CloudError('unreachable', 'Offline'));
    await expect(device.commands.changeRecoveryCode()).rejects.toThrow('Offline');
    expect(await device.listCloudBackups()).toHaveLength(1);
    expect(await getRecoveryCode(device)).toBe(oldCode);
  });

  function loseNextResponse() {
    const { replaceToken } = backend.cloud.households;
    jest
      .spyOn(backend.cloud.households, 'replaceToken')
      .mockImplementationOnce(async (...parameters) => {
        await replaceToken(...parameters);
        throw new CloudError('unreachable', 'The response was lost');
      });
  }

  test('is reported as a success if only the response was lost', async () => {
    const oldCode = await getRecoveryCode(device);
    loseNextResponse();
    await device.commands.changeRecoveryCode();
    expect(await getRecoveryCode(device)).not.toBe(oldCode);
  });

  test('is used after a restart if the device went offline before the response', async () => {
    loseNextResponse();
    jest
      .spyOn(backend.cloud.households, 'getHousehold')
      .mockRejectedValueOnce(new CloudError('unreachable', 'Offline'));
    await expect(device.commands.changeRecoveryCode()).rejects.toThrow('lost');
    expect(await (await createBackupDevice({}, device.storage)).listCloudBackups()).toHaveLength(1);
  });

  test('leaves a device with the old code free to start a household of its own', async () => {
    await restoreWithCode(otherDevice, await getRecoveryCode(device));
    await device.commands.changeRecoveryCode();
    await backUpAndUpload(otherDevice);
    expect(otherDevice.getUploadState().failure).toBe('tokenRevoked');

    await otherDevice.commands.startNewHousehold();
    await otherDevice.backups.uploads.uploadPending();
    expect(await otherDevice.listCloudBackups()).toMatchObject([{ readingCount: 4 }]);
  });
});

test('nothing is uploaded while the cloud is off', async () => {
  await device.backups.createManualBackup();
  await device.commands.turnCloudOff();
  await backUpAndUpload(device);
  expect(await device.listCloudBackups()).toHaveLength(1);
});

test('entering the own household’s code does not turn the cloud on', async () => {
  await device.commands.turnCloudOff();
  await device.commands.adoptNewCode(await device.keyStore.getKeys());
  expect(device.store.getDeviceSetting(CLOUD_MODE)).toBe('off');
});

describe('erased cloud data', () => {
  test('stays erased when another device backs up', async () => {
    await restoreWithCode(otherDevice, await getRecoveryCode(device));
    await device.commands.eraseCloudData();
    await backUpAndUpload(otherDevice);
    expect(otherDevice.store.getDeviceSetting(CLOUD_MODE)).toBe('erased');
    await expect(device.listCloudBackups()).rejects.toMatchObject({ code: 'erased' });
  });

  test('is replaced by the current data when the user turns the cloud on again', async () => {
    await backUpAndUpload(device);
    await device.commands.eraseCloudData();
    await device.commands.turnCloudOn();
    await device.backups.uploads.uploadPending();
    expect(await device.listCloudBackups()).toMatchObject([{ readingCount: 4 }]);
  });
});
