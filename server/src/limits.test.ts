import { describe, expect, it } from 'vitest';
import { createApiClient, createEmail, PASSWORD, signUpUser } from '../test-support/api-client.ts';
import { createSession, createSetLog, LATER } from '../test-support/rows.ts';
import { setUpTestServer } from '../test-support/test-server.ts';
import type { App } from './app-context.ts';
import { defaultLimits, MAX_BODY_BYTES } from './limits.ts';

const { app, pool, buildInstance } = await setUpTestServer();
const RATE_LIMITED = {
  status: 429,
  body: { code: 'rate_limited' },
  headers: { 'retry-after': expect.stringMatching(/^[1-9]\d*$/) },
};
// Documentation addresses, which `inject` only writes into the request object.
const [GYM_ADDRESS, HOME_ADDRESS, PROXY_ADDRESS] = ['192.0.2.1', '192.0.2.2', '198.51.100.1'];

function signIn(
  instance: App,
  { email = createEmail(), password = 'wrong', remoteAddress = GYM_ADDRESS, headers = {} } = {},
) {
  return createApiClient(instance).send('POST', '/v1/auth/sign-in', {
    payload: { email, password },
    remoteAddress,
    headers,
  });
}

function repeatOperation<Result>(count: number, operation: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, () => operation()));
}

describe('sizes', () => {
  it('refuses a body over the limit', async () => {
    const user = await signUpUser(app);

    const response = await user.put('/v1/sync/set-logs', { rows: ['a'.repeat(MAX_BODY_BYTES)] });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it.each([
    [500, 200],
    [501, 400],
  ])('answers a batch of %i rows with %i', async (length, status) => {
    const user = await signUpUser(app);

    expect(
      (await user.put('/v1/sync/set-logs', { rows: Array.from({ length }, () => createSetLog()) }))
        .status,
    ).toBe(status);
  });

  it('rejects new rows of a full account, and still applies edits', async () => {
    const user = await signUpUser(
      await buildInstance({ limits: { ...defaultLimits, rowCountPerAccount: 2 } }),
    );
    const setLog = createSetLog();
    await user.push('sessions', [createSession()]);
    await user.push('set-logs', [setLog]);

    const results = await user.push('set-logs', [createSetLog(), { ...setLog, updatedAt: LATER }]);

    expect(results).toMatchObject([
      { status: 'rejected', code: 'row_limit_exceeded' },
      { status: 'applied' },
    ]);
  });
});

describe('request rate', () => {
  const limits = { ...defaultLimits, requestsPerMinutePerUser: 2, requestsPerMinutePerAddress: 2 };

  it('limits one user, and not another one at the same address', async () => {
    const instance = await buildInstance({ limits });
    const [user, otherUser] = [await signUpUser(instance), await signUpUser(instance)];

    await repeatOperation(2, () => user.get('/v1/account'));

    expect(await user.get('/v1/sync/status')).toMatchObject(RATE_LIMITED);
    expect((await otherUser.get('/v1/sync/status')).status).toBe(200);
  });

  it('ignores X-Forwarded-For from an untrusted peer', async () => {
    const instance = await buildInstance({ limits, trustedProxies: [PROXY_ADDRESS] });
    await repeatOperation(2, () => signIn(instance));

    expect(await signIn(instance, { headers: { 'x-forwarded-for': HOME_ADDRESS } })).toMatchObject(
      RATE_LIMITED,
    );
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const instance = await buildInstance({ limits });
    await repeatOperation(2, () => signIn(instance));

    expect(await signIn(instance, { headers: { 'x-forwarded-for': HOME_ADDRESS } })).toMatchObject(
      RATE_LIMITED,
    );
  });

  it.each([
    [`${HOME_ADDRESS}, ${GYM_ADDRESS}`, 429],
    [HOME_ADDRESS, 401],
  ])(
    'uses the last address that a trusted proxy appended to "%s"',
    async (forwardedFor, status) => {
      const instance = await buildInstance({ limits, trustedProxies: [PROXY_ADDRESS] });
      const signInThroughProxy = (value: string) =>
        signIn(instance, { remoteAddress: PROXY_ADDRESS, headers: { 'x-forwarded-for': value } });
      await repeatOperation(2, () => signInThroughProxy(GYM_ADDRESS));

      expect((await signInThroughProxy(forwardedFor)).status).toBe(status);
    },
  );

  it('does not limit the health check', async () => {
    const client = createApiClient(await buildInstance({ limits }));
    await repeatOperation(2, () => client.get('/health'));

    expect((await client.get('/health')).status).toBe(200);
  });
});

describe('sign-in attempts', async () => {
  const instance = await buildInstance({ limits: defaultLimits });

  async function createLockedEmail(): Promise<string> {
    const { email } = await signUpUser(app);
    await repeatOperation(10, () => signIn(instance, { email }));
    return email;
  }

  it('are limited across instances', async () => {
    const email = await createLockedEmail();

    expect(await signIn(app, { email, password: PASSWORD })).toMatchObject(RATE_LIMITED);
  });

  it('do not lock out another member at the same address', async () => {
    await createLockedEmail();
    const { email } = await signUpUser(app);

    expect((await signIn(instance, { email, password: PASSWORD })).status).toBe(200);
  });

  it('do not lock out the owner at another address', async () => {
    const email = await createLockedEmail();

    expect(
      (await signIn(instance, { email, password: PASSWORD, remoteAddress: HOME_ADDRESS })).status,
    ).toBe(200);
  });

  it('are allowed again after the window', async () => {
    const email = await createLockedEmail();

    await pool.query(`UPDATE attempt_counters SET expires_at = expires_at - interval '15 minutes'`);

    expect((await signIn(instance, { email, password: PASSWORD })).status).toBe(200);
  });

  it('are limited per email across addresses', async () => {
    const attempts = { ...defaultLimits.attempts, signInPerEmail: { maxCount: 1, windowSec: 60 } };
    const strictInstance = await buildInstance({ limits: { ...defaultLimits, attempts } });
    const email = createEmail();
    await signIn(strictInstance, { email });

    expect(await signIn(strictInstance, { email, remoteAddress: HOME_ADDRESS })).toMatchObject(
      RATE_LIMITED,
    );
  });

  it('are not counted when they succeed', async () => {
    const { email } = await signUpUser(app);
    await repeatOperation(10, () => signIn(instance, { email, password: PASSWORD }));

    expect((await signIn(instance, { email, password: PASSWORD })).status).toBe(200);
  });
});
