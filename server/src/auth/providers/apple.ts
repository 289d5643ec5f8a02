import type { KeyObject } from 'node:crypto';
import { SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import {
  hasVerifiedEmail,
  type ProviderSettings,
  type ProviderTokenClient,
} from './identity-provider.ts';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
export const APPLE_KEYS_URL = `${APPLE_ORIGIN}/auth/keys`;
// With the key set's 5 s, a sign-in stays within the app's 10 s timeout.
const REQUEST_TIMEOUT_MS = 4000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

interface AppleCredentials {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

function createClientSecret({ clientId, teamId, keyId, privateKey }: AppleCredentials) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

export function createAppleTokenClient(
  credentials: AppleCredentials,
  origin: string,
): ProviderTokenClient {
  async function postForm(path: string, fields: Record<string, string>): Promise<string> {
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: credentials.clientId,
        client_secret: await createClientSecret(credentials),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}`);
    return body;
  }

  return {
    async exchangeCode(code) {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}

export function createAppleProvider(
  clientId: string,
  getKey: JWTVerifyGetKey,
  tokenClient: ProviderTokenClient,
): ProviderSettings {
  return {
    getKey,
    issuers: [APPLE_ORIGIN],
    clientIds: [clientId],
    isEmailTrusted: (_email, claims) => hasVerifiedEmail(claims),
    tokenClient,
  };
}
