import { openNodeDatabase } from '../../dev/node/node-sqlite';
import { openNodeStore } from '../../dev/node/node-store';
import { buildMeter } from '../../test/support/household-fixture';
import type { Meter } from '../domain/meters/meter';
import { saveEditedFields } from './record-writes';
import type { Store } from './store';

const meter = buildMeter('Power', { serial: 'A-1' });

function saveEdit(store: Store, changes: Partial<Meter>) {
  return store.write((writer) =>
    saveEditedFields(writer, 'meters', meter, { ...meter, ...changes }),
  );
}

test('two edits that start from the same record keep both changes', async () => {
  const store = await openNodeStore(openNodeDatabase());
  await store.write((writer) => writer.saveRecords('meters', [meter]));
  await Promise.all([saveEdit(store, { serial: null }), saveEdit(store, { name: 'House' })]);
  expect(store.getHousehold().meters).toEqual([{ ...meter, serial: null, name: 'House' }]);
});

test('a record that is not stored yet is saved whole', async () => {
  const store = await openNodeStore(openNodeDatabase());
  await saveEdit(store, { name: 'House' });
  expect(store.getHousehold().meters).toEqual([{ ...meter, name: 'House' }]);
});
