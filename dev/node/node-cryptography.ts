import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import type { Cryptography } from '../../src/device/crypto/cryptography';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function encrypt(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array): Uint8Array {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(additionalData);
  return new Uint8Array(
    Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
  );
}

function decrypt(key: Uint8Array, ciphertext: Uint8Array, additionalData: Uint8Array): Uint8Array {
  const nonce = ciphertext.subarray(0, NONCE_BYTE_COUNT);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTE_COUNT })
    .setAAD(additionalData)
    .setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
  const encryptedBytes = ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  return new Uint8Array(Buffer.concat([decipher.update(encryptedBytes), decipher.final()]));
}

export const nodeCryptography: Cryptography = {
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: (bytes) =>
    Promise.resolve(new Uint8Array(createHash('sha256').update(bytes).digest())),
  encrypt: (...parameters) => Promise.resolve().then(() => encrypt(...parameters)),
  decrypt: (...parameters) => Promise.resolve().then(() => decrypt(...parameters)),
};
