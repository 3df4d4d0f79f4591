import type { JobControl } from '../../domain/job-control';
import type { Instant } from '../../domain/time/time-range';
import { ignoreRevokedToken } from '../cloud-error';
import { CLOUD_MODE } from '../cloud-mode';
import type { CloudServices } from '../cloud-services';
import type { HouseholdKeys } from '../keys/household-keys';
import { ABANDONED_KEY_ID, LAST_SYNC } from '../sync/sync-settings';
import type { BackupService, WriteJob } from './backup-service';
import { SAVED_CODE_ID, UPLOAD_STATE } from './backup-settings';
import { recordErasure } from './upload-queue';

/** What a user can do to this device's link with the cloud. Methods reject with `CloudError`. */
export class CloudCommands {
  constructor(
    private readonly backups: BackupService,
    private readonly cloud: CloudServices,
  ) {}

  /** What is on the server stays there. */
  turnCloudOff(): Promise<void> {
    return this.backups.environment.store.write((writer) =>
      writer.setDeviceSetting(CLOUD_MODE, 'off'),
    );
  }

  /** Needs a connection only after an erasure. */
  async turnCloudOn(): Promise<void> {
    const { store, keyStore } = this.backups.environment;
    if (store.getDeviceSetting(ABANDONED_KEY_ID) === (await keyStore.getKeys()).id)
      return this.startNewHousehold();
    if (store.getDeviceSetting(CLOUD_MODE) === 'erased')
      await this.cloud.households.reactivate(await this.getToken()).catch(ignoreRevokedToken);
    await store.write((writer) => writer.setDeviceSetting(CLOUD_MODE, 'on'));
    await this.backups.queueCurrentData();
  }

  /** Erases everything that the server holds of the household. The data on this device stays. */
  eraseCloudData(): Promise<void> {
    return this.backups.uploads.runExclusively(async () => {
      await this.cloud.households.erase(await this.getToken());
      await this.backups.environment.store.write(recordErasure);
    });
  }

  changeRecoveryCode(): Promise<void> {
    const { keyStore } = this.backups.environment;
    const { households } = this.cloud;
    return this.backups.uploads.runExclusively(async () => {
      const previousKeys = await keyStore.getKeys();
      try {
        await keyStore.changeCode(households);
      } catch (error) {
        // If only the response was lost, the previous code no longer works.
        const keys = await keyStore.getConfirmedKeys(households).catch(() => previousKeys);
        if (keys.token === previousKeys.token) throw error;
      }
    });
  }

  /** Takes on the code to which another device has moved this device's household. */
  adoptNewCode(keys: HouseholdKeys): Promise<void> {
    const { store, keyStore } = this.backups.environment;
    return this.backups.uploads.runExclusively(async () => {
      await keyStore.adoptKeys(keys);
      await store.write((writer) => writer.setDeviceSetting(SAVED_CODE_ID, keys.id));
    });
  }

  /** Moves this device, with its data, to a new household with a new code. */
  async startNewHousehold(): Promise<void> {
    const { keyStore } = this.backups.environment;
    await this.backups.uploads.runExclusively(() => this.switchKeys(keyStore.generateKeys(), null));
    await this.backups.queueCurrentData();
  }

  /**
   * Moves this device to the household of `keys`. The keys are adopted only
   * after `writeData` is committed, so a device without the household's data never uploads to it.
   */
  joinHousehold(
    keys: HouseholdKeys,
    lastBackupAt: Instant | null,
    writeData: WriteJob,
    control: JobControl = {},
  ): Promise<void> {
    const { store, keyStore } = this.backups.environment;
    return this.backups.uploads.runExclusively(async () => {
      const previousKeys = await keyStore.getKeys();
      await this.backups.writeAfterSafetyCopy(async (writer, writeControl) => {
        await writeData(writer, writeControl);
        // If the app stops before the keys are switched, the new data must not reach the old log.
        await writer.setDeviceSetting(CLOUD_MODE, 'off');
        if (previousKeys.id !== keys.id)
          await writer.setDeviceSetting(ABANDONED_KEY_ID, previousKeys.id);
      }, control);
      await this.switchKeys(keys, lastBackupAt);
      // The user has just entered this code.
      await store.write((writer) => writer.setDeviceSetting(SAVED_CODE_ID, keys.id));
    });
  }

  /** Empties the queue first, because its backups belong to the previous household. */
  private async switchKeys(keys: HouseholdKeys, lastBackupAt: Instant | null): Promise<void> {
    const { store, keyStore } = this.backups.environment;
    await store.write(async (writer) => {
      await writer.setDeviceSetting(UPLOAD_STATE, { ...UPLOAD_STATE.defaultValue, lastBackupAt });
      await writer.setDeviceSetting(LAST_SYNC, null);
    });
    await keyStore.adoptKeys(keys);
    await store.write((writer) => writer.setDeviceSetting(CLOUD_MODE, 'on'));
  }

  private async getToken(): Promise<string> {
    const { keyStore } = this.backups.environment;
    return (await keyStore.getConfirmedKeys(this.cloud.households)).token;
  }
}
