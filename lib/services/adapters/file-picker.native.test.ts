import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { CHUNK_SIZE_BYTES, expoFilePicker } from './file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const copy = new File(Paths.cache, 'copy-1');

function pickFile(content: Uint8Array) {
  copy.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'history.csv', lastModified: 0 }],
  });
  return expoFilePicker.pick();
}

test('offers every file type, and returns null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFilePicker.pick()).toBeNull();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns the original name and the size', async () => {
  expect(await pickFile(Uint8Array.of(1, 2, 3))).toMatchObject({ name: 'history.csv', size: 3 });
});

test.each([0, 3, CHUNK_SIZE_BYTES, 2 * CHUNK_SIZE_BYTES + 1])('reads %i bytes', async (size) => {
  const content = Buffer.alloc(size, 'abcdefg');

  const file = await pickFile(content);

  expect(content.equals(await file!.readBytes())).toBe(true);
});

test('deletes its copy of the file after reading it', async () => {
  const file = await pickFile(Uint8Array.of(1));

  await file?.readBytes();

  expect(copy.exists).toBe(false);
});
