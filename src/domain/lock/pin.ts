import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

/** Takes about 160 ms without a JIT. No iteration count protects 8 digits from an offline search. */
const ITERATION_COUNT = 2000;

/** PBKDF2-HMAC-SHA-256. */
export interface PinHash {
  salt: string;
  iterationCount: number;
  digest: string;
}

export function isValidPin(pin: string): boolean {
  return PIN_PATTERN.test(pin);
}

function deriveDigest(pin: string, salt: string, iterationCount: number): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: iterationCount }));
}

export function hashPin(pin: string, salt: string): PinHash {
  if (!isValidPin(pin))
    throw new RangeError(`pin must have ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  return {
    salt,
    iterationCount: ITERATION_COUNT,
    digest: deriveDigest(pin, salt, ITERATION_COUNT),
  };
}

export function verifyPin(pin: string, { salt, iterationCount, digest }: PinHash): boolean {
  return deriveDigest(pin, salt, iterationCount) === digest;
}
