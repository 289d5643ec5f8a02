import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { expoFilePicker } from './file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('offers every file type, and returns null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFilePicker.pick()).toBeNull();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns the original name, the size and the content', async () => {
  const copy = new File(Paths.cache, 'copy-1');
  copy.write(Uint8Array.of(1, 2, 3));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'history.csv', lastModified: 0 }],
  });

  const file = await expoFilePicker.pick();

  expect(file).toMatchObject({ name: 'history.csv', size: 3 });
  expect(Array.from((await file?.readBytes()) ?? [])).toEqual([1, 2, 3]);
});
