import { createHash } from 'node:crypto';
import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '../../api-error.ts';
import type { IdentityProvider } from '../../schemas/enums.ts';
import { emailSchema } from '../auth-endpoints.ts';

const CLOCK_TOLERANCE_SEC = 60;

export interface ProviderTokenClient {
  /** Returns a refresh token. */
  exchangeCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

export interface ProviderSettings {
  getKey: JWTVerifyGetKey;
  issuers: string[];
  clientIds: string[];
  /** Whether the claims prove that the subject owns `email` now. */
  isEmailTrusted(email: string, claims: JWTPayload): boolean;
  tokenClient?: ProviderTokenClient;
}

/** A provider that is absent is not offered. */
export type IdentityProviders = Partial<Record<IdentityProvider, ProviderSettings>>;

/** Providers send this claim as a boolean or as a string. */
export function hasVerifiedEmail(claims: JWTPayload): boolean {
  return String(claims.email_verified) === 'true';
}

/** Separates a key set that cannot be fetched from a token that names no key in it. */
function reportKeySetFailures(getKey: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (cause) {
      const isTokenFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenFault) throw cause;
      throw new ApiError('provider_unavailable', "The provider's key set is unavailable", {
        cause,
      });
    }
  };
}

async function verifyClaims(settings: ProviderSettings, idToken: string) {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(
      idToken,
      reportKeySetFailures(settings.getKey),
      {
        algorithms: ['RS256'],
        issuer: settings.issuers,
        audience: settings.clientIds,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SEC,
      },
    );
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError)
      throw new ApiError('invalid_identity_token', error.message);
    throw error;
  }
}

/** Whoever holds a token can read its claims, so the `nonce` claim is a hash of the nonce. */
export function hashNonce(nonce: string): string {
  return createHash('sha256').update(nonce).digest('hex');
}

export async function verifyIdentityToken(
  settings: ProviderSettings,
  idToken: string,
  nonce: string | undefined,
): Promise<{ subject: string; trustedEmail: string | null }> {
  const claims = await verifyClaims(settings, idToken);
  if (claims.nonce !== (nonce && hashNonce(nonce))) {
    throw new ApiError(
      'invalid_identity_token',
      'The "nonce" claim is not the SHA-256 of the request nonce',
    );
  }
  const email = emailSchema.safeParse(claims.email).data;
  return {
    subject: claims.sub,
    trustedEmail: email && settings.isEmailTrusted(email, claims) ? email : null,
  };
}
