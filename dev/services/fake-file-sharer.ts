import type { FileSharer, SharedFile } from '@/lib/services/file-sharer';

export interface FakeFileSharer extends FileSharer {
  getSharedFiles(): SharedFile[];
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: SharedFile[] = [];
  return {
    share: async (file) => void sharedFiles.push(file),
    deleteCopy: async () => undefined,
    getSharedFiles: () => [...sharedFiles],
  };
}
