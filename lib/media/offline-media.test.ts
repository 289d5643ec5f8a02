import { createFakeMediaStore } from '@/dev/services/fake-media-store';

import {
  downloadMedia,
  listOfflinePaths,
  MAX_CONCURRENT_DOWNLOADS,
  pruneMedia,
} from './offline-media';

const api = { baseUrl: 'https://api.example.com' };
const PATHS = ['/a', '/b', '/c', '/d', '/e'];
const { signal } = new AbortController();

function buildMedia(id: string, isListed = true) {
  return { id, animationPath: `/${id}-animation`, thumbnailPath: `/${id}-thumbnail`, isListed };
}

describe('listOfflinePaths', () => {
  it('lists the media of workout exercises before the other thumbnails', () => {
    const paths = listOfflinePaths([buildMedia('squat'), buildMedia('dip')], ['dip']);
    expect(paths).toEqual(['/dip-thumbnail', '/dip-animation', '/squat-thumbnail']);
  });

  it('includes a deactivated exercise only while a workout has it', () => {
    const paths = listOfflinePaths([buildMedia('squat', false), buildMedia('dip', false)], ['dip']);
    expect(paths).toEqual(['/dip-thumbnail', '/dip-animation']);
  });
});

describe('downloadMedia', () => {
  it('runs MAX_CONCURRENT_DOWNLOADS downloads at a time', () => {
    const downloadFile = jest.fn(() => new Promise<string>(() => {}));
    void downloadMedia({ api, mediaStore: createFakeMediaStore(downloadFile) }, PATHS, signal);
    expect(downloadFile).toHaveBeenCalledTimes(MAX_CONCURRENT_DOWNLOADS);
  });

  it('continues after a failed download', async () => {
    const mediaStore = createFakeMediaStore(async (path, url) => {
      if (path === '/a') throw new Error(`GET ${url} returned status 404`);
      return url;
    });
    await downloadMedia({ api, mediaStore }, PATHS, signal);
    expect(mediaStore.getStoredPaths().sort()).toEqual(['/b', '/c', '/d', '/e']);
  });

  it('starts no download after the signal aborts', async () => {
    const mediaStore = createFakeMediaStore();
    const abortController = new AbortController();
    const completion = downloadMedia({ api, mediaStore }, PATHS, abortController.signal);
    abortController.abort();
    await completion;
    expect(mediaStore.getStoredPaths()).toHaveLength(MAX_CONCURRENT_DOWNLOADS);
  });
});

describe('pruneMedia', () => {
  async function createStoredMedia() {
    const services = { api, mediaStore: createFakeMediaStore() };
    await downloadMedia(services, ['/dip-animation', '/replaced-animation'], signal);
    return services;
  }

  it('removes only the files that no exercise names', async () => {
    const services = await createStoredMedia();
    await pruneMedia(services, [buildMedia('dip', false)]);
    expect(services.mediaStore.getStoredPaths()).toEqual(['/dip-animation']);
  });

  it('removes nothing before the catalog has synced', async () => {
    const services = await createStoredMedia();
    await pruneMedia(services, []);
    expect(services.mediaStore.getStoredPaths()).toHaveLength(2);
  });
});
