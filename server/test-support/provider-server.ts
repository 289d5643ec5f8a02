import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import Fastify from 'fastify';
import { createRemoteJWKSet, exportJWK, SignJWT, type JWTPayload } from 'jose';
import { afterAll } from 'vitest';
import {
  APPLE_ORIGIN,
  createAppleProvider,
  createAppleTokenClient,
} from '../src/auth/providers/apple.ts';
import { createGoogleProvider, GOOGLE_ISSUER } from '../src/auth/providers/google.ts';
import { hashNonce } from '../src/auth/providers/identity-provider.ts';
import type { IdentityProvider } from '../src/schemas/enums.ts';

export const CLIENT_ID = 'app.heftwell.test';
const NONCE = 'a-nonce';
/** The server answers 500 to a form that holds this text. */
export const FAILING_VALUE = 'failing';

const ISSUERS = { apple: APPLE_ORIGIN, google: GOOGLE_ISSUER };

/** A local HTTP server with a JWKS and Apple's token endpoints, and providers that use it. */
export async function setUpProviderServer() {
  const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const forms: Record<string, string>[] = [];

  const server = Fastify();
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  server.get('/keys', async () => ({
    keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: 'current', alg: 'RS256' }],
  }));
  server.post<{ Body: string }>('/auth/*', async ({ url, body }, reply) => {
    const form = Object.fromEntries(new URLSearchParams(body));
    forms.push({ url, ...form });
    const isFailing = [form.code, form.token].includes(FAILING_VALUE);
    return reply
      .code(isFailing ? 500 : 200)
      .send({ refresh_token: form.code?.replace('code-', '') });
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  afterAll(() => server.close());

  const getKey = createRemoteJWKSet(new URL('/keys', origin));
  const credentials = {
    clientId: CLIENT_ID,
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: clientKeys.privateKey,
  };
  const identityProviders = {
    apple: createAppleProvider(CLIENT_ID, getKey, createAppleTokenClient(credentials, origin)),
    google: createGoogleProvider([CLIENT_ID], getKey),
  };

  /** A valid body for POST /v1/auth/social, unless `claims` or `signer` make it invalid. */
  async function createSignInBody(
    provider: IdentityProvider,
    claims: JWTPayload = {},
    signer: { key?: KeyObject | Uint8Array; kid?: string; alg?: string } = {},
  ) {
    const { key = signingKeys.privateKey, kid = 'current', alg = 'RS256' } = signer;
    const exp = Math.floor(Date.now() / 1000) + 600;
    const defaults = {
      iss: ISSUERS[provider],
      aud: CLIENT_ID,
      sub: randomUUID(),
      exp,
      nonce: hashNonce(NONCE),
      email_verified: true,
    };
    const idToken = await new SignJWT({ ...defaults, ...claims })
      .setProtectedHeader({ alg, kid })
      .sign(key);
    return { provider, idToken, nonce: NONCE };
  }

  return {
    origin,
    identityProviders,
    createSignInBody,
    forms,
    clientPublicKey: clientKeys.publicKey,
  };
}
