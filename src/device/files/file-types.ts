interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file can be refused at once. */
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Resolves with null if the user cancels. */
export type PickFile = () => Promise<PickedFile | null>;

export interface SharedFile {
  /** Must be a valid file name; see `toFileName`. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export type ShareFile = (file: SharedFile) => Promise<void>;
