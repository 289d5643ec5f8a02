import { Directory, File, Paths } from 'expo-file-system';

import type { MediaStore } from '../media-store';

/** Flattens `path`, so that a path from the server cannot leave the media directory. */
const getFileName = (path: string) => `_${path.replace(/[^\w.-]/g, '_')}`;

/** Uses the document directory, because the system purges caches, expo-image's included. */
export function createExpoMediaStore(): MediaStore {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  // Listed once, so that `getLocalUri` makes no file system call while a list scrolls.
  const urisByFileName = new Map(directory.list().map(({ name, uri }) => [name, uri]));
  const downloadsByFileName = new Map<string, Promise<void>>();

  async function downloadFile(fileName: string, url: string): Promise<void> {
    // A failed download can leave a partial file, so it is moved only when it is complete.
    const temporaryFile = new File(Paths.cache, `${fileName}.part`);
    await File.downloadFileAsync(url, temporaryFile, { idempotent: true });
    const file = new File(directory, fileName);
    await temporaryFile.move(file, { overwrite: true });
    urisByFileName.set(fileName, file.uri);
  }

  return {
    getLocalUri: (path) => urisByFileName.get(getFileName(path)) ?? null,
    async download(path, url) {
      const fileName = getFileName(path);
      if (urisByFileName.has(fileName)) return;
      const download =
        downloadsByFileName.get(fileName) ??
        downloadFile(fileName, url).finally(() => downloadsByFileName.delete(fileName));
      downloadsByFileName.set(fileName, download);
      await download;
    },
    async removeAllExcept(paths) {
      const retainedFileNames = new Set(paths.map(getFileName));
      for (const fileName of [...urisByFileName.keys()]) {
        if (retainedFileNames.has(fileName)) continue;
        urisByFileName.delete(fileName);
        new File(directory, fileName).delete();
      }
    },
  };
}
