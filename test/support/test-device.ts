import { randomUUID } from 'node:crypto';

import type { Device } from '../../src/device/device';
import type { SqliteConnection } from '../../src/device/sqlite/sqlite-connection';

export function createTestDevice(connection: SqliteConnection): Device {
  return {
    createId: randomUUID,
    getRegion: () => ({ languageTags: ['en-GB'], timeZone: 'Europe/Berlin', currency: 'EUR' }),
    isSystemUiOpen: () => false,
    openDatabase: async () => connection,
    pickFile: async () => null,
    shareFile: async () => undefined,
  };
}
