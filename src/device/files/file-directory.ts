export interface StoredFile {
  name: string;
  byteCount: number;
}

/** A directory in the app's private storage. It is created by the first write. */
export interface FileDirectory {
  /** Omits subdirectories and files whose write has not completed. */
  listFiles: () => Promise<StoredFile[]>;
  /** Reads at most `maxByteCount` bytes from the start. Resolves with null if there is no file. */
  readFile: (name: string, maxByteCount?: number) => Promise<Uint8Array | null>;
  /** Creates or replaces. A failed write leaves no partial file. `bytes` must not be empty. */
  writeFile: (name: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing if there is no file. */
  deleteFile: (name: string) => Promise<void>;
}

/** `path` is relative, with `/` between its segments. */
export type OpenDirectory = (path: string) => FileDirectory;
