import { afterAll, expect, it, vi } from 'vitest';
import { sendRequest, signUpOverHttp } from '../test-support/http-client.ts';
import { waitUntilQueryIsBlocked } from '../test-support/lock-waits.ts';
import { createSetLog } from '../test-support/rows.ts';
import { spawnServer } from '../test-support/server-process.ts';
import { createEmptyDatabase } from '../test-support/test-database.ts';

const { url, database, drop } = await createEmptyDatabase();
const pool = database.$client;
const [server, secondServer] = [1, 2].map(() => spawnServer('src/main.ts', { DATABASE_URL: url }));
afterAll(async () => {
  await Promise.all([server.stop(), secondServer.stop()]);
  await drop();
});
const [origin, secondOrigin] = await Promise.all([
  server.waitForOrigin(),
  secondServer.waitForOrigin(),
]);

it('migrates and seeds an empty database when two instances start together', async () => {
  const { token } = await signUpOverHttp(secondOrigin);

  const { body } = await sendRequest(`${origin}/v1/catalog`, { token });

  expect(body.exercises).toHaveLength(200);
});

it('creates no test login', async () => {
  const { rows } = await pool.query(`SELECT email FROM users WHERE email LIKE '%@heftwell.test'`);

  expect(rows).toEqual([]);
});

it('finishes a running request after SIGTERM, then exits with 0', async () => {
  const { token, user } = await signUpOverHttp(origin);
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
  const push = sendRequest(`${secondOrigin}/v1/sync/set-logs`, {
    method: 'PUT',
    token,
    body: { rows: [createSetLog()] },
  });
  await waitUntilQueryIsBlocked(pool);

  const exit = secondServer.stop();
  await vi.waitFor(() => expect(fetch(`${secondOrigin}/health`)).rejects.toThrow(), {
    timeout: 5000,
  });
  await lockHolder.query('COMMIT');
  lockHolder.release();

  expect((await push).body.results).toMatchObject([{ status: 'applied' }]);
  expect((await exit).exitCode).toBe(0);
});

it('stops with one line that names a missing setting', async () => {
  const { exit } = spawnServer('src/main.ts', { DATABASE_URL: url, TOKEN_SECRET: '' });

  expect(await exit).toEqual({
    exitCode: 1,
    errorOutput: 'Invalid settings. TOKEN_SECRET: Required\n',
  });
});
