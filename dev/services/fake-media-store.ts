import type { MediaStore } from '@/lib/services/media-store';

export interface FakeMediaStore extends MediaStore {
  getStoredPaths(): string[];
}

type DownloadFile = (path: string, url: string) => Promise<string>;

/** `downloadFile` resolves to the local URI. Pass one that rejects to simulate a failure. */
export function createFakeMediaStore(
  downloadFile: DownloadFile = async (path) => `file://${path}`,
): FakeMediaStore {
  const urisByPath = new Map<string, string>();
  return {
    getLocalUri: (path) => urisByPath.get(path) ?? null,
    async download(path, url) {
      if (!urisByPath.has(path)) urisByPath.set(path, await downloadFile(path, url));
    },
    async removeAllExcept(paths) {
      for (const path of urisByPath.keys()) {
        if (!paths.includes(path)) urisByPath.delete(path);
      }
    },
    getStoredPaths: () => [...urisByPath.keys()],
  };
}
