import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { CloudBackupEntry, CloudBackupUpload } from '../cloud-backup-store';
import {
  DecryptionError,
  ENCRYPTION_OVERHEAD_BYTE_COUNT,
  type HouseholdKeys,
} from '../keys/household-keys';
import { decodeHeader, encodeHeader } from './backup-header';
import type { BackupEntry } from './local-backups';

const PLAINTEXT_SLICE_BYTE_COUNT = 256 * 1024;
const CIPHERTEXT_SLICE_BYTE_COUNT = PLAINTEXT_SLICE_BYTE_COUNT + ENCRYPTION_OVERHEAD_BYTE_COUNT;

function getSummaryContext(name: string): string {
  return `backup-summary/${name}`;
}

/** Each slice's context prevents it from being dropped, moved, or taken from another backup. */
async function transformSlices(
  backupId: string,
  bytes: Uint8Array,
  sliceByteCount: number,
  transform: (slice: Uint8Array, context: string) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const sliceCount = Math.ceil(bytes.length / sliceByteCount);
  const results: Uint8Array[] = [];
  for (let index = 0; index < sliceCount; index++) {
    const slice = bytes.slice(index * sliceByteCount, (index + 1) * sliceByteCount);
    results.push(await transform(slice, `backup/${backupId}/${index}/${sliceCount}`));
  }
  return concatBytes(...results);
}

export async function encryptBackup(
  keys: HouseholdKeys,
  { name, ...header }: BackupEntry,
  bytes: Uint8Array,
): Promise<CloudBackupUpload> {
  const summary = utf8fromString(JSON.stringify(encodeHeader(header)));
  return {
    name,
    summary: await keys.encrypt(summary, getSummaryContext(name)),
    content: await transformSlices(header.id, bytes, PLAINTEXT_SLICE_BYTE_COUNT, (slice, context) =>
      keys.encrypt(slice, context),
    ),
  };
}

/** Returns null if the summary is not readable with `keys`. */
export async function decryptSummary(
  keys: HouseholdKeys,
  { name, summary }: CloudBackupEntry,
): Promise<BackupEntry | null> {
  try {
    const plaintext = await keys.decrypt(summary, getSummaryContext(name));
    const header = decodeHeader(JSON.parse(utf8toString(plaintext)));
    return header && { ...header, name };
  } catch (error) {
    if (error instanceof DecryptionError) return null;
    throw error;
  }
}

/** Rejects with `DecryptionError`. */
export function decryptContent(
  keys: HouseholdKeys,
  backupId: string,
  content: Uint8Array,
): Promise<Uint8Array> {
  return transformSlices(backupId, content, CIPHERTEXT_SLICE_BYTE_COUNT, (slice, context) =>
    keys.decrypt(slice, context),
  );
}
