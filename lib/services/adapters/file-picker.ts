import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../file-picker';

export const expoFilePicker: FilePicker = {
  async pick() {
    // Android's providers disagree on the MIME type of CSV, so a filter would hide valid files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
};
