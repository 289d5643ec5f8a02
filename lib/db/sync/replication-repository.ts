import type { ApiRequestErrorCode } from '@/lib/api/api-request-error';
import { getIds } from '@/lib/collections';

import { isOneOf } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { getRowVersions } from '../synced-rows';
import { type SyncedRow, type SyncedTable, syncedTables } from '../synced-tables';
import { getSyncProgress, updateSyncProgress } from './sync-progress-repository';
import {
  getUnsyncedVersions,
  listPendingIds,
  markFailed,
  markPending,
  markSynced,
} from './unsynced-row-repository';

export type RemoteRow = SyncedRow & { revision: number };

export type PushResult =
  | { status: 'applied' }
  | { status: 'stale'; row: RemoteRow }
  | { status: 'rejected'; code: ApiRequestErrorCode };

export interface PushOutcome {
  sentRow: SyncedRow;
  result: PushResult;
}

export async function listPendingRows(
  db: DatabaseReader,
  table: SyncedTable,
  limit: number,
): Promise<SyncedRow[]> {
  const ids = await listPendingIds(db, table.name, limit);
  return ids.length === 0 ? [] : table.readRows(db, isOneOf(table.sqlTable.id, ids));
}

/** Records the server's answers. A row that has changed since it was sent stays pending. */
export async function applyPushOutcomes(
  tx: WriteTransaction,
  table: SyncedTable,
  outcomes: readonly PushOutcome[],
): Promise<void> {
  const sentIds = outcomes.map(({ sentRow }) => sentRow.id);
  const unsyncedVersions = await getUnsyncedVersions(tx, table.name, sentIds);
  const syncedIds: string[] = [];
  const remoteRows: RemoteRow[] = [];
  for (const { sentRow, result } of outcomes) {
    if (unsyncedVersions.get(sentRow.id) !== sentRow.updatedAt) continue;
    if (result.status === 'rejected') await markFailed(tx, table.name, sentRow, result.code);
    else syncedIds.push(sentRow.id);
    if (result.status === 'stale') remoteRows.push(result.row);
  }
  if (remoteRows.length > 0) await table.writeRows(tx, remoteRows);
  await markSynced(tx, table.name, syncedIds);
}

/** Stores a pulled page and moves the table's cursor past it. A newer unsynced row is kept. */
export async function applyPulledPage(
  tx: WriteTransaction,
  table: SyncedTable,
  rows: readonly RemoteRow[],
): Promise<void> {
  const lastRow = rows.at(-1);
  if (!lastRow) return;
  const versions = await getRowVersions(tx, table, getIds(rows));
  const unsyncedVersions = await getUnsyncedVersions(tx, table.name, getIds(rows));
  const newRows = rows.filter(({ id, updatedAt }) => {
    const unsyncedVersion = unsyncedVersions.get(id);
    // Rewriting the device's own pushed rows would only reload the screens.
    if (unsyncedVersion === undefined) return updatedAt !== versions.get(id);
    return updatedAt >= unsyncedVersion;
  });
  if (newRows.length > 0) await table.writeRows(tx, newRows);
  const overwrittenIds = getIds(newRows).filter((id) => unsyncedVersions.has(id));
  await markSynced(tx, table.name, overwrittenIds);

  const { revisions } = await getSyncProgress(tx);
  await updateSyncProgress(tx, { revisions: { ...revisions, [table.name]: lastRow.revision } });
}

/** Makes the next sync send and pull everything, in case the server was restored from a backup. */
export async function restartReplication(tx: WriteTransaction): Promise<void> {
  for (const table of syncedTables) {
    const versions = await getRowVersions(tx, table);
    const rows = [...versions].map(([id, updatedAt]) => ({ id, updatedAt }));
    await markPending(tx, table.name, rows);
  }
  await updateSyncProgress(tx, { revisions: {}, catalogCursor: null });
}
