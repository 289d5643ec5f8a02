import { expect, it } from 'vitest';
import { createApiClient, createEmail, PASSWORD, signUpUser } from '../test-support/api-client.ts';
import { setUpTestServer } from '../test-support/test-server.ts';
import { openDatabase } from './db/database.ts';

const lines: string[] = [];
const { app, api, pool, mailer, databaseUrl, buildInstance } = await setUpTestServer({
  logSettings: { level: 'trace', stream: { write: (line) => lines.push(line) } },
});

it('logs no token, password, code or email', async () => {
  const user = await signUpUser(app);
  const { email, token } = user;
  await user.get('/v1/account');
  await api.send('POST', '/v1/auth/sign-in', {
    payload: `{"password": ${PASSWORD}}`,
    headers: { 'content-type': 'application/json' },
  });
  await api.post('/v1/auth/password-reset', { email });
  const code = mailer.getLastMessage(email).text.match(/\d{6}/)[0];
  await api.post('/v1/auth/password-reset/confirm', { email, code, password: PASSWORD });

  expect(lines.join('')).toContain('/v1/auth/password-reset/confirm');
  expect(lines.join('')).not.toMatch(
    new RegExp(`${token}|${PASSWORD}|${email}|(?<![\\d.])${code}(?!\\d)`),
  );
});

it('logs a failed query without its parameters, and tells the client nothing of it', async () => {
  await pool.query(`ALTER TABLE users ADD CONSTRAINT failing_check CHECK (locale <> 'fr')`);
  const email = createEmail();

  const response = await api.post('/v1/auth/sign-up', { email, password: PASSWORD, locale: 'fr' });

  expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
  expect(lines.join('')).toContain('failing_check');
  expect(lines.join('')).not.toMatch(new RegExp(`${email}|argon2id`));
});

it('logs the id of a deleted account', async () => {
  const user = await signUpUser(app);

  await user.send('DELETE', '/v1/account');

  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'Account deleted', userId: user.id }),
  );
});

it('answers 503 and logs the cause when the database refuses connections', async () => {
  const database = openDatabase(`${databaseUrl}_missing`);
  const client = createApiClient(await buildInstance({ database }));

  expect(
    await client.post('/v1/auth/sign-in', { email: createEmail(), password: PASSWORD }),
  ).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });
  expect(lines.join('')).toContain('_missing');
});
