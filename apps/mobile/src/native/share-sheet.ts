export interface SharedFile {
  /** A path in `Files`. */
  path: string;
  /** The file name that the receiving app displays. */
  name: string;
  mime: string;
}

export interface ShareSheet {
  /** Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Also resolves when the user cancels. */
  shareText(text: string): Promise<void>;
  /** Opens the system's preview, or the share sheet when no app can show the file's type. */
  previewFile(file: SharedFile): Promise<void>;
}
