import { randomUUID } from 'node:crypto';
import { getDevDatabaseUrl, runMaintenanceStatement } from '../dev/database-setup.ts';
import { openDatabase } from '../src/db/database.ts';

/** A new database on the server that DATABASE_URL names. */
export async function createEmptyDatabase() {
  const name = `heftwell_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${name}`);
  const url = getDevDatabaseUrl(name);
  const database = openDatabase(url);

  async function drop(): Promise<void> {
    await database.$client.end();
    await runMaintenanceStatement(`DROP DATABASE ${name} WITH (FORCE)`);
  }
  return { url, database, drop };
}
