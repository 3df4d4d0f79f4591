import { buildMeter, buildReadings } from '../../test/support/household-fixture';
import { importFile, openStoreWith, previewFile } from '../../test/support/import-fixture';
import { JobCancelledError } from '../domain/job-control';
import { undoImport, writeImport } from './import-writes';
import { listLatestReadings } from './reading-queries';

const power = buildMeter('Power');
const fixture = { meters: [power], readings: buildReadings(power, { '2025-01-01': 5000 }) };

/** Adds readings and an exchange to Power, and creates Gas. */
const CSV =
  'Date,Power reading,Gas\n2025-01-01,5000,10\n2025-02-01,5100,25\n2025-03-01,30,31\n2025-04-01,130,48';

test('cancelling after the first batch stores nothing', async () => {
  const store = await openStoreWith(fixture);
  const { plan } = await previewFile(CSV, {}, store.getHousehold());
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(store.write((writer) => writeImport(writer, plan, control))).rejects.toThrow(
    JobCancelledError,
  );
  const stored = await store.read((database) =>
    listLatestReadings(database, power.id, { offset: 0, limit: 9 }),
  );
  expect([stored, store.getHousehold().meters]).toEqual([fixture.readings, [power]]);
});

test('undo restores the household as it was', async () => {
  const store = await openStoreWith(fixture);
  const beforeImport = store.getHousehold();
  const plan = await importFile(store, CSV);
  const current = store.getHousehold();
  expect([current.meters.length, current.exchanges.length]).toEqual([2, 1]);

  await store.write((writer) => undoImport(writer, plan, { beforeImport, current }));
  expect(store.getHousehold()).toEqual(beforeImport);
});
