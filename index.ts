import { findBackendUrl } from './backend/client/backend-url';
import { createCloudClient } from './backend/client/cloud-client';
import { platformDevice } from './src/device/platform-device';
import { startApp } from './src/start';

const backendUrl = findBackendUrl();

platformDevice.browserApp?.registerServiceWorker();
startApp({ device: platformDevice, cloud: backendUrl ? createCloudClient(backendUrl) : null });
