import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRequestErrorCode } from '@/lib/api/api-request-error';
import type { SyncStatus } from '@/lib/api/generated/types.gen';

/** The `{table}` of the sync routes. */
export type SyncedTableName = keyof SyncStatus['revisions'];
export type ResourceName = SyncedTableName | 'account' | 'feedback';

/** One entry per row whose latest version the server lacks. A row without an entry is synced. */
export const unsyncedRows = sqliteTable(
  'unsynced_rows',
  {
    resource: text('resource').$type<ResourceName>().notNull(),
    rowId: text('row_id').notNull(),
    updatedAt: text('updated_at').notNull(),
    syncState: text('sync_state').$type<'pending' | 'failed'>().notNull(),
    errorCode: text('error_code').$type<ApiRequestErrorCode>(),
  },
  (table) => [
    primaryKey({ columns: [table.resource, table.rowId] }),
    index('unsynced_rows_by_state').on(table.syncState, table.resource),
  ],
);

/** Holds at most one row. */
export const syncProgress = sqliteTable('sync_progress', {
  id: integer('id').primaryKey(),
  /** The last revision pulled from each table. */
  revisions: text('revisions', { mode: 'json' })
    .$type<Partial<SyncStatus['revisions']>>()
    .notNull(),
  /** Server time minus device time. */
  serverOffsetMs: integer('server_offset_ms').notNull(),
  catalogCursor: text('catalog_cursor'),
  hasLoadedAccount: integer('has_loaded_account', { mode: 'boolean' }).notNull(),
  lastSyncedAt: text('last_synced_at'),
});
