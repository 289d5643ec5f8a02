import { lt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../app-context.ts';
import type { Database } from '../db/database.ts';
import { attemptCounters, authSessions, passwordResetCodes } from '../db/tables/accounts.ts';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of [attemptCounters, authSessions, passwordResetCodes]) {
    await database.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
}

export function registerExpiredRowCleanup(
  app: FastifyInstance,
  { database, log }: AppContext,
): void {
  const timer = setInterval(() => {
    deleteExpiredRows(database).catch((err: unknown) =>
      log.error({ err }, 'Deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
