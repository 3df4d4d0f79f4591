import { Store } from '../../src/db/store';
import { openDatabase } from '../../src/device/sqlite/open-database';
import type { OpenDatabase } from '../../src/device/sqlite/sqlite-connection';
import { SAMPLE_SETTINGS, writeSampleHousehold } from './sample-household';

/** Opens a database of its own, and fills it with the sample household if it has no meters. */
export const openSampleDatabase: OpenDatabase = async (name, onBlocked) => {
  const connection = await openDatabase(`demo-${name}`, onBlocked);
  const store = await Store.open(connection, {
    defaultSettings: SAMPLE_SETTINGS,
    getCurrentTime: Date.now,
  });
  if (store.getHousehold().meters.length === 0) {
    await store.write((writer) => writeSampleHousehold(writer, Date.now()));
  }
  return connection;
};
