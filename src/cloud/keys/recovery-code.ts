import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

export const SECRET_BYTE_COUNT = 16;
export const RECOVERY_CODE_LENGTH = 32;

const CHECKSUM_BYTE_COUNT = 4;
const GROUPED_CODE_PATTERN = /\b[0-9A-Z]{4}(-[0-9A-Z]{4}){7}\b/;

export type ParsedRecoveryCode =
  | { secret: Uint8Array; problem?: undefined }
  | { problem: 'wrongLength' | 'wrongChecksum'; characterCount: number };

/** Returns the secret and its checksum in Crockford's Base32, in groups of four. */
export function formatRecoveryCode(secret: Uint8Array): string {
  const checksum = sha256(secret).subarray(0, CHECKSUM_BYTE_COUNT);
  return base32crockford.encode(concatBytes(secret, checksum)).replace(/.{4}(?!$)/g, '$&-');
}

/**
 * Ignores case and separators, and reads O as 0 and I or L as 1. `text` may also be the whole
 * text of the file in which the app saves the code.
 */
export function parseRecoveryCode(text: string): ParsedRecoveryCode {
  const upperCaseText = text.toUpperCase();
  const code = GROUPED_CODE_PATTERN.exec(upperCaseText)?.[0] ?? upperCaseText;
  // The alphabet has no U, so a U is a handwritten V.
  const characters = code.replace(/[^0-9A-Z]/g, '').replaceAll('U', 'V');
  const characterCount = characters.length;
  if (characterCount !== RECOVERY_CODE_LENGTH) return { problem: 'wrongLength', characterCount };

  const bytes = base32crockford.decode(characters);
  const secret = bytes.slice(0, SECRET_BYTE_COUNT);
  const hash = sha256(secret);
  const isValid = bytes.subarray(SECRET_BYTE_COUNT).every((byte, index) => byte === hash[index]);
  return isValid ? { secret } : { problem: 'wrongChecksum', characterCount };
}
