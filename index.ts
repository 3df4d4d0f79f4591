import { platformDevice } from './src/device/platform-device';
import { startApp } from './src/start';

startApp({ device: platformDevice, cloud: null });
