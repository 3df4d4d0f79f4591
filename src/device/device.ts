import type { PickFile, ShareFile } from './files/file-types';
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
  getRegion: () => DeviceRegion;
  /** True while a picker, share sheet or permission prompt that the app opened is showing. */
  isSystemUiOpen: () => boolean;
  openDatabase: OpenDatabase;
  pickFile: PickFile;
  shareFile: ShareFile;
}
