import { createApiClient } from '@/lib/api/api-client';
import { ApiRequestError } from '@/lib/api/api-request-error';
import { refreshToken } from '@/lib/api/generated/sdk.gen';
import type { DatabaseServices, UserDatabase } from '@/lib/db/database';
import type { Services } from '@/lib/services/services';
import type { StoredCredentials } from '@/lib/services/token-store';
import { createSyncEngine, type SyncEngine, type SyncServices } from '@/lib/sync/sync-engine';

const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

export type AuthServices = DatabaseServices &
  SyncServices &
  Pick<Services, 'tokenStore' | 'fileSharer'>;

/** A signed-in user's open database, running sync and current token. */
export interface AccountSession {
  credentials: StoredCredentials;
  database: UserDatabase;
  sync: SyncEngine;
}

interface AccountSessionOptions {
  credentials: StoredCredentials;
  database: UserDatabase;
  onUnauthorized(sentToken: string): void;
  onTokenRefreshed(session: AccountSession, credentials: StoredCredentials): Promise<void>;
}

export async function startAccountSession(
  services: AuthServices,
  { credentials, database, onUnauthorized, onTokenRefreshed }: AccountSessionOptions,
): Promise<AccountSession> {
  const getToken = () => session.credentials.token;
  const sync = await createSyncEngine(services, { database, getToken, onUnauthorized });
  const session: AccountSession = { credentials, database, sync };

  async function refreshTokenIfDue(): Promise<void> {
    const now = services.clock.getNow();
    const ageMs = now.getTime() - Date.parse(session.credentials.refreshedAt);
    // The age is negative after the clock is set back.
    if (Math.abs(ageMs) < TOKEN_REFRESH_INTERVAL_MS) return;
    const client = createApiClient(services.api, { token: getToken() });
    const { data } = await refreshToken({ client });
    const refreshed = { ...credentials, token: data.token, refreshedAt: now.toISOString() };
    await onTokenRefreshed(session, refreshed);
  }

  // A finished sync shows that the API is reachable. A failed refresh is repeated after the next.
  sync.store.subscribe((status, previousStatus) => {
    if (status.lastSyncedAt === previousStatus.lastSyncedAt) return;
    refreshTokenIfDue().catch((error: unknown) => {
      if (!(error instanceof ApiRequestError)) services.crashReporter.captureError(error);
    });
  });
  return session;
}
