import type { Cryptography } from './crypto/cryptography';
import type { OpenDirectory } from './files/file-directory';
import type { PickFile, ShareFile } from './files/file-types';
import type { SecretStore } from './secrets/secret-store';
import type { OpenDatabase } from './sqlite/sqlite-connection';

export interface DeviceRegion {
  /** BCP 47 tags, the preferred one first. */
  languageTags: string[];
  timeZone: string;
  currency: string;
}

/** What the app needs of a phone or a browser. */
export interface Device {
  createId: () => string;
  cryptography: Cryptography;
  getRegion: () => DeviceRegion;
  /** True while a picker, share sheet or permission prompt that the app opened is showing. */
  isSystemUiOpen: () => boolean;
  openDatabase: OpenDatabase;
  openDirectory: OpenDirectory;
  pickFile: PickFile;
  secretStore: SecretStore;
  shareFile: ShareFile;
}
