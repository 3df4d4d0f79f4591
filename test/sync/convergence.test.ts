import fc from 'fast-check';

import { startTestBackend, type TestBackend } from '../../dev/node/test-backend';
import { DAY_MS } from '../../src/domain/time/time-range';
import { PROPERTY_OPTIONS } from '../support/property-options';
import { createJoinedDevice, syncDevices } from '../support/sync-device';
import { DEVICE_COUNT, METER_IDS, SyncSimulation, SYNC_FAULTS, type Step } from './sync-simulation';

let backend: TestBackend;

beforeAll(async () => {
  // A small log makes devices write snapshots by themselves.
  backend = await startTestBackend({ storageLimits: { logBatchCount: 12 } });
});

afterAll(() => backend.stop());

const STEP_WEIGHTS: Record<Step['type'], number> = {
  sync: 12,
  saveReading: 6,
  deleteReading: 2,
  importReadings: 2,
  saveMeter: 2,
  deleteMeter: 1,
  createBackup: 1,
  restoreBackup: 1,
  setClock: 3,
  pushSnapshot: 1,
  dumpServer: 1,
  rollBackServer: 2,
};

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
      weight,
      arbitrary: fc.constant(type as Step['type']),
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  meterId: fc.constantFrom(...METER_IDS),
  // Half of the edits collide on two days.
  dayIndex: fc.oneof(fc.nat(1), fc.nat(60)),
  clockOffsetMs: fc.constantFrom(0, -1, 1, -20_000 * DAY_MS, -DAY_MS, 20_000 * DAY_MS),
  fault: fc.constantFrom(...SYNC_FAULTS),
});

test('three devices end equal, and keep every reading that nobody changed or deleted', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
    fc.infiniteStream(fc.noBias(fc.nat())),
    async (steps, tieBreaks) => {
      jest.spyOn(Math, 'random').mockImplementation(() => tieBreaks.next().value / 2 ** 31);
      const simulation = await SyncSimulation.start(backend);
      for (const step of steps) await simulation.runStep(step);

      const { devices } = simulation;
      await syncDevices(...devices);
      const newDevice = await createJoinedDevice(backend.cloud, devices[0]);
      const expectedRows = await newDevice.dumpRows();
      for (const device of devices) {
        expect(await device.dumpRows()).toEqual(expectedRows);
        expect(device.store.getHousehold().seriesByCounter).toEqual(
          newDevice.store.getHousehold().seriesByCounter,
        );
      }
      expect(expectedRows.readings).toEqual(
        expect.arrayContaining(simulation.listUnchangedReadings()),
      );
    },
  );
  // Shrinking would repeat a failing run on the real server hundreds of times.
  await fc.assert(property, {
    ...PROPERTY_OPTIONS,
    numRuns: 15,
    unbiased: true,
    endOnFailure: true,
  });
});
