import { expect, it } from 'vitest';
import { signUpUser } from '../../test-support/api-client.ts';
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
