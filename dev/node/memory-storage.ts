import type { OpenDirectory } from '../../src/device/files/file-directory';
import type { SecretStore } from '../../src/device/secrets/secret-store';

/** File storage that needs no clean-up, the counterpart of SQLite's `:memory:`. */
export function createMemoryFileStorage(): OpenDirectory {
  const directories = new Map<string, Map<string, Uint8Array>>();
  return (path) => {
    const files = directories.get(path) ?? new Map<string, Uint8Array>();
    directories.set(path, files);
    return {
      listFiles: () =>
        Promise.resolve([...files].map(([name, bytes]) => ({ name, byteCount: bytes.length }))),
      readFile: (name, maxByteCount) =>
        Promise.resolve(files.get(name)?.slice(0, maxByteCount) ?? null),
      writeFile: (name, bytes) => Promise.resolve(void files.set(name, new Uint8Array(bytes))),
      deleteFile: (name) => Promise.resolve(void files.delete(name)),
    };
  };
}

export function createMemorySecretStore(): SecretStore {
  const secrets = new Map<string, string>();
  return {
    getSecret: (name) => Promise.resolve(secrets.get(name) ?? null),
    setSecret: (name, value) => Promise.resolve(void secrets.set(name, value)),
  };
}
