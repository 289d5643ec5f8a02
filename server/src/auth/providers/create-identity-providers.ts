import { createRemoteJWKSet } from 'jose';
import type { Settings } from '../../settings.ts';
import {
  APPLE_KEYS_URL,
  APPLE_ORIGIN,
  createAppleProvider,
  createAppleTokenClient,
} from './apple.ts';
import { createGoogleProvider, GOOGLE_KEYS_URL } from './google.ts';
import type { IdentityProviders } from './identity-provider.ts';

export function createIdentityProviders(settings: Settings): IdentityProviders {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
    GOOGLE_CLIENT_IDS: googleClientIds,
  } = settings;
  const providers: IdentityProviders = {};

  if (clientId && teamId && keyId && privateKey) {
    const tokenClient = createAppleTokenClient(
      { clientId, teamId, keyId, privateKey },
      APPLE_ORIGIN,
    );
    providers.apple = createAppleProvider(
      clientId,
      createRemoteJWKSet(new URL(APPLE_KEYS_URL)),
      tokenClient,
    );
  }
  if (googleClientIds.length > 0) {
    providers.google = createGoogleProvider(
      googleClientIds,
      createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
    );
  }
  return providers;
}
