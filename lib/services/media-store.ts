/** Offline copies of media. A `path` is the server's, such as "/media/animations/dip.3fa9.webp". */
export interface MediaStore {
  /** Returns null unless the file was downloaded completely. */
  getLocalUri(path: string): string | null;
  /** Does nothing if `path` is already stored. A failed download rejects and stores nothing. */
  download(path: string, url: string): Promise<void>;
  removeAllExcept(paths: readonly string[]): Promise<void>;
}
