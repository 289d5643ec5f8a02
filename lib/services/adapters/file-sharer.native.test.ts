import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoFileSharer } from './file-sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const JSON_FILE = { name: 'export.json', mimeType: 'application/json', content: '{"name":"Über"}' };
const ZIP_FILE = {
  name: 'export.zip',
  mimeType: 'application/zip',
  content: Uint8Array.of(80, 75),
};
const getCachedFile = (name: string) => new File(Paths.cache, 'shared', name);

beforeEach(() => jest.clearAllMocks());

test('shares a text file under its name and MIME type', async () => {
  await createExpoFileSharer().share(JSON_FILE);
  const file = getCachedFile('export.json');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/json' });
  expect(await file.text()).toBe(JSON_FILE.content);
});

test('writes bytes unchanged', async () => {
  await createExpoFileSharer().share(ZIP_FILE);
  expect([...(await getCachedFile('export.zip').bytes())]).toEqual([80, 75]);
});

test('deletes the previously shared file', async () => {
  const sharer = createExpoFileSharer();
  await sharer.share(JSON_FILE);
  await sharer.share(ZIP_FILE);
  expect(getCachedFile('export.json').exists).toBe(false);
});

test('deletes its copy on request', async () => {
  const sharer = createExpoFileSharer();
  await sharer.share(JSON_FILE);
  await sharer.deleteCopy();
  expect(getCachedFile('export.json').exists).toBe(false);
});

test('opens one share sheet for overlapping calls', async () => {
  const sharer = createExpoFileSharer();
  await Promise.all([sharer.share(JSON_FILE), sharer.share(JSON_FILE)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
