/**
 * AES-256-GCM with a random nonce. A ciphertext is the 12-byte nonce, the encrypted bytes and the
 * 16-byte tag. `additionalData` is authenticated, but is not part of the ciphertext.
 */
export interface Cryptography {
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Native, because hashing megabytes in JavaScript takes seconds on a phone. */
  computeSha256: (bytes: Uint8Array) => Promise<Uint8Array>;
  encrypt: (
    key: Uint8Array,
    plaintext: Uint8Array,
    additionalData: Uint8Array,
  ) => Promise<Uint8Array>;
  /** Rejects if `key` or `additionalData` differs from the encryption's, or a byte was altered. */
  decrypt: (
    key: Uint8Array,
    ciphertext: Uint8Array,
    additionalData: Uint8Array,
  ) => Promise<Uint8Array>;
}
