import { generateKeyPair, SignJWT } from 'jose';
import { APPLE_ORIGIN, createAppleProvider } from '../src/auth/providers/apple.ts';
import { createGoogleProvider, GOOGLE_ISSUER } from '../src/auth/providers/google.ts';
import { hashNonce } from '../src/auth/providers/identity-provider.ts';
import type { IdentityProvider } from '../src/schemas/enums.ts';

const CLIENT_ID = 'heftwell-dev';
const ISSUERS = { apple: APPLE_ORIGIN, google: GOOGLE_ISSUER };

export type FakeIdentityProviders = Awaited<ReturnType<typeof createFakeIdentityProviders>>;

/** The real verifiers, with a key pair that lives as long as the process. */
export async function createFakeIdentityProviders() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const getKey = () => publicKey;

  function signIdentityToken(provider: IdentityProvider, email: string, nonce?: string) {
    return new SignJWT({
      email,
      email_verified: true,
      hd: email.split('@')[1],
      nonce: nonce && hashNonce(nonce),
    })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer(ISSUERS[provider])
      .setAudience(CLIENT_ID)
      .setSubject(`${provider}:${email}`)
      .setExpirationTime('10m')
      .sign(privateKey);
  }

  const providers = {
    google: createGoogleProvider([CLIENT_ID], getKey),
    apple: createAppleProvider(CLIENT_ID, getKey, {
      exchangeCode: async (authorizationCode) => `refresh-${authorizationCode}`,
      revokeToken: async () => undefined,
    }),
  };
  return { providers, signIdentityToken };
}
