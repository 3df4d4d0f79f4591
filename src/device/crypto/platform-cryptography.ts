import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import type { Cryptography } from './cryptography';

export const platformCryptography: Cryptography = {
  // expo-crypto's `getRandomBytes` can fall back to `Math.random`.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async computeSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)));
  },

  async encrypt(key, plaintext, additionalData) {
    const importedKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, importedKey, { additionalData });
    return sealedData.combined();
  },

  async decrypt(key, ciphertext, additionalData) {
    const importedKey = await AESEncryptionKey.import(key);
    const sealedData = AESSealedData.fromCombined(ciphertext);
    const plaintext = await aesDecryptAsync(sealedData, importedKey, { additionalData });
    // On Android 9 and earlier, the result is padded with as many zero bytes as the tag has.
    return plaintext.subarray(0, ciphertext.length - sealedData.ivSize - sealedData.tagSize);
  },
};
