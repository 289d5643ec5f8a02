import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { signUpUser } from '../../test-support/api-client.ts';
import { waitUntilQueryIsBlocked } from '../../test-support/lock-waits.ts';
import { createFeedback } from '../../test-support/rows.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';

const { app, pool } = await setUpTestServer();

it('stores a repeated message once', async () => {
  const user = await signUpUser(app);
  const message = createFeedback();

  await user.post('/v1/feedback', message);
  const retry = await user.post('/v1/feedback', message);

  const { rows } = await pool.query('SELECT body FROM feedback_messages WHERE user_id = $1', [
    user.id,
  ]);
  expect(retry.status).toBe(204);
  expect(rows).toEqual([{ body: message.body }]);
});

it.each([
  [0, 400],
  [2000, 204],
  [2001, 400],
])('answers a body of %i characters with %i', async (length, status) => {
  const user = await signUpUser(app);

  expect(
    (await user.post('/v1/feedback', createFeedback({ body: 'a'.repeat(length) }))).status,
  ).toBe(status);
});

it('refuses the 21st message of a day', async () => {
  const user = await signUpUser(app);
  await Promise.all(Array.from({ length: 20 }, () => user.post('/v1/feedback', createFeedback())));

  expect((await user.post('/v1/feedback', createFeedback())).status).toBe(429);
});

it('answers 401 when the account is deleted during the request', async () => {
  const user = await signUpUser(app);
  const client = await pool.connect();
  await client.query('BEGIN');
  await client.query('DELETE FROM users WHERE id = $1', [user.id]);

  const response = user.post('/v1/feedback', createFeedback());
  await waitUntilQueryIsBlocked(pool);
  await client.query('COMMIT');
  client.release();

  expect((await response).status).toBe(401);
});

it('is listed with its sender by the query in docs/deployment.md', async () => {
  const page = readFileSync(new URL('../../../docs/deployment.md', import.meta.url), 'utf8');
  const [, statement] = /```sql\n(.*?)```/s.exec(page);
  const user = await signUpUser(app);

  await user.post('/v1/feedback', createFeedback({ body: 'Hello' }));

  expect((await pool.query(statement)).rows[0]).toMatchObject({ email: user.email, body: 'Hello' });
});
