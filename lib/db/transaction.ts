import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/lib/services/sql-storage';

export type ExecuteSql = SqlConnection['executeSql'];

export function createDrizzleClient(executeSql: ExecuteSql): SqliteRemoteDatabase {
  return drizzle(async (sql, params, method) => {
    const rows = await executeSql(sql, params);
    // For 'get', Drizzle expects the first row, or undefined without one.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** Runs `task` between BEGIN and COMMIT, and rolls back if it or any of its statements fails. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  task: (executeSql: ExecuteSql) => Promise<Result>,
): Promise<Result> {
  let lastStatement: Promise<unknown[][]> = Promise.resolve([]);
  let hasEnded = false;

  // A failure rejects every later statement. SQLite may have rolled back by itself (disk full),
  // and a later statement would then commit alone.
  const executeSql: ExecuteSql = (sql, params) => {
    if (hasEnded) return Promise.reject(new Error('The transaction has already ended'));
    lastStatement = lastStatement.then(() => connection.executeSql(sql, params));
    return lastStatement;
  };

  try {
    await executeSql('begin immediate', []);
    const result = await task(executeSql);
    const commit = executeSql('commit', []);
    hasEnded = true;
    await commit;
    return result;
  } catch (error) {
    hasEnded = true;
    await lastStatement.catch(() => undefined);
    // ROLLBACK fails when SQLite has already rolled back, which must not hide `error`.
    await connection.executeSql('rollback', []).catch(() => undefined);
    throw error;
  }
}
