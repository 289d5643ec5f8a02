export interface SharedFile {
  /** Includes the extension, from which iOS takes the file's type. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileSharer {
  /** Opens the share sheet. Also resolves when the sheet is cancelled. */
  share(file: SharedFile): Promise<void>;
  /** Deletes the app's copy of the file that was shared last. */
  deleteCopy(): Promise<void>;
}
