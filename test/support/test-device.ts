import { randomUUID } from 'node:crypto';

import { createMemoryFileStorage, createMemorySecretStore } from '../../dev/node/memory-storage';
import { nodeCryptography } from '../../dev/node/node-cryptography';
import { loadNodePdfFonts } from '../../dev/node/node-fonts';
import type { Device } from '../../src/device/device';
import type { SqliteConnection } from '../../src/device/sqlite/sqlite-connection';
import { createTestScanDevice } from './test-scan-device';

export function createTestDevice(connection: SqliteConnection): Device {
  return {
    biometrics: null,
    browserApp: null,
    ...createTestScanDevice(),
    composeMail: async () => true,
    copyText: async () => true,
    captureView: async () => new Uint8Array(),
    createId: randomUUID,
    cryptography: nodeCryptography,
    getRegion: () => ({ languageTags: ['en-GB'], timeZone: 'Europe/Berlin', currency: 'EUR' }),
    isSystemUiOpen: () => false,
    loadPdfFonts: loadNodePdfFonts,
    notifications: null,
    openDatabase: async () => connection,
    openDirectory: createMemoryFileStorage(),
    pickFile: async () => null,
    secretStore: createMemorySecretStore(),
    setAppSwitcherPrivacy: null,
    shareFile: async () => undefined,
    shareText: async () => true,
    storePage: { returnTo: 'phoneApp', openPage: async () => undefined },
    subscribeToReconnect: () => () => undefined,
  };
}
