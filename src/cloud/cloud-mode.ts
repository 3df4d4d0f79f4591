import type { DeviceSetting } from '../db/device-settings';

/** `erased` is `off` after the household's data on the server was erased, on any device. */
export type CloudMode = 'on' | 'off' | 'erased';

/** Unless this is `on`, the device sends no household data. Only a user turns it on again. */
export const CLOUD_MODE: DeviceSetting<CloudMode> = { key: 'cloudMode', defaultValue: 'on' };
