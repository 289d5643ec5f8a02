import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createApiClient,
  createEmail,
  PASSWORD,
  signUpUser,
} from '../../test-support/api-client.ts';
import { waitUntilQueryIsBlocked } from '../../test-support/lock-waits.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';
import { deleteExpiredRows } from '../plugins/expired-row-cleanup.ts';

const { app, api, database, pool } = await setUpTestServer();
const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => {
  vi.useRealTimers();
});

function advanceDays(dayCount: number): void {
  vi.setSystemTime(Date.now() + dayCount * DAY_MS);
}

function signIn(email: string, password = PASSWORD) {
  return api.post('/v1/auth/sign-in', { email, password });
}

describe('sign-up', () => {
  it('returns the user with the given settings and no credentials', async () => {
    const email = createEmail();

    const { body } = await api.post('/v1/auth/sign-up', {
      email,
      password: PASSWORD,
      locale: 'pt-BR',
      weightUnit: 'lb',
    });

    expect(body.user).toEqual({
      id: expect.any(String),
      email,
      displayName: null,
      locale: 'pt-BR',
      weightUnit: 'lb',
      soundOn: true,
      remindersEnabled: true,
      plateSettings: null,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  it('stores the password as an argon2id hash', async () => {
    const { id } = await signUpUser(app);

    const { rows } = await pool.query('SELECT password_hash FROM users WHERE id = $1', [id]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('refuses a taken email in any case', async () => {
    const { email } = await signUpUser(app);

    const response = await api.post('/v1/auth/sign-up', {
      email: email.toUpperCase(),
      password: PASSWORD,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it.each([7, 129])('refuses a password of %i characters', async (length) => {
    const response = await api.post('/v1/auth/sign-up', {
      email: createEmail(),
      password: 'p'.repeat(length),
    });

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });
});

describe('sign-in', () => {
  it('ignores the case of the email and spaces around it', async () => {
    const { id, email } = await signUpUser(app);

    expect((await signIn(` ${email.toUpperCase()} `)).body.user.id).toBe(id);
  });

  it('accepts another Unicode encoding of the password', async () => {
    const email = createEmail();
    await api.post('/v1/auth/sign-up', { email, password: 'contraseña'.normalize('NFC') });

    expect((await signIn(email, 'contraseña'.normalize('NFD'))).status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await signUpUser(app);

    const wrongPassword = await signIn(email, 'wrong');
    const unknownEmail = await signIn(createEmail());

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(unknownEmail).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  it('fails when the password is removed while it is being verified', async () => {
    const { id, email } = await signUpUser(app);
    const client = await pool.connect();
    await client.query('BEGIN');
    await client.query('UPDATE users SET password_hash = NULL WHERE id = $1', [id]);

    const response = signIn(email);
    await waitUntilQueryIsBlocked(pool);
    await client.query('COMMIT');
    client.release();

    expect((await response).status).toBe(401);
  });
});

describe('token', () => {
  it.each([
    [89, 200],
    [91, 401],
  ])('after %i days gets status %i', async (dayCount, status) => {
    const user = await signUpUser(app);

    advanceDays(dayCount);

    expect((await user.get('/v1/account')).status).toBe(status);
  });

  it('lasts another 90 days after a refresh', async () => {
    const user = await signUpUser(app);
    advanceDays(80);
    const { token } = (await user.post('/v1/auth/refresh')).body;

    advanceDays(80);

    expect((await createApiClient(app, token).get('/v1/account')).status).toBe(200);
  });

  it('stays valid after it was refreshed', async () => {
    const user = await signUpUser(app);

    await user.post('/v1/auth/refresh');

    expect((await user.get('/v1/account')).status).toBe(200);
  });

  it('is revoked by a sign-out with its predecessor', async () => {
    const user = await signUpUser(app);
    const { token } = (await user.post('/v1/auth/refresh')).body;

    await user.post('/v1/auth/sign-out');

    expect((await createApiClient(app, token).get('/v1/account')).status).toBe(401);
  });

  it("survives another device's sign-out", async () => {
    const user = await signUpUser(app);
    const otherDevice = createApiClient(app, (await signIn(user.email)).body.token);

    await otherDevice.post('/v1/auth/sign-out');

    expect((await user.get('/v1/account')).status).toBe(200);
  });

  it('is refreshed by a request with a content type and no body', async () => {
    const user = await signUpUser(app);
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };

    expect((await user.send('POST', '/v1/auth/refresh', { headers })).status).toBe(200);
  });
});

it('the cleanup deletes only the sign-ins that were not refreshed in time', async () => {
  const [idleUser, activeUser] = [await signUpUser(app), await signUpUser(app)];
  const userIds = [idleUser.id, activeUser.id];
  await pool.query(`UPDATE auth_sessions SET expires_at = '2020-01-01' WHERE user_id = ANY ($1)`, [
    userIds,
  ]);
  await activeUser.post('/v1/auth/refresh');

  await deleteExpiredRows(database);

  const { rows } = await pool.query('SELECT user_id FROM auth_sessions WHERE user_id = ANY ($1)', [
    userIds,
  ]);
  expect(rows).toEqual([{ user_id: activeUser.id }]);
});
