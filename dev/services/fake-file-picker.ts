import type { FilePicker, PickedFile } from '@/lib/services/file-picker';

export interface FakeFilePicker extends FilePicker {
  /** Sets the result of the next `pick`. Without one, `pick` reports a cancellation. */
  setNextFile(file: { name: string; content: string | Uint8Array }): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let nextFile: PickedFile | null = null;
  return {
    async pick() {
      const pickedFile = nextFile;
      nextFile = null;
      return pickedFile;
    },
    setNextFile({ name, content }) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      nextFile = { name, size: bytes.length, readBytes: async () => bytes };
    },
  };
}
