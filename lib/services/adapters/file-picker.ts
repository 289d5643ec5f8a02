import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from '../file-picker';

export const CHUNK_SIZE_BYTES = 1024 * 1024;

/** `File.bytes` holds the content twice on Android's Java heap, which a large backup exhausts. */
function readInChunks(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      bytes.set(handle.readBytes(CHUNK_SIZE_BYTES), offset);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

export const expoFilePicker: FilePicker = {
  async pick() {
    // Android's providers disagree on the MIME type of CSV, so a filter would hide valid files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      async readBytes() {
        const bytes = readInChunks(file);
        // The copy in the cache would outlive a sign-out.
        file.delete();
        return bytes;
      },
    };
  },
};
