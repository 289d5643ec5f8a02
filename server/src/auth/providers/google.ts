import type { JWTVerifyGetKey } from 'jose';
import { hasVerifiedEmail, type ProviderSettings } from './identity-provider.ts';

export const GOOGLE_ISSUER = 'https://accounts.google.com';
export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export function createGoogleProvider(
  clientIds: string[],
  getKey: JWTVerifyGetKey,
): ProviderSettings {
  return {
    getKey,
    issuers: [GOOGLE_ISSUER, 'accounts.google.com'],
    clientIds,
    // Google is authoritative only for Gmail and Workspace (`hd`) addresses. Any other address
    // may have changed its owner since Google verified it.
    isEmailTrusted: (email, claims) =>
      hasVerifiedEmail(claims) && (email.endsWith('@gmail.com') || Boolean(claims.hd)),
  };
}
