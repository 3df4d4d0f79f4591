import { aesDecryptAsync } from 'expo-crypto';

import { platformCryptography } from './platform-cryptography';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: () => ({ ivSize: 12, tagSize: 16 }) },
  aesDecryptAsync: jest.fn(),
}));

test.each([
  ['the exact plaintext', 0],
  ['the padded plaintext of Android 9', 16],
])('decrypt returns the plaintext when the native module gives %s', async (_, paddingByteCount) => {
  const plaintext = Uint8Array.of(7, 8, 0);
  jest
    .mocked(aesDecryptAsync)
    .mockResolvedValue(Uint8Array.of(...plaintext, ...new Uint8Array(paddingByteCount)));
  const ciphertext = new Uint8Array(12 + plaintext.length + 16);

  expect(
    await platformCryptography.decrypt(new Uint8Array(32), ciphertext, Uint8Array.of(1)),
  ).toEqual(plaintext);
});
