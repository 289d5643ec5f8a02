import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { wrapClient, type Database } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Instances that start together migrate one after another, under an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('heftwell:migrations'))`);
    await migrate(wrapClient(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
