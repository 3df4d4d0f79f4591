import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { OpenDirectory, StoredFile } from './file-directory';

/** Writes are synchronous, so one name serves them all, and a crash leaves at most one such file. */
const TEMPORARY_FILE_NAME = 'incomplete.tmp';

function listFiles(directory: Directory): StoredFile[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => file.name !== TEMPORARY_FILE_NAME)
    .map((file) => ({ name: file.name, byteCount: file.size }));
}

async function readFile(file: File, maxByteCount?: number): Promise<Uint8Array | null> {
  if (!file.exists) return null;
  if (maxByteCount === undefined || file.size <= maxByteCount) return file.bytes();
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

function writeFile(directory: Directory, name: string, bytes: Uint8Array): void {
  directory.create({ intermediates: true, idempotent: true });
  try {
    const file = new File(directory, TEMPORARY_FILE_NAME);
    file.create({ overwrite: true });
    // One call, because on iOS an append to a full disk raises an exception that ends the app.
    file.write(bytes);
    // On Android, a write to a full disk can stop early without an error.
    if (file.size !== bytes.length)
      throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes to ${name}`);
    file.moveSync(new File(directory, name), { overwrite: true });
  } finally {
    deleteFile(new File(directory, TEMPORARY_FILE_NAME));
  }
}

export const openDirectory: OpenDirectory = (path) => {
  const directory = new Directory(Paths.document, path);
  // `then` turns a synchronous throw into a rejection.
  return {
    listFiles: () => Promise.resolve().then(() => listFiles(directory)),
    readFile: (name, maxByteCount) => readFile(new File(directory, name), maxByteCount),
    writeFile: (name, bytes) => Promise.resolve().then(() => writeFile(directory, name, bytes)),
    deleteFile: (name) => Promise.resolve().then(() => deleteFile(new File(directory, name))),
  };
};
