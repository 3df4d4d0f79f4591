import { randomUUID } from 'expo-crypto';

import type { Device } from './device';
import { pickFile } from './files/pick-file';
import { shareFile } from './files/share-file';
import { getRegion } from './region';
import { openDatabase } from './sqlite/open-database';
import { isSystemUiOpen } from './system-ui';

export const platformDevice: Device = {
  createId: randomUUID,
  getRegion,
  isSystemUiOpen,
  openDatabase,
  pickFile,
  shareFile,
};
