export { AddDeviceScreen as default } from '../../features/sync/add-device-screen';
