import assert from 'node:assert/strict';

import type { ApiClient } from '@/lib/api/api-client';
import { getAccount } from '@/lib/api/generated/sdk.gen';
import { getUser } from '@/lib/db/account/user-repository';
import type { UserDatabase } from '@/lib/db/database';
import { listMatchingSetLogs } from '@/lib/db/history/set-log-repository';
import { countUnsyncedRows } from '@/lib/db/sync/unsynced-row-repository';
import { type SyncedRow, type SyncedTable, syncedTables } from '@/lib/db/synced-tables';
import { tableEndpoints } from '@/lib/sync/table-endpoints';

import type { EditLog } from './edit-log';

function sortById(rows: SyncedRow[]): SyncedRow[] {
  return rows.sort((left, right) => left.id.localeCompare(right.id));
}

async function fetchRows(client: ApiClient, table: SyncedTable): Promise<SyncedRow[]> {
  const query = { afterRevision: 0, limit: 2000 };
  const { data } = await tableEndpoints[table.name].pull({ client, query });
  // Parsing removes `revision`.
  return sortById(data.rows.map((row) => table.schema.parse(row)));
}

/** Asserts that a device equals the server and `editLog`. Returns the count of sets checked. */
export async function assertConvergence(
  database: UserDatabase,
  client: ApiClient,
  editLog: EditLog,
): Promise<number> {
  const counts = await database.read(countUnsyncedRows);
  assert.deepEqual(counts, { pendingCount: 0, failedCount: 0 }, 'Rows are left unsynced');
  const { data: remoteUser } = await getAccount({ client });
  assert.deepEqual(await database.read(getUser), remoteUser, 'The user differs from the server');

  for (const table of syncedTables) {
    const rows = sortById(await database.read((db) => table.readRows(db)));
    assert.deepEqual(rows, await fetchRows(client, table), `${table.name} differ from the server`);
    editLog.assertLatestVersions(table.name, rows);
  }
  return editLog.assertSetsAreVisible(await database.read(listMatchingSetLogs));
}
