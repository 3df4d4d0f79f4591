import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import type { OpenDirectory, StoredFile } from '../../src/device/files/file-directory';

const TEMPORARY_FILE_NAME = 'incomplete.tmp';

function listFiles(directory: string): StoredFile[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name !== TEMPORARY_FILE_NAME)
    .map(({ name }) => ({ name, byteCount: statSync(join(directory, name)).size }));
}

function readFile(path: string, maxByteCount?: number): Uint8Array | null {
  return existsSync(path) ? new Uint8Array(readFileSync(path).subarray(0, maxByteCount)) : null;
}

function writeFile(directory: string, name: string, bytes: Uint8Array): void {
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, TEMPORARY_FILE_NAME), bytes);
  renameSync(join(directory, TEMPORARY_FILE_NAME), join(directory, name));
}

/** Stores real files under `rootDirectory`. The calls are synchronous, as they are on a phone. */
export function createNodeFileStorage(rootDirectory: string): OpenDirectory {
  return (path) => {
    const directory = join(rootDirectory, path);
    return {
      listFiles: () => Promise.resolve().then(() => listFiles(directory)),
      readFile: (name, maxByteCount) =>
        Promise.resolve().then(() => readFile(join(directory, name), maxByteCount)),
      writeFile: (name, bytes) => Promise.resolve().then(() => writeFile(directory, name, bytes)),
      deleteFile: (name) =>
        Promise.resolve().then(() => rmSync(join(directory, name), { force: true })),
    };
  };
}
