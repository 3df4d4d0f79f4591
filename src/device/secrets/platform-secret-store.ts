import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStore } from './secret-store';

/** The backup on leaving the app needs its key when the screen has just been locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const platformSecretStore: SecretStore = {
  getSecret: (name) => getItemAsync(name, OPTIONS),
  setSecret: (name, value) => setItemAsync(name, value, OPTIONS),
};
