import { Directory, File, Paths } from 'expo-file-system';

import { createExpoMediaStore } from './media-store';

const SQUAT_PATH = '/media/animations/squat.3fa9.webp';
const DIP_PATH = '/media/animations/dip.77c1.webp';
const SOURCE_URL = 'https://api.example.com/media/source.webp';
const downloadFile = jest.spyOn(File, 'downloadFileAsync');
const getMediaDirectory = () => new Directory(Paths.document, 'media');

function writeFile(destination: File | Directory, content: string): File {
  const file = new File(destination.uri);
  file.write(content);
  return file;
}

beforeEach(() => {
  if (getMediaDirectory().exists) getMediaDirectory().delete();
  downloadFile.mockReset().mockImplementation(async (_url, file) => writeFile(file, 'complete'));
});

test('finds a downloaded file in the document directory after a restart', async () => {
  await createExpoMediaStore().download(SQUAT_PATH, SOURCE_URL);
  const uri = createExpoMediaStore().getLocalUri(SQUAT_PATH);
  expect(uri).toContain(Paths.document.uri);
  expect(await new File(String(uri)).text()).toBe('complete');
});

test('stores nothing when a download fails midway', async () => {
  downloadFile.mockImplementation(async (_url, file) => {
    writeFile(file, 'partial');
    throw new Error('Connection lost');
  });
  await expect(createExpoMediaStore().download(SQUAT_PATH, SOURCE_URL)).rejects.toThrow('lost');
  expect(createExpoMediaStore().getLocalUri(SQUAT_PATH)).toBeNull();
});

test('downloads a path once for concurrent and later calls', async () => {
  const store = createExpoMediaStore();
  const downloadSquat = () => store.download(SQUAT_PATH, SOURCE_URL);
  await Promise.all([downloadSquat(), downloadSquat()]);
  await downloadSquat();
  expect(downloadFile.mock.calls).toEqual([[SOURCE_URL, expect.any(File), { idempotent: true }]]);
});

test('keeps a path with parent segments inside the media directory', async () => {
  await createExpoMediaStore().download('../SQLite/user.db', SOURCE_URL);
  expect(getMediaDirectory().list()).toHaveLength(1);
});

test('removes only the files that are not listed', async () => {
  const store = createExpoMediaStore();
  await store.download(SQUAT_PATH, SOURCE_URL);
  await store.download(DIP_PATH, SOURCE_URL);
  await store.removeAllExcept([DIP_PATH]);
  const remainingUris = getMediaDirectory()
    .list()
    .map((file) => file.uri);
  expect(remainingUris).toEqual([store.getLocalUri(DIP_PATH)]);
  expect(store.getLocalUri(SQUAT_PATH)).toBeNull();
});
