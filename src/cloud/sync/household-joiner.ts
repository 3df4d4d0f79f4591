import { replaceHousehold } from '../../db/replace-household';
import { saveConflicts } from '../../db/sync/conflict-writes';
import { prepareMerge, removeAllRows, resetRowVersions } from '../../db/sync/join-writes';
import { mergeRemoteRows } from '../../db/sync/merge-rows';
import type { Writer } from '../../db/writer';
import { isHouseholdEmpty, type HouseholdData } from '../../domain/backup/household-data';
import { reportProgress, type JobControl } from '../../domain/job-control';
import { waitUnlessCancelled } from '../../domain/job-stage';
import type { MeterMatch } from '../../domain/sync/match-meters';
import { countRows, type SyncedReading } from '../../domain/sync/synced-rows';
import type { BackupService, WriteJob } from '../backup/backup-service';
import { CloudBackups } from '../backup/cloud-backups';
import { CloudCommands } from '../backup/cloud-commands';
import type { BackupEntry } from '../backup/local-backups';
import type { CloudServices } from '../cloud-services';
import type { HouseholdKeys } from '../keys/household-keys';
import type { SyncCursor } from '../sync-log';
import { decodeRows } from './batch-format';
import { downloadLog, type DownloadedLog } from './download-log';
import { SENT_BATCH_ID, SYNC_CURSOR } from './sync-settings';

const ROWS_PER_PROGRESS_REPORT = 200;

/** What a recovery code opens. */
export interface FoundHousehold {
  keys: HouseholdKeys;
  log: DownloadedLog | null;
  cloudBackups: CloudBackups;
  /** Newest first. */
  backupEntries: BackupEntry[];
}

/** What becomes of the joining device's data. Each of `matches` is merged into one meter. */
export type JoinStrategy = { type: 'replace' } | { type: 'merge'; matches: readonly MeterMatch[] };

async function mergeLog(writer: Writer, log: DownloadedLog, control: JobControl): Promise<void> {
  const losingReadings: SyncedReading[][] = [];
  let unreportedRowCount = 0;
  for (const [index, batch] of log.batches.entries()) {
    const rows = decodeRows(batch);
    losingReadings.push(await mergeRemoteRows(writer, rows, { isJoining: true }));
    unreportedRowCount += countRows(rows);
    if (unreportedRowCount >= ROWS_PER_PROGRESS_REPORT) {
      unreportedRowCount = 0;
      await reportProgress(control, (index + 1) / log.batches.length);
    }
  }
  await saveConflicts(writer, losingReadings.flat());
}

async function startAtCursor(writer: Writer, cursor: SyncCursor | null): Promise<void> {
  await writer.setDeviceSetting(SYNC_CURSOR, cursor);
  await writer.setDeviceSetting(SENT_BATCH_ID, null);
}

/** Moves this device to the household of a recovery code. */
export class HouseholdJoiner {
  private readonly commands: CloudCommands;

  constructor(
    private readonly backups: BackupService,
    private readonly cloud: CloudServices,
  ) {
    this.commands = new CloudCommands(backups, cloud);
  }

  /**
   * Looks up the household of `secret`, and changes nothing if it is another one. If it is this
   * device's own, the device takes on that code and keeps its unsynced changes.
   */
  async openCode(
    secret: Uint8Array,
    control: JobControl = {},
  ): Promise<FoundHousehold | 'ownHousehold'> {
    const { keyStore, store } = this.backups.environment;
    const { households, backups, syncLog } = this.cloud;
    const { keys } = await waitUnlessCancelled(
      control,
      keyStore.fetchHousehold(households, secret),
    );
    const cloudBackups = new CloudBackups(backups, keys);
    const backupEntries = await waitUnlessCancelled(control, cloudBackups.listBackups());
    if (keys.includesKeyOf(await keyStore.getKeys()) && !isHouseholdEmpty(store.getHousehold())) {
      await this.commands.adoptNewCode(keys);
      return 'ownHousehold';
    }
    return { keys, cloudBackups, backupEntries, log: await downloadLog(syncLog, keys, control) };
  }

  /** Makes a safety copy, then takes on the household's data in one transaction. */
  joinLog(
    { keys, log, backupEntries }: FoundHousehold & { log: DownloadedLog },
    strategy: JoinStrategy,
    control?: JobControl,
  ): Promise<void> {
    const writeData: WriteJob = async (writer, writeControl) => {
      const household = this.backups.environment.store.getHousehold();
      if (strategy.type === 'replace') await removeAllRows(writer, household);
      else await prepareMerge(writer, household, log.collections, strategy.matches);
      await mergeLog(writer, log, writeControl);
      await startAtCursor(writer, log.head);
    };
    const lastBackupAt = backupEntries.at(0)?.createdAt ?? null;
    return this.commands.joinHousehold(keys, lastBackupAt, writeData, control);
  }

  /** For a household without a log. The restored rows lose to any that other devices upload later. */
  joinFromBackup(
    { keys, backupEntries }: FoundHousehold,
    backup: HouseholdData,
    control?: JobControl,
  ): Promise<void> {
    const writeData: WriteJob = async (writer, writeControl) => {
      const household = this.backups.environment.store.getHousehold();
      await replaceHousehold(writer, household, backup, writeControl);
      await resetRowVersions(writer);
      await startAtCursor(writer, null);
    };
    return this.commands.joinHousehold(keys, backupEntries[0].createdAt, writeData, control);
  }
}
