export interface CloudBackupUpload {
  /** 1 to 100 letters, digits, dots, hyphens and underscores, starting with a letter or digit. */
  name: string;
  /** Ciphertext of at most 2 kB, which `listFiles` returns. */
  summary: Uint8Array;
  /** Ciphertext of at most 32 MB. */
  content: Uint8Array;
}

export interface CloudBackupEntry {
  name: string;
  summary: Uint8Array;
  byteCount: number;
  /** Epoch milliseconds by the store's clock. */
  storedAt: number;
}

/** A household's encrypted backup files. The device decides which ones to keep. */
export interface CloudBackupStore {
  /**
   * Stores the file whole or not at all. Repeating an upload succeeds; different content under an
   * existing name rejects with `alreadyExists`.
   */
  writeFile(token: string, upload: CloudBackupUpload): Promise<void>;
  /** Sorted by name. */
  listFiles(token: string): Promise<CloudBackupEntry[]>;
  readFile(token: string, name: string): Promise<Uint8Array>;
  /** Succeeds if the file does not exist. */
  deleteFile(token: string, name: string): Promise<void>;
}
