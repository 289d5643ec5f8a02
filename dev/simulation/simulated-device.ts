import { interceptStatements } from '@/dev/testing/database/intercept-statements';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { createApiClient } from '@/lib/api/api-client';
import { ApiRequestError, isUnauthorizedError } from '@/lib/api/api-request-error';
import { signIn, signOut } from '@/lib/api/generated/sdk.gen';
import type { SignInData } from '@/lib/api/generated/types.gen';
import { openAccountDatabase } from '@/lib/auth/account-database';
import type { UserDatabase } from '@/lib/db/database';
import type { Clock } from '@/lib/services/clock';
import type { Services } from '@/lib/services/services';
import { runSync } from '@/lib/sync/run-sync';

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

interface DeviceOptions {
  /** Used without faults, to sign in and to revoke the token. */
  api: Services['api'];
  login: SignInData['body'];
  trueClock: Clock;
  createId: () => string;
}

class ProcessKilledError extends Error {}

/** The app's database, sign-in and sync code on one phone. The simulation replaces the timers. */
export function createSimulatedDevice({ api, login, trueClock, createId }: DeviceOptions) {
  let clockSkewMs = 0;
  let statementsUntilKill = Infinity;
  let credentials: { userId: string; token: string } | null = null;
  let database: UserDatabase | null = null;
  let isSyncing = false;

  const clock = { getNow: () => new Date(trueClock.getNow().getTime() + clockSkewMs) };
  // After a kill no statement runs, not even ROLLBACK.
  const sqlStorage = interceptStatements(createMemorySqlStorage(), () => {
    statementsUntilKill -= 1;
    if (statementsUntilKill < 0) throw new ProcessKilledError();
  });
  const services = { sqlStorage, clock, createId };

  async function closeDatabase(): Promise<void> {
    await database?.close();
    database = null;
  }

  /** Restarts the app and signs in, as needed. */
  async function openDatabase(): Promise<UserDatabase> {
    if (statementsUntilKill < 0) {
      await closeDatabase();
      statementsUntilKill = Infinity;
    }
    if (!credentials) {
      await closeDatabase();
      const { token, user } = (await signIn({ client: createApiClient(api), body: login })).data;
      database = await openAccountDatabase(services, user.id, user);
      credentials = { userId: user.id, token };
    }
    database ??= await openAccountDatabase(services, credentials.userId);
    return database;
  }

  /** Returns null if the app is killed during `task`. */
  async function runApp<Result>(task: (database: UserDatabase) => Promise<Result>) {
    let usedDatabase: UserDatabase | null = null;
    try {
      usedDatabase = await openDatabase();
      return await task(usedDatabase);
    } catch (error) {
      const wasRestarted = usedDatabase !== null && usedDatabase !== database;
      if (statementsUntilKill < 0 || wasRestarted) return null;
      throw error;
    }
  }

  async function attemptSync(database: UserDatabase, syncApi: Services['api']): Promise<void> {
    const client = createApiClient(syncApi, { token: credentials?.token });
    try {
      await runSync({ client, database, clock });
    } catch (error) {
      if (!(error instanceof ApiRequestError)) throw error;
      if (isUnauthorizedError(error)) credentials = null;
    }
  }

  return {
    runApp,
    async sync(syncApi: Services['api']): Promise<void> {
      if (isSyncing) return;
      isSyncing = true;
      await runApp((database) => attemptSync(database, syncApi));
      isSyncing = false;
    },
    /** Infinity cancels a scheduled kill. */
    scheduleKill(statementCount: number): void {
      if (statementsUntilKill >= 0) statementsUntilKill = statementCount;
    },
    setClockSkew(skewMs: number): void {
      clockSkewMs = skewMs;
    },
    async revokeToken(): Promise<void> {
      const client = createApiClient(api, { token: credentials?.token });
      await signOut({ client }).catch((error: unknown) => {
        if (!isUnauthorizedError(error)) throw error;
      });
    },
  };
}
