import { expect, it } from 'vitest';
import { loadCatalogContent } from '../../content/load-content.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';

const { api } = await setUpTestServer();
const mediaPaths = loadCatalogContent().exercises.flatMap(({ animationPath, thumbnailPath }) =>
  [animationPath, thumbnailPath].filter((path) => path !== null),
);

it('serves media without a token, as immutable and embeddable from any origin', async () => {
  const { headers } = await api.get(mediaPaths[0]);

  expect(headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

it('serves every media path of the catalog', async () => {
  const responses = await Promise.all(mediaPaths.map((path) => api.send('HEAD', path)));

  expect(mediaPaths.filter((_path, index) => responses[index].status !== 200)).toEqual([]);
});
