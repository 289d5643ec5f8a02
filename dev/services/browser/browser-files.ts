import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/lib/services/file-picker';
import type { FileSharer } from '@/lib/services/file-sharer';

/** Downloads the file, since a desktop browser has no share sheet. */
export const browserFileSharer: FileSharer = {
  async share({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteCopy: async () => undefined,
};

/** In a browser, expo-document-picker opens a file input and returns the DOM's File. */
export const browserFilePicker: FilePicker = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, readBytes };
  },
};

/** Returns an object URL, which keeps the content available offline until the page reloads. */
export async function downloadToMemory(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return URL.createObjectURL(await response.blob());
}
