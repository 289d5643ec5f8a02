import { createStore } from 'zustand/vanilla';

import { createApiClient } from '@/lib/api/api-client';
import { isUnauthorizedError } from '@/lib/api/api-request-error';
import * as sdk from '@/lib/api/generated/sdk.gen';
import type { AuthResult, User } from '@/lib/api/generated/types.gen';
import { getDatabaseFileName } from '@/lib/db/database';
import { countUnsyncedRows } from '@/lib/db/sync/unsynced-row-repository';
import type { StoredCredentials } from '@/lib/services/token-store';
import { createTaskQueue } from '@/lib/task-queue';

import { openAccountDatabase } from './account-database';
import { type AccountSession, type AuthServices, startAccountSession } from './account-session';
import type { AuthState } from './auth-state';

/** Opens and closes the signed-in account. Its operations run one at a time. */
export function createAccountManager(services: AuthServices) {
  const { tokenStore, sqlStorage, fileSharer, crashReporter, clock } = services;
  const store = createStore<AuthState>(() => ({ status: 'restoring' }));
  const setState = (state: AuthState) => store.setState(state, true);
  const reportError = (error: unknown) => crashReporter.captureError(error);
  const enqueueTask = createTaskQueue();
  let current: AccountSession | null = null;
  /** A sign-in whose database failed to open, kept so that `restore` can finish it. */
  let unfinishedSignIn: AuthResult | null = null;

  async function openSession(credentials: StoredCredentials, signedInUser?: User): Promise<void> {
    const { userId } = credentials;
    const database = await openAccountDatabase(services, userId, signedInUser);
    try {
      // Saved last: a stored token means that the sign-in has marked every row pending.
      if (signedInUser) await tokenStore.save(credentials);
      const options = { credentials, database, onUnauthorized, onTokenRefreshed };
      current = await startAccountSession(services, options);
    } catch (error) {
      await database.close();
      throw error;
    }
    setState({ status: 'signedIn', account: { userId, database, sync: current.sync } });
    void current.sync.syncNow();
  }

  async function openAccount(): Promise<void> {
    try {
      if (unfinishedSignIn) {
        const { token, user } = unfinishedSignIn;
        const refreshedAt = clock.getNow().toISOString();
        await openSession({ userId: user.id, token, refreshedAt }, user);
        unfinishedSignIn = null;
        return;
      }
      const credentials = await tokenStore.load();
      if (credentials) await openSession(credentials);
      else setState({ status: 'signedOut', reason: null });
    } catch (error) {
      reportError(error);
      setState({ status: 'failed', error });
    }
  }

  /** Returns whether the file has unsynced rows, assuming so if it cannot be read. */
  async function closeSession(state: AuthState): Promise<boolean> {
    const session = current;
    current = null;
    session?.sync.stop();
    setState(state);
    if (!session) return false;
    // Queued together, so that no write can come between the count and the close.
    const [counts] = await Promise.all([
      session.database.read(countUnsyncedRows).catch(reportError),
      session.database.close().catch(reportError),
    ]);
    return !counts || counts.pendingCount + counts.failedCount > 0;
  }

  async function deleteLocalData(userId: string): Promise<void> {
    await sqlStorage.deleteDatabase(getDatabaseFileName(userId)).catch(reportError);
    await fileSharer.deleteCopy().catch(reportError);
  }

  function onUnauthorized(sentToken: string): void {
    void enqueueTask(async () => {
      if (current?.credentials.token !== sentToken) return;
      await tokenStore.clear().catch(reportError);
      await closeSession({ status: 'signedOut', reason: 'expired' });
    });
  }

  function onTokenRefreshed(session: AccountSession, credentials: StoredCredentials) {
    return enqueueTask(async () => {
      if (current !== session) return;
      await tokenStore.save(credentials);
      session.credentials = credentials;
    });
  }

  function restore(): Promise<void> {
    return enqueueTask(async () => {
      if (current) return;
      setState({ status: 'restoring' });
      await openAccount();
    });
  }

  function completeSignIn(result: AuthResult): Promise<void> {
    return enqueueTask(async () => {
      if (current) await closeSession({ status: 'restoring' });
      unfinishedSignIn = result;
      await openAccount();
    });
  }

  async function signOut(): Promise<{ hasKeptUnsyncedRows: boolean }> {
    const session = current;
    if (!session) return { hasKeptUnsyncedRows: false };
    const { pendingCount } = await session.database.read(countUnsyncedRows);
    if (pendingCount > 0) await session.sync.syncNow();

    return enqueueTask(async () => {
      // A 401 or a second call may have closed the session meanwhile.
      if (current !== session) return { hasKeptUnsyncedRows: pendingCount > 0 };
      await tokenStore.clear();
      const hasKeptUnsyncedRows = await closeSession({ status: 'signedOut', reason: null });
      if (!hasKeptUnsyncedRows) await deleteLocalData(session.credentials.userId);
      // Not awaited, so that sign-out works offline. The device no longer has the token.
      const client = createApiClient(services.api, session.credentials);
      sdk.signOut({ client }).catch(() => undefined);
      return { hasKeptUnsyncedRows };
    });
  }

  function deleteAccount(): Promise<void> {
    return enqueueTask(async () => {
      if (!current) throw new Error('deleteAccount requires the status signedIn');
      const { userId, token } = current.credentials;
      try {
        await sdk.deleteAccount({ client: createApiClient(services.api, { token }) });
      } catch (error) {
        if (isUnauthorizedError(error)) onUnauthorized(token);
        throw error;
      }
      await tokenStore.clear().catch(reportError);
      await closeSession({ status: 'signedOut', reason: null });
      await deleteLocalData(userId);
    });
  }

  async function close(): Promise<void> {
    await enqueueTask(() => closeSession({ status: 'restoring' }));
  }

  return { store, restore, completeSignIn, signOut, deleteAccount, close };
}
