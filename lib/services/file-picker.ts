export interface PickedFile {
  name: string;
  /** In bytes. Known before the file is read, so that an oversized file can be refused. */
  size: number;
  /** Works once. */
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the picker is cancelled. */
  pick(): Promise<PickedFile | null>;
}
