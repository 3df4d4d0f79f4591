import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { range as listIntegers } from 'd3-array';

import type { Cryptography } from '../../device/crypto/cryptography';
import { formatRecoveryCode } from './recovery-code';

const KEY_BYTE_COUNT = 32;
const KEY_ID_BYTE_COUNT = 4;
const KEY_RING_CONTEXT = 'key-ring';

/** The key id, the nonce and the tag. */
export const ENCRYPTION_OVERHEAD_BYTE_COUNT = KEY_ID_BYTE_COUNT + 12 + 16;

export class DecryptionError extends Error {}

function deriveBytes(secret: Uint8Array, purpose: string): Uint8Array {
  const info = utf8ToBytes(`meter-reading-tracker/v1/${purpose}`);
  return hkdf(sha256, secret, undefined, info, KEY_BYTE_COUNT);
}

function getKeyId(key: Uint8Array): Uint8Array {
  return sha256(key).subarray(0, KEY_ID_BYTE_COUNT);
}

/** Everything that derives from one recovery code, and the keys of the household's former codes. */
export class HouseholdKeys {
  readonly recoveryCode: string;
  /** Opens the household on the server, and reveals nothing about the encryption key. */
  readonly token: string;
  /** Not secret. Tells this recovery code from others. */
  readonly id: string;
  private readonly key: Uint8Array;

  constructor(
    private readonly cryptography: Cryptography,
    readonly secret: Uint8Array,
    readonly formerKeys: readonly Uint8Array[] = [],
  ) {
    this.recoveryCode = formatRecoveryCode(secret);
    this.token = bytesToHex(deriveBytes(secret, 'token'));
    this.key = deriveBytes(secret, 'encryption');
    this.id = bytesToHex(getKeyId(this.key));
  }

  /** `context` names the ciphertext's purpose and position. Decryption requires the same one. */
  async encrypt(plaintext: Uint8Array, context: string): Promise<Uint8Array> {
    const ciphertext = await this.cryptography.encrypt(this.key, plaintext, utf8ToBytes(context));
    return concatBytes(getKeyId(this.key), ciphertext);
  }

  /** Also opens what a former code encrypted. Rejects with `DecryptionError`. */
  async decrypt(ciphertext: Uint8Array, context: string): Promise<Uint8Array> {
    const keyId = bytesToHex(ciphertext.subarray(0, KEY_ID_BYTE_COUNT));
    const key = [this.key, ...this.formerKeys].find(
      (candidate) => bytesToHex(getKeyId(candidate)) === keyId,
    );
    if (!key) throw new DecryptionError(`Unknown key id ${keyId} in ciphertext of ${context}`);
    return this.cryptography
      .decrypt(key, ciphertext.slice(KEY_ID_BYTE_COUNT), utf8ToBytes(context))
      .catch((cause: unknown) => {
        throw new DecryptionError(`Authentication failed for ciphertext of ${context}`, { cause });
      });
  }

  /** True if `other` derives from this recovery code or from a former one of this household. */
  includesKeyOf(other: HouseholdKeys): boolean {
    return [this.key, ...this.formerKeys].map(bytesToHex).includes(bytesToHex(other.key));
  }

  /** Returns the keys of a new recovery code, which can still decrypt all that these can. */
  deriveSuccessor(newSecret: Uint8Array): HouseholdKeys {
    return new HouseholdKeys(this.cryptography, newSecret, [this.key, ...this.formerKeys]);
  }

  encryptKeyRing(): Promise<Uint8Array> {
    return this.encrypt(concatBytes(...this.formerKeys), KEY_RING_CONTEXT);
  }

  /** Returns a copy whose former keys are those in `keyRing`. */
  async decryptKeyRing(keyRing: Uint8Array): Promise<HouseholdKeys> {
    const bytes = await this.decrypt(keyRing, KEY_RING_CONTEXT);
    const formerKeys = listIntegers(0, bytes.length, KEY_BYTE_COUNT).map((offset) =>
      bytes.slice(offset, offset + KEY_BYTE_COUNT),
    );
    return new HouseholdKeys(this.cryptography, this.secret, formerKeys);
  }
}
