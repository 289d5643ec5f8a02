import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;

export function wrapClient<Client extends pg.Pool | pg.PoolClient>(client: Client) {
  return drizzle({ client, casing: 'snake_case' });
}

export type Database = ReturnType<typeof wrapClient<pg.Pool>>;
/** The pool, or the connection of a transaction. */
export type Connection = ReturnType<typeof wrapClient<pg.Pool | pg.PoolClient>>;

export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection rejects its query and leaves the pool. It also emits an 'error' event,
  // which ends the process unless there is a listener.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return wrapClient(pool);
}

/** Unlike Drizzle's transaction object, `transaction` also runs prepared SQL through `$client`. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Connection) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const transaction = wrapClient(client);
    return await transaction.transaction(() => operation(transaction), config);
  } finally {
    client.release();
  }
}
