import type { SecretStore } from './secret-store';

/** A browser has no keychain. `localStorage` is private to the origin, as the database is. */
export const platformSecretStore: SecretStore = {
  // `then` turns a synchronous throw into a rejection.
  getSecret: (name) => Promise.resolve().then(() => localStorage.getItem(name)),
  setSecret: (name, value) => Promise.resolve().then(() => localStorage.setItem(name, value)),
};
