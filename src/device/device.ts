import type { BrowserApp } from './browser-app/browser-app-types';
import type { Camera } from './camera/camera';
import type { CaptureView } from './capture/capture-types';
import type { Cryptography } from './crypto/cryptography';
import type { OpenDirectory } from './files/file-directory';
import type { PickFile, ShareFile } from './files/file-types';
import type { FontFiles } from './fonts/font-types';
import type { Biometrics, SetAppSwitcherPrivacy } from './lock/lock-types';
import type { Notifications } from './notifications/notification-types';
import type { PhotoTools } from './photos/photo-tools';
import type { DigitRecognizer } from './recognition/digit-recognizer';
import type { SecretStore } from './secrets/secret-store';
import type { ComposeMail, ShareText } from './sharing/sharing-types';
import type { OpenDatabase } from './sqlite/sqlite-connection';
import type { StorePageOpener } from './store-page/store-page-opener';

export interface DeviceRegion {
  /** BCP 47 tags, the preferred one first. */
  languageTags: string[];
  timeZone: string;
  currency: string;
}

/** What the app needs of a phone or a browser. A capability that it lacks is null. */
export interface Device {
  biometrics: Biometrics | null;
  browserApp: BrowserApp | null;
  camera: Camera;
  composeMail: ComposeMail;
  /** Resolves with whether `text` is now on the clipboard. */
  copyText: (text: string) => Promise<boolean>;
  captureView: CaptureView;
  createId: () => string;
  cryptography: Cryptography;
  getRegion: () => DeviceRegion;
  /** True while a picker, share sheet or permission prompt that the app opened is showing. */
  isSystemUiOpen: () => boolean;
  loadPdfFonts: () => Promise<FontFiles>;
  notifications: Notifications | null;
  openDatabase: OpenDatabase;
  openDirectory: OpenDirectory;
  photos: PhotoTools;
  pickFile: PickFile;
  recognizer: DigitRecognizer;
  secretStore: SecretStore;
  setAppSwitcherPrivacy: SetAppSwitcherPrivacy | null;
  shareFile: ShareFile;
  shareText: ShareText;
  storePage: StorePageOpener;
  /** Calls `listener` when the device goes online. Returns a function that unsubscribes. */
  subscribeToReconnect: (listener: () => void) => () => void;
}
