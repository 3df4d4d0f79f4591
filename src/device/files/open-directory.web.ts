import type { OpenDirectory, StoredFile } from './file-directory';

// A writable stream fills a swap file, which replaces the target on `close`. Until then a new
// target exists with no bytes, so an empty file counts as absent.

const CHROMIUM_SWAP_SUFFIX = '.crswap';

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function getDirectoryHandle(path: string): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const segment of path.split('/'))
    handle = await handle.getDirectoryHandle(segment, { create: true });
  return handle;
}

async function findFile(directory: FileSystemDirectoryHandle, name: string): Promise<File | null> {
  const file = await directory
    .getFileHandle(name)
    .then((handle) => handle.getFile())
    .catch(ignoreNotFound);
  return file && file.size > 0 ? file : null;
}

export const openDirectory: OpenDirectory = (path) => ({
  async listFiles() {
    const directory = await getDirectoryHandle(path);
    const files: StoredFile[] = [];
    for await (const { kind, name } of directory.values()) {
      if (kind !== 'file' || name.endsWith(CHROMIUM_SWAP_SUFFIX)) continue;
      const file = await findFile(directory, name);
      if (file) files.push({ name, byteCount: file.size });
    }
    return files;
  },

  async readFile(name, maxByteCount) {
    const file = await findFile(await getDirectoryHandle(path), name);
    return file && new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer());
  },

  async writeFile(name, bytes) {
    const directory = await getDirectoryHandle(path);
    const handle = await directory.getFileHandle(name, { create: true });
    // `pipeTo` closes the stream after the last byte, and aborts it on an error.
    await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await handle.createWritable());
  },

  async deleteFile(name) {
    const directory = await getDirectoryHandle(path);
    await directory.removeEntry(name).catch(ignoreNotFound);
  },
});
