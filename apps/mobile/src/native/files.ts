export interface TransferOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface StoredFile {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * The app's private storage. A `path` is relative to it, because the absolute location changes when
 * iOS updates the app. Writing creates missing directories. A transfer rejects on a network failure
 * or an abort, and resolves for every HTTP status.
 */
export interface Files {
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Writes UTF-8. */
  writeTextFile(path: string, text: string): Promise<void>;
  /** Resolves to a URI for an image or video view, or to null when the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Includes subdirectories. Resolves to an empty list when `directory` does not exist. */
  listFiles(directory: string): Promise<StoredFile[]>;
  readLastBytes(path: string, byteCount: number): Promise<number[]>;
  /** Deletes a file or a directory. Succeeds when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  /** Sends the file as the body of a PUT request. */
  uploadFile(
    url: string,
    path: string,
    options?: TransferOptions,
  ): Promise<{ status: number; body: string }>;
  /** Creates the file only after a complete response with status 200. */
  downloadFile(url: string, path: string, options?: TransferOptions): Promise<{ status: number }>;
}
