import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '../file-sharer';

const getDirectory = () => new Directory(Paths.cache, 'shared');

async function deleteCopy(): Promise<void> {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

async function writeAndShare({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after shareAsync resolves, so the next share deletes it.
  await deleteCopy();
  const directory = getDirectory();
  directory.create();

  const file = new File(directory, name);
  file.create();
  // Android copies a string to its small Java heap, but writes bytes from where they are.
  file.write(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  await shareAsync(file.uri, { mimeType });
}

export function createExpoFileSharer(): FileSharer {
  let activeShare: Promise<void> | null = null;
  return {
    deleteCopy,
    share(file) {
      // Android rejects overlapping calls, so a double tap joins the share that is open.
      activeShare ??= writeAndShare(file).finally(() => {
        activeShare = null;
      });
      return activeShare;
    },
  };
}
