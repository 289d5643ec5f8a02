import { applyPulledPage } from '@/lib/db/replication-repository';
import { getSyncProgress } from '@/lib/db/sync-progress-repository';
import type { SyncedTable } from '@/lib/db/synced-tables';

import type { SyncContext } from './sync-context';
import { tableEndpoints } from './table-endpoints';

// A page is about 500 KB before compression. Other rows are several times the size of a set log.
const SET_LOG_PAGE_SIZE = 1000;
const DEFAULT_PAGE_SIZE = 250;

/** Pulls the table's new rows. Sends no request if its cursor has reached `latestRevision`. */
export async function pullTable(
  { client, database }: SyncContext,
  table: SyncedTable,
  latestRevision: number,
): Promise<void> {
  const limit = table.name === 'set-logs' ? SET_LOG_PAGE_SIZE : DEFAULT_PAGE_SIZE;
  while (true) {
    const { revisions } = await database.read(getSyncProgress);
    const afterRevision = revisions[table.name] ?? 0;
    if (afterRevision >= latestRevision) return;
    const query = { afterRevision, limit };
    const { data } = await tableEndpoints[table.name].pull({ client, query });
    await database.write((tx) => applyPulledPage(tx, table, data.rows));
    if (!data.hasMore) return;
  }
}
