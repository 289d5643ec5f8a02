import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '@/lib/api/api-client';
import { ApiRequestError, isOutageError, isUnauthorizedError } from '@/lib/api/api-request-error';
import type { DatabaseReader, UserDatabase } from '@/lib/db/database';
import { getSyncProgress } from '@/lib/db/sync/sync-progress-repository';
import { countUnsyncedRows, markFailedRowsPending } from '@/lib/db/sync/unsynced-row-repository';
import type { Services } from '@/lib/services/services';

import { runSync } from './run-sync';
import { createSyncScheduler, type SyncOutcome } from './sync-scheduler';

export interface SyncStatus {
  isSyncing: boolean;
  /** The device has no connection, or the last run found the API unreachable or failing. */
  isOffline: boolean;
  /** The last run failed on the device, for example because the disk is full. */
  hasStorageError: boolean;
  lastSyncedAt: string | null;
  pendingCount: number;
  failedCount: number;
  /** The catalog, workouts and programs have arrived at least once. */
  hasLoadedAccount: boolean;
}

export interface AccountSync {
  store: StoreApi<SyncStatus>;
  /** Never rejects: a failure shows in `store` and is retried. */
  syncNow(): Promise<void>;
  retryFailedRows(): Promise<void>;
}

export interface SyncEngine extends AccountSync {
  /** Cancels the running request and every trigger. */
  stop(): void;
}

export type SyncServices = Pick<
  Services,
  'api' | 'clock' | 'connectivity' | 'appLifecycle' | 'crashReporter'
>;

interface SyncEngineOptions {
  database: UserDatabase;
  getToken(): string;
  onUnauthorized(sentToken: string): void;
}

async function readStoredStatus(db: DatabaseReader) {
  const { lastSyncedAt, hasLoadedAccount } = await getSyncProgress(db);
  return { lastSyncedAt, hasLoadedAccount, ...(await countUnsyncedRows(db)) };
}

/** Syncs after each write, on foreground and on reconnect. The caller starts the first run. */
export async function createSyncEngine(
  { api, clock, connectivity, appLifecycle, crashReporter }: SyncServices,
  { database, getToken, onUnauthorized }: SyncEngineOptions,
): Promise<SyncEngine> {
  const storedStatus = await database.read(readStoredStatus);
  const store = createStore<SyncStatus>(() => ({
    ...storedStatus,
    isSyncing: false,
    isOffline: false,
    hasStorageError: false,
  }));
  const abortController = new AbortController();
  const { signal } = abortController;
  const scheduler = createSyncScheduler(attemptSync, clock);
  let hasWrittenSinceRunStart = false;

  function reportError(error: unknown): void {
    if (!signal.aborted) crashReporter.captureError(error);
  }

  function refreshStatus(): Promise<void> {
    return database.read(readStoredStatus).then(store.setState, reportError);
  }

  function schedulePendingRows(): void {
    const { pendingCount, isSyncing } = store.getState();
    if (hasWrittenSinceRunStart && pendingCount > 0 && !isSyncing) scheduler.runSoon();
  }

  /** Clears `isOffline` at the first response, since a run with a long history takes minutes. */
  function createSyncClient(token: string) {
    const client = createApiClient(api, { token, signal });
    client.instance.interceptors.response.use((response) => {
      store.setState({ isOffline: false });
      return response;
    });
    return client;
  }

  async function attemptSync(): Promise<SyncOutcome> {
    const token = getToken();
    hasWrittenSinceRunStart = false;
    try {
      if (!(await connectivity.isOnline())) {
        store.setState({ isOffline: true });
        return { isSuccess: false, retryAfterMs: null };
      }
      store.setState({ isSyncing: true });
      await runSync({ client: createSyncClient(token), database, clock });
      store.setState({ hasStorageError: false });
      return { isSuccess: true };
    } catch (error) {
      const apiError = error instanceof ApiRequestError ? error : null;
      store.setState({ isOffline: isOutageError(error), hasStorageError: !apiError });
      if (isUnauthorizedError(error)) onUnauthorized(token);
      if (!apiError) reportError(error);
      return { isSuccess: false, retryAfterMs: apiError?.retryAfterMs ?? null };
    } finally {
      await refreshStatus();
      store.setState({ isSyncing: false });
      schedulePendingRows();
    }
  }

  const subscriptions = [
    database.subscribe((changedTables) => {
      hasWrittenSinceRunStart ||= changedTables.has('unsynced_rows');
      if (changedTables.has('unsynced_rows') || changedTables.has('sync_progress')) {
        void refreshStatus().then(schedulePendingRows);
      }
    }),
    appLifecycle.subscribe((isInForeground) => {
      // Leaving the foreground stops the timers, so pending rows are sent first.
      if (isInForeground || store.getState().pendingCount > 0) void scheduler.runNow();
    }),
    connectivity.subscribe((isOnline) => {
      if (isOnline) void scheduler.runNow();
      else store.setState({ isOffline: true });
    }),
  ];

  return {
    store,
    syncNow: scheduler.runNow,
    async retryFailedRows() {
      await database.write(markFailedRowsPending);
      await scheduler.runNow();
    },
    stop() {
      scheduler.stop();
      abortController.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
