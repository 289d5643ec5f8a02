import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../test-support/test-server.ts';

const { api, pool } = await setUpTestServer();

it('answers 200 while PostgreSQL answers', async () => {
  expect(await api.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers 503 for any failure of its query', async () => {
  vi.spyOn(pool, 'query').mockRejectedValueOnce(new Error('password authentication failed'));

  expect((await api.get('/health')).status).toBe(503);
});
