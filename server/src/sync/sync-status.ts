import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { users } from '../db/tables/accounts.ts';
import { catalogClock } from '../db/tables/catalog.ts';
import { syncTables } from './sync-tables.ts';

const latestRevisions = Object.fromEntries(
  syncTables.map(({ name, table }) => [
    name,
    // ORDER BY with LIMIT reads one index entry, however long the history is.
    sql`coalesce((SELECT revision FROM ${table} WHERE user_id = users.id ORDER BY revision DESC LIMIT 1), 0)`.mapWith(
      Number,
    ),
  ]),
);

export function createSyncStatusQuery(database: Database) {
  return database
    .select({
      revisions: latestRevisions,
      catalogUpdatedAt: sql`(SELECT updated_at FROM ${catalogClock})`.mapWith(
        catalogClock.updatedAt,
      ),
      accountUpdatedAt: users.updatedAt,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')));
}
