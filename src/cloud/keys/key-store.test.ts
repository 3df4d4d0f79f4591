import { createMemoryFileStorage, createMemorySecretStore } from '../../../dev/node/memory-storage';
import { nodeCryptography } from '../../../dev/node/node-cryptography';
import { DecryptionError } from './household-keys';
import { KeyStore } from './key-store';

function createDevice() {
  return {
    cryptography: nodeCryptography,
    openDirectory: createMemoryFileStorage(),
    secretStore: createMemorySecretStore(),
  };
}

test('concurrent first calls get the same keys', async () => {
  const keyStore = new KeyStore(createDevice());
  const [first, second] = await Promise.all([keyStore.getKeys(), keyStore.getKeys()]);
  expect(second).toBe(first);
});

test('the keys outlive a restart', async () => {
  const device = createDevice();
  const { recoveryCode } = await new KeyStore(device).getKeys();
  expect((await new KeyStore(device).getKeys()).recoveryCode).toBe(recoveryCode);
});

test('a reinstall gets new keys, although the keychain outlives it', async () => {
  const device = createDevice();
  const { token } = await new KeyStore(device).getKeys();
  const reinstalled = new KeyStore({ ...device, openDirectory: createMemoryFileStorage() });
  expect((await reinstalled.getKeys()).token).not.toBe(token);
});

test('a keychain that fails once does not lose its keys', async () => {
  const device = createDevice();
  const { token } = await new KeyStore(device).getKeys();
  jest.spyOn(device.secretStore, 'getSecret').mockRejectedValueOnce(new Error('Locked'));
  const keyStore = new KeyStore(device);

  await expect(keyStore.getKeys()).rejects.toThrow('Locked');
  expect((await keyStore.getKeys()).token).toBe(token);
});

test('a ciphertext does not decrypt in another context', async () => {
  const keys = await new KeyStore(createDevice()).getKeys();
  const ciphertext = await keys.encrypt(Uint8Array.of(1), 'backup/a/0/2');
  await expect(keys.decrypt(ciphertext, 'backup/a/1/2')).rejects.toThrow(DecryptionError);
});

test('former keys do not decrypt what their successor encrypts', async () => {
  const keys = await new KeyStore(createDevice()).getKeys();
  const successor = keys.deriveSuccessor(nodeCryptography.getRandomBytes(16));
  const ciphertext = await successor.encrypt(Uint8Array.of(1), 'context');
  await expect(keys.decrypt(ciphertext, 'context')).rejects.toThrow(DecryptionError);
});
