import { findBackendUrl } from '../backend/client/backend-url';
import { createCloudClient } from '../backend/client/cloud-client';
import type { Device } from '../src/device/device';
import { platformDevice } from '../src/device/platform-device';
import { startApp } from '../src/start';
import { createLocalCloud } from './cloud/local-cloud';
import { openSampleDatabase } from './sample/open-sample-database';

const isDemo = process.env.EXPO_PUBLIC_DEMO === '1';
const backendUrl = isDemo ? null : findBackendUrl();

/** The demo has its own database, backups and keys. */
const demoDevice: Device = {
  ...platformDevice,
  openDatabase: openSampleDatabase,
  openDirectory: (path) => platformDevice.openDirectory(`demo/${path}`),
};

startApp({
  device: isDemo ? demoDevice : platformDevice,
  cloud: backendUrl
    ? createCloudClient(backendUrl)
    : createLocalCloud(platformDevice.openDirectory),
});
