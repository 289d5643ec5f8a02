import { applyPulledPage, type RemoteRow } from '@/lib/db/sync/replication-repository';
import { getSyncProgress } from '@/lib/db/sync/sync-progress-repository';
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
  const { revisions } = await database.read(getSyncProgress);
  const cursor = revisions[table.name] ?? 0;
  if (cursor >= latestRevision) return;

  const limit = table.name === 'set-logs' ? SET_LOG_PAGE_SIZE : DEFAULT_PAGE_SIZE;
  const fetchPage = async (afterRevision: number) =>
    (await tableEndpoints[table.name].pull({ client, query: { afterRevision, limit } })).data;
  const storeRows = (rows: RemoteRow[]) => database.write((tx) => applyPulledPage(tx, table, rows));

  let page = await fetchPage(cursor);
  while (page.hasMore) {
    const lastRevision = page.rows.at(-1)?.revision ?? latestRevision;
    // The next page downloads while this one is stored.
    [page] = await Promise.all([fetchPage(lastRevision), storeRows(page.rows)]);
  }
  await storeRows(page.rows);
}
