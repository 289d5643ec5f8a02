import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import migrations from '@/drizzle/migrations';
import type { SqlConnection } from '@/lib/services/sql-storage';

import { createDrizzleClient } from './transaction';

/** Applies the missing migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const client = createDrizzleClient((sql, params) => connection.executeSql(sql, params));
  // Only Drizzle's Expo migrator reads bundled migrations. It runs on any SQLite client.
  await migrate(client as unknown as ExpoSQLiteDatabase, migrations);
}
