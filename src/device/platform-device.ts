import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import { createBrowserApp } from './browser-app/browser-app';
import { platformCamera } from './camera/platform-camera';
import { captureView } from './capture/capture-view';
import { platformCryptography } from './crypto/platform-cryptography';
import type { Device } from './device';
import { openDirectory } from './files/open-directory';
import { pickFile } from './files/pick-file';
import { shareFile } from './files/share-file';
import { loadPdfFonts } from './fonts/load-pdf-fonts';
import { setAppSwitcherPrivacy } from './lock/app-switcher-privacy';
import { biometrics } from './lock/biometrics';
import { notifications } from './notifications/notifications';
import { platformPhotoTools } from './photos/platform-photo-tools';
import { platformRecognizer } from './recognition/platform-recognizer';
import { subscribeToReconnect } from './network';
import { getRegion } from './region';
import { platformSecretStore } from './secrets/platform-secret-store';
import { composeMail } from './sharing/compose-mail';
import { shareText } from './sharing/share-text';
import { openDatabase } from './sqlite/open-database';
import { platformStorePage } from './store-page/platform-store-page';
import { isSystemUiOpen } from './system-ui';

export const platformDevice: Device = {
  biometrics,
  browserApp: createBrowserApp(),
  camera: platformCamera,
  composeMail,
  copyText: setStringAsync,
  captureView,
  createId: randomUUID,
  cryptography: platformCryptography,
  getRegion,
  isSystemUiOpen,
  loadPdfFonts,
  notifications,
  openDatabase,
  openDirectory,
  photos: platformPhotoTools,
  pickFile,
  recognizer: platformRecognizer,
  secretStore: platformSecretStore,
  setAppSwitcherPrivacy,
  shareFile,
  shareText,
  storePage: platformStorePage,
  subscribeToReconnect,
};
