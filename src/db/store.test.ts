import fc from 'fast-check';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeDatabase } from '../../dev/node/node-sqlite';
import { openNodeStore } from '../../dev/node/node-store';
import {
  buildExchange,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  describeMonths,
  writeFixture,
  type HouseholdFixture,
} from '../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../test/support/property-options';
import { generateReadings } from '../../test/support/reading-arbitraries';
import { getMeterCurve } from '../domain/curve/meter-curve';
import { getSeries } from '../domain/household';
import { createVirtualSource } from '../domain/meters/virtual-source';
import { createReading } from '../domain/readings/reading';
import { HOUR_MS } from '../domain/time/time-range';
import { deleteGroup, deleteMeter } from './meter-writes';
import { NewerDatabaseError } from './migrations';
import { listLatestReadings } from './reading-queries';
import { deleteReadingsKeepingRollovers } from './reading-writes';
import { readings as readingsTable } from './schema';
import type { Store } from './store';

const meter = buildMeter('Power');
const [reading] = buildReadings(meter, { '2025-01-01': 1000 });

async function openStoreWith(fixture: HouseholdFixture, connection = openNodeDatabase()) {
  const store = await openNodeStore(connection);
  await store.write((writer) => writeFixture(writer, fixture));
  return store;
}

const listValues = (store: Store) => [
  ...getSeries(store.getHousehold(), meter.id, 'single').valueMicros,
];

const buildHourlyReadings = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createReading({
      meterId: meter.id,
      takenAt: reading.takenAt + index * HOUR_MS,
      valueMicros: index,
    }),
  );

describe('writing', () => {
  test('the order of entry changes nothing', async () => {
    const shuffles = generateReadings(meter.id).chain((readings) =>
      fc.tuple(
        fc.constant(readings),
        fc.shuffledSubarray(readings, { minLength: readings.length }),
      ),
    );
    await fc.assert(
      fc.asyncProperty(shuffles, async ([sorted, shuffled]) => {
        const expectedStore = await openStoreWith({ readings: sorted });
        const store = await openNodeStore();
        for (const entry of shuffled) await store.write((writer) => writer.saveReadings([entry]));
        expect(getMeterCurve(store.getHousehold(), meter)).toEqual(
          getMeterCurve(expectedStore.getHousehold(), meter),
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });

  test('a reopened store has the same series after an edit across many blocks', async () => {
    const connection = openNodeDatabase();
    const readings = buildHourlyReadings(12_000);
    const store = await openStoreWith({ readings }, connection);
    await store.write((writer) => writer.deleteReadings(readings.slice(3000, 7000)));

    const expected = [...readings.slice(0, 3000), ...readings.slice(7000)].map(
      (entry) => entry.valueMicros,
    );
    expect(listValues(await openNodeStore(connection))).toEqual(expected);
  });

  test('every field of a reading is stored as it was given', async () => {
    const detailed = {
      ...reading,
      valueMicros: 999_999_999_999_999,
      temperature: -3.25,
      rolloverDigits: 5,
      note: `"'); DROP TABLE readings; -- 🔥\n[1]`,
    };
    const store = await openStoreWith({ readings: [detailed] });
    expect(
      await store.read((database) =>
        listLatestReadings(database, meter.id, { offset: 0, limit: 5 }),
      ),
    ).toEqual([detailed]);
  });

  test('a full disk leaves the database and the snapshot unchanged', async () => {
    const connection = openNodeDatabase();
    const store = await openStoreWith({ readings: [reading] }, connection);
    await connection.executeScript('PRAGMA max_page_count = 1');

    await expect(
      store.write((writer) => writer.saveReadings(buildHourlyReadings(5000))),
    ).rejects.toThrow();
    expect(listValues(store)).toEqual([reading.valueMicros]);
    expect(listValues(await openNodeStore(connection))).toEqual([reading.valueMicros]);
  });

  test('a stamp increases even if the clock goes back', async () => {
    let now = 5000;
    const store = await openNodeStore(openNodeDatabase(), { getCurrentTime: () => now });
    await store.write((writer) => writer.saveReadings([reading]));
    now = 1000;
    await store.write((writer) => writer.deleteReadings([reading]));

    expect(await store.read((database) => database.select().from(readingsTable))).toMatchObject([
      { stamp: 5001, deleted: true, dirty: true },
    ]);
  });

  test("a write to one meter keeps another meter's cached curve", async () => {
    const store = await openStoreWith({ readings: buildHourlyReadings(3) });
    const curve = getMeterCurve(store.getHousehold(), meter);
    await store.write((writer) => writer.saveReadings([{ ...reading, meterId: 'Gas' }]));
    expect(getMeterCurve(store.getHousehold(), meter)).toBe(curve);
  });
});

describe('deleting', () => {
  test('a meter takes its readings and exchanges with it', async () => {
    const store = await openStoreWith({
      meters: [meter],
      readings: [reading],
      exchanges: [buildExchange(meter, '2025-02-01', { single: [1100, 0] })],
    });
    await store.write((writer) => deleteMeter(writer, store.getHousehold(), meter.id));
    expect(store.getHousehold()).toMatchObject({
      meters: [],
      exchanges: [],
      seriesByCounter: new Map(),
    });
  });

  test('a source of a virtual meter is refused', async () => {
    const store = await openStoreWith({
      meters: [meter, buildVirtualMeter('Sum', [createVirtualSource(meter.id)])],
    });
    await expect(
      store.write((writer) => deleteMeter(writer, store.getHousehold(), meter.id)),
    ).rejects.toThrow('source of virtual meter Sum');
  });

  test('a group keeps its meters', async () => {
    const store = await openStoreWith({
      groups: [{ id: 'cellar', name: 'Cellar', sortIndex: 0 }],
      meters: [{ ...meter, groupId: 'cellar' }],
    });
    await store.write((writer) => deleteGroup(writer, store.getHousehold(), 'cellar'));
    expect(store.getHousehold()).toMatchObject({ groups: [], meters: [meter] });
  });

  test('the reading that marks a rollover passes the mark to the next one', async () => {
    const marked = buildReadings(meter, { '2025-01-11': 30 }, { rolloverDigits: 5 });
    const store = await openStoreWith({
      readings: [...marked, ...buildReadings(meter, { '2025-01-01': 99950, '2025-02-01': 200 })],
    });
    await store.write((writer) => deleteReadingsKeepingRollovers(writer, marked));
    expect(describeMonths(getMeterCurve(store.getHousehold(), meter), '2025-01')).toEqual(['250']);
  });
});

describe('opening', () => {
  const directory = mkdtempSync(join(tmpdir(), 'store-test-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  test('a newer database is refused and left unchanged', async () => {
    const path = join(directory, 'newer.db');
    await openNodeDatabase(path).executeScript(
      'CREATE TABLE future (id); PRAGMA user_version = 999',
    );
    const original = readFileSync(path);

    await expect(openNodeStore(openNodeDatabase(path))).rejects.toThrow(NewerDatabaseError);
    expect(readFileSync(path)).toEqual(original);
  });

  test('a damaged database is refused and left unchanged', async () => {
    const path = join(directory, 'damaged.db');
    const original = Buffer.alloc(8192, 'damaged');
    writeFileSync(path, original);

    await expect(openNodeStore(openNodeDatabase(path))).rejects.toMatchObject({
      code: 'SQLITE_NOTADB',
    });
    expect(readFileSync(path)).toEqual(original);
  });
});
