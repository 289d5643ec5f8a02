import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '../file-sharer';

async function writeAndShare({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after shareAsync resolves, so the next share deletes it.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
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
    share(file) {
      // Android rejects overlapping calls, so a double tap joins the share that is open.
      activeShare ??= writeAndShare(file).finally(() => {
        activeShare = null;
      });
      return activeShare;
    },
  };
}
