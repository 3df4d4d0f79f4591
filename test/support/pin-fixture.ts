import { openNodeDatabase } from '../../dev/node/node-sqlite';
import { openNodeStore } from '../../dev/node/node-store';
import { hashPin } from '../../src/domain/lock/pin';
import { BIOMETRIC_UNLOCK_SETTING, PIN_HASH_SETTING } from '../../src/features/lock/pin-storage';
import { pressControl } from './render-app';

export const PIN = '2468';

export async function openDatabaseWithPin({ hasBiometricUnlock = false } = {}) {
  const connection = openNodeDatabase();
  const store = await openNodeStore(connection);
  await store.write(async (writer) => {
    await writer.setDeviceSetting(PIN_HASH_SETTING, hashPin(PIN, 'salt'));
    await writer.setDeviceSetting(BIOMETRIC_UNLOCK_SETTING, hasBiometricUnlock);
  });
  return connection;
}

export async function enterPin(pin = PIN, submitLabel = 'Unlock') {
  for (const digit of pin) await pressControl(digit);
  await pressControl(submitLabel);
}
