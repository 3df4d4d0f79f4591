import { platformDevice } from '../src/device/platform-device';
import { startApp } from '../src/start';
import { openSampleDatabase } from './sample/open-sample-database';

const isDemo = process.env.EXPO_PUBLIC_DEMO === '1';

startApp({
  device: isDemo ? { ...platformDevice, openDatabase: openSampleDatabase } : platformDevice,
  cloud: null,
});
