import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { createRemoteJWKSet, decodeJwt, jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createEmail,
  PASSWORD,
  signUpUser,
} from '../../test-support/api-client.ts';
import {
  CLIENT_ID,
  FAILING_VALUE,
  setUpProviderServer,
} from '../../test-support/provider-server.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';
import { createGoogleProvider } from './providers/google.ts';

const { origin, identityProviders, createSignInBody, forms, clientPublicKey } =
  await setUpProviderServer();
const { app, api, mailer, buildInstance } = await setUpTestServer({ identityProviders });
const otherKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const URL_PATH = '/v1/auth/social';

async function signIn(provider: 'apple' | 'google', claims = {}, fields = {}) {
  return api.post(URL_PATH, { ...(await createSignInBody(provider, claims)), ...fields });
}

describe.each(['apple', 'google'] as const)('%s', (provider) => {
  it('creates an account with the given profile', async () => {
    const email = createEmail('gmail.com');
    const profile = { displayName: 'Lifter', locale: 'fr', weightUnit: 'lb' };

    expect((await signIn(provider, { email }, profile)).body.user).toMatchObject({
      email,
      ...profile,
    });
  });

  it('identifies a user by subject after their email changes', async () => {
    const sub = randomUUID();
    const { user } = (await signIn(provider, { sub, email: createEmail('gmail.com') })).body;

    expect((await signIn(provider, { sub, email: createEmail('gmail.com') })).body.user).toEqual(
      user,
    );
  });

  it.each([
    ['a signature of another key', {}, { key: otherKey }],
    ['an unknown key id', {}, { kid: 'unknown' }],
    ['a symmetric algorithm', {}, { key: randomBytes(32), alg: 'HS256' }],
    ['another issuer', { iss: 'https://issuer.example.test' }, {}],
    ['another audience', { aud: 'another.app' }, {}],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 120 }, {}],
    ['no expiry', { exp: undefined }, {}],
    ['no subject', { sub: undefined }, {}],
    ['another nonce', { nonce: 'another-nonce' }, {}],
    ['no nonce', { nonce: undefined }, {}],
  ])('refuses a token with %s', async (_description, claims, signer) => {
    const response = await api.post(URL_PATH, await createSignInBody(provider, claims, signer));

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_identity_token' } });
  });

  it('refuses a nonce that was read from the token', async () => {
    const body = await createSignInBody(provider);

    const response = await api.post(URL_PATH, { ...body, nonce: decodeJwt(body.idToken).nonce });

    expect(response.status).toBe(401);
  });

  it("refuses a request that omits its token's nonce", async () => {
    expect((await signIn(provider, {}, { nonce: undefined })).status).toBe(401);
  });
});

it("refuses one provider's token for the other", async () => {
  expect((await signIn('google', {}, { provider: 'apple' })).status).toBe(401);
});

it('accepts a Google token with the short issuer and no nonce', async () => {
  expect(
    (await signIn('google', { iss: 'accounts.google.com', nonce: undefined }, { nonce: undefined }))
      .status,
  ).toBe(200);
});

it('creates one account for concurrent first sign-ins', async () => {
  const body = await createSignInBody('apple');

  const responses = await Promise.all([1, 2, 3, 4].map(() => api.post(URL_PATH, body)));

  expect(new Set(responses.map((response) => response.body.user.id)).size).toBe(1);
});

it.each([
  ['is not configured', {}],
  [
    'serves no key set',
    { google: createGoogleProvider([CLIENT_ID], createRemoteJWKSet(new URL('/missing', origin))) },
  ],
])('reports a provider that %s as unavailable', async (_description, providers) => {
  const client = createApiClient(await buildInstance({ identityProviders: providers }));

  const response = await client.post(URL_PATH, await createSignInBody('google'));

  expect(response).toMatchObject({ status: 503, body: { code: 'provider_unavailable' } });
});

describe('linking by email', () => {
  it.each([
    ['apple', 'example.test', { email_verified: 'true' }],
    ['google', 'gmail.com', {}],
    ['google', 'example.test', { hd: 'example.test' }],
  ] as const)('links %s at %s with claims %o', async (provider, domain, claims) => {
    const { id, email } = await signUpUser(app, { email: createEmail(domain) });

    expect((await signIn(provider, { email: email.toUpperCase(), ...claims })).body.user.id).toBe(
      id,
    );
  });

  it.each([
    ['apple', 'example.test', { email_verified: 'false' }],
    ['google', 'gmail.com', { email_verified: false }],
    ['google', 'example.test', {}],
  ] as const)(
    'creates an account without an email for %s at %s with claims %o',
    async (provider, domain, claims) => {
      const { email } = await signUpUser(app, { email: createEmail(domain) });

      expect((await signIn(provider, { email, ...claims })).body.user.email).toBeNull();
    },
  );

  it('revokes the token of whoever registered the email first', async () => {
    const registrant = await signUpUser(app);

    await signIn('apple', { email: registrant.email });

    expect((await registrant.get('/v1/account')).status).toBe(401);
  });

  it('removes the password of whoever registered the email first', async () => {
    const { email } = await signUpUser(app);

    await signIn('apple', { email });

    expect((await api.post('/v1/auth/sign-in', { email, password: PASSWORD })).status).toBe(401);
  });

  it('keeps a password that was set with a reset code', async () => {
    const { email } = await signUpUser(app);
    await api.post('/v1/auth/password-reset', { email });
    const code = mailer.getLastMessage(email)?.text.match(/\d{6}/)?.[0];
    await api.post('/v1/auth/password-reset/confirm', { email, code, password: PASSWORD });

    await signIn('apple', { email });

    expect((await api.post('/v1/auth/sign-in', { email, password: PASSWORD })).status).toBe(200);
  });
});

describe("Apple's refresh token", () => {
  it('is revoked with the account, also after a sign-in without a code', async () => {
    const sub = randomUUID();
    await signIn('apple', { sub }, { authorizationCode: 'code-first' });
    const { token } = (await signIn('apple', { sub })).body;

    await createApiClient(app, token).send('DELETE', '/v1/account');

    expect(forms.at(-1)).toMatchObject({
      url: '/auth/revoke',
      client_id: CLIENT_ID,
      token: 'first',
      token_type_hint: 'refresh_token',
    });
  });

  it('is requested with a signed client secret', async () => {
    await signIn('apple', {}, { authorizationCode: 'code-second' });

    const { payload, protectedHeader } = await jwtVerify(
      forms.at(-1).client_secret,
      clientPublicKey,
    );

    expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
    expect(payload).toMatchObject({
      iss: 'TEAM',
      sub: CLIENT_ID,
      aud: 'https://appleid.apple.com',
    });
  });

  it('does not block the sign-in when the exchange fails', async () => {
    expect((await signIn('apple', {}, { authorizationCode: FAILING_VALUE })).status).toBe(200);
  });

  it('does not block the deletion when the revocation fails', async () => {
    const { token } = (await signIn('apple', {}, { authorizationCode: `code-${FAILING_VALUE}` }))
      .body;

    expect((await createApiClient(app, token).send('DELETE', '/v1/account')).status).toBe(204);
  });
});
