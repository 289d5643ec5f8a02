import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { createApiClient, signUpUser } from '../../test-support/api-client.ts';
import { operations } from '../../test-support/operations.ts';
import { createFeedback, LATER, rowFactories } from '../../test-support/rows.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';

const { app, api, pool, buildInstance } = await setUpTestServer();
const authenticatedOperations = operations.filter(({ isAuthenticated }) => isAuthenticated);
const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };

const signedOutUser = await signUpUser(app);
await signedOutUser.post('/v1/auth/sign-out');

const owner = await signUpUser(app);
const ownedRows = new Map(
  Object.entries(rowFactories).map(([table, createRow]) => [`/v1/sync/${table}`, createRow()]),
);
const ownedFeedback = createFeedback();
for (const [url, row] of ownedRows) await owner.put(url, { rows: [row] });
await owner.post('/v1/feedback', ownedFeedback);

/** A valid body that names the owner and the owner's row wherever it can. */
function createBodyWithOwnersIds(url: string): object {
  const ownerFields = { userId: owner.id, updatedAt: '2999-01-01T00:00:00.000Z' };
  if (url === '/v1/feedback') return { ...ownedFeedback, ...ownerFields, body: 'Replaced' };
  if (url === '/v1/account')
    return { ...ownerFields, id: owner.id, locale: 'de', weightUnit: 'lb', soundOn: false };
  return { rows: [{ ...ownedRows.get(url), ...ownerFields, deletedAt: LATER }] };
}

async function readOwnersData() {
  const responses = await Promise.all(
    ['/v1/account', ...ownedRows.keys()].map((url) => owner.get(url)),
  );
  const feedback = await pool.query('SELECT * FROM feedback_messages WHERE user_id = $1', [
    owner.id,
  ]);
  return [responses.map(({ body }) => body), feedback.rows];
}

it('leaves only the routes that sign in and the health check public', () => {
  const publicOperations = operations.filter(({ isAuthenticated }) => !isAuthenticated);

  expect(publicOperations.map(({ operationId }) => operationId)).toEqual([
    'signUp',
    'signIn',
    'signInWithProvider',
    'requestPasswordReset',
    'confirmPasswordReset',
    'getHealth',
  ]);
});

describe.each(authenticatedOperations)('$method $url', ({ method, url, hasBody }) => {
  it('refuses a request without a token', async () => {
    expect(await api.send(method, url)).toMatchObject(UNAUTHORIZED);
  });

  it('refuses a revoked token', async () => {
    expect(await signedOutUser.send(method, url)).toMatchObject(UNAUTHORIZED);
  });

  it("neither reads nor changes another user's rows", async () => {
    const otherUser = await signUpUser(app);
    const dataBefore = await readOwnersData();

    const response = await otherUser.send(method, `${url}?userId=${owner.id}`, {
      payload: hasBody ? createBodyWithOwnersIds(url) : undefined,
    });

    expect(response.status).toBeLessThan(300);
    expect(JSON.stringify(response.body ?? '')).not.toMatch(
      new RegExp(`${owner.id}|"stale"|"rows":\\[\\{`),
    );
    expect(await readOwnersData()).toEqual(dataBefore);
  });
});

it('refuses a token that another secret signed', async () => {
  const otherApp = await buildInstance({ tokenSecret: 'the-secret-after-a-restored-backup' });

  expect(await createApiClient(otherApp, owner.token).get('/v1/account')).toMatchObject(
    UNAUTHORIZED,
  );
});

it.each([
  ['an unsigned token', new UnsecuredJWT(decodeJwt(owner.token)).encode()],
  ['a malformed token', 'a.b.c'],
])('refuses %s', async (_description, token) => {
  expect(await createApiClient(app, token).get('/v1/account')).toMatchObject(UNAUTHORIZED);
});
