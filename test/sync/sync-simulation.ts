import { range as listIntegers } from 'd3-array';

import type { TestBackend } from '../../dev/node/test-backend';
import { CloudError } from '../../src/cloud/cloud-error';
import { createReading, type Reading } from '../../src/domain/readings/reading';
import { DAY_MS } from '../../src/domain/time/time-range';
import { buildMeter } from '../support/household-fixture';
import { createJoinedDevice, createSyncDevice, type SyncDevice } from '../support/sync-device';

export const DEVICE_COUNT = 3;
export const METER_IDS = ['Power', 'Water'];
export const SYNC_FAULTS = [
  'none',
  'none',
  'lostRequest',
  'lostResponse',
  'editDuringPush',
] as const;

const START_TIME = Date.UTC(2025, 0);
const READINGS_PER_IMPORT = 8;

/** Each type of step uses only some of the fields. */
export interface Step {
  type:
    | 'sync'
    | 'saveReading'
    | 'deleteReading'
    | 'importReadings'
    | 'saveMeter'
    | 'deleteMeter'
    | 'createBackup'
    | 'restoreBackup'
    | 'setClock'
    | 'pushSnapshot'
    | 'dumpServer'
    | 'rollBackServer';
  deviceIndex: number;
  meterId: string;
  dayIndex: number;
  clockOffsetMs: number;
  fault: (typeof SYNC_FAULTS)[number];
}

async function getReadingsByKey(device: SyncDevice) {
  const { readings } = await device.dumpRows();
  return new Map(readings.map((reading) => [`${reading.meterId}/${reading.takenAt}`, reading]));
}

/** One household on the real server, with a record of what its users did to each reading. */
export class SyncSimulation {
  /** Undefined stands for a deletion. */
  private readonly editsByKey = new Map<string, (Reading | undefined)[]>();
  private writeCount = 0;

  private constructor(
    private readonly backend: TestBackend,
    readonly devices: SyncDevice[],
    private backupBytes: Uint8Array,
  ) {}

  static async start(backend: TestBackend) {
    const first = await createSyncDevice(backend.cloud, {
      meters: METER_IDS.map((id) => buildMeter(id)),
    });
    const devices = [first];
    while (devices.length < DEVICE_COUNT)
      devices.push(await createJoinedDevice(backend.cloud, first));
    const simulation = new SyncSimulation(backend, devices, await first.createFileBytes());
    await simulation.dumpServer();
    return simulation;
  }

  /** Returns the readings that were written once, and never changed or deleted on any device. */
  listUnchangedReadings() {
    return [...this.editsByKey.values()].filter((edits) => edits.length === 1).flat();
  }

  async runStep(step: Step) {
    const device = this.devices[step.deviceIndex];
    switch (step.type) {
      case 'sync':
        return this.syncWithFault(device, step);
      case 'saveReading':
        return this.saveReadings(device, step, 1);
      case 'importReadings':
        return this.saveReadings(device, step, READINGS_PER_IMPORT);
      case 'deleteReading':
        return this.recordEdits(device, () =>
          device.store.write((writer) => writer.deleteReadings([this.buildReading(step, 0)])),
        );
      case 'saveMeter':
        return device.saveData({
          meters: [buildMeter(step.meterId, { sortIndex: ++this.writeCount })],
        });
      case 'deleteMeter':
        return this.recordEdits(device, () => device.deleteMeter(step.meterId));
      case 'createBackup':
        this.backupBytes = await device.createFileBytes();
        return;
      case 'restoreBackup':
        return this.recordEdits(device, () => device.restoreFile(this.backupBytes));
      case 'setClock':
        device.clock.now = START_TIME + step.clockOffsetMs;
        return;
      case 'pushSnapshot':
        await device.runSync();
        return device.pushSnapshot();
      case 'dumpServer':
        return this.dumpServer();
      case 'rollBackServer':
        return this.backend.database.query(
          'DELETE FROM sync_batches; INSERT INTO sync_batches TABLE dumped_batches',
        );
    }
  }

  private dumpServer() {
    return this.backend.database.query(
      'DROP TABLE IF EXISTS dumped_batches; CREATE TABLE dumped_batches AS TABLE sync_batches',
    );
  }

  private buildReading({ meterId, dayIndex }: Step, dayOffset: number) {
    const takenAt = START_TIME + (dayIndex + dayOffset) * DAY_MS;
    return createReading({ meterId, takenAt, valueMicros: ++this.writeCount });
  }

  private saveReadings(device: SyncDevice, step: Step, readingCount: number) {
    const readings = listIntegers(readingCount).map((offset) => this.buildReading(step, offset));
    return this.recordEdits(device, () => device.saveData({ readings }));
  }

  private async recordEdits(device: SyncDevice, editData: () => Promise<unknown>) {
    const before = await getReadingsByKey(device);
    await editData();
    const after = await getReadingsByKey(device);
    for (const key of new Set([...before.keys(), ...after.keys()])) {
      if (before.get(key)?.valueMicros !== after.get(key)?.valueMicros)
        this.editsByKey.set(key, [...(this.editsByKey.get(key) ?? []), after.get(key)]);
    }
  }

  private async syncWithFault(device: SyncDevice, step: Step) {
    // The push then holds the reading that is edited again before the response arrives.
    if (step.fault === 'editDuringPush') await this.saveReadings(device, step, 1);
    const push = jest.spyOn(device.syncLog, 'push').mockImplementationOnce(async (token, batch) => {
      if (step.fault === 'lostRequest') throw new CloudError('unreachable', 'Request lost');
      const result = await this.backend.cloud.syncLog.push(token, batch);
      if (step.fault === 'lostResponse') throw new CloudError('unreachable', 'Response lost');
      if (step.fault === 'editDuringPush') await this.saveReadings(device, step, 1);
      return result;
    });
    expect([null, 'unreachable']).toContain(await device.runSync());
    push.mockRestore();
  }
}
