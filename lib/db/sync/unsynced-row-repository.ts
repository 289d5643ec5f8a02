import { and, count, eq } from 'drizzle-orm';

import type { ApiRequestErrorCode } from '@/lib/api/api-request-error';

import { isOneOf, upsertRows } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { type ResourceName, unsyncedRows } from '../schema/sync';

export interface RowVersion {
  id: string;
  updatedAt: string;
}

type UnsyncedRow = typeof unsyncedRows.$inferSelect;

const isPending = eq(unsyncedRows.syncState, 'pending');
const isFailed = eq(unsyncedRows.syncState, 'failed');

function matchRows(resource: ResourceName, ids: readonly string[]) {
  return and(eq(unsyncedRows.resource, resource), isOneOf(unsyncedRows.rowId, ids));
}

export async function markPending(
  tx: WriteTransaction,
  resource: ResourceName,
  rows: readonly RowVersion[],
): Promise<void> {
  const entries = rows.map(({ id, updatedAt }): UnsyncedRow => {
    return { resource, rowId: id, updatedAt, syncState: 'pending', errorCode: null };
  });
  await upsertRows(tx, unsyncedRows, entries);
}

export async function markSynced(
  tx: WriteTransaction,
  resource: ResourceName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) await tx.delete(unsyncedRows).where(matchRows(resource, ids));
}

/** Does nothing if the row has changed since `sentRow` was read. */
export async function markFailed(
  tx: WriteTransaction,
  resource: ResourceName,
  sentRow: RowVersion,
  errorCode: ApiRequestErrorCode,
): Promise<void> {
  await tx
    .update(unsyncedRows)
    .set({ syncState: 'failed', errorCode })
    .where(and(matchRows(resource, [sentRow.id]), eq(unsyncedRows.updatedAt, sentRow.updatedAt)));
}

export async function markFailedRowsPending(tx: WriteTransaction): Promise<void> {
  await tx.update(unsyncedRows).set({ syncState: 'pending', errorCode: null }).where(isFailed);
}

/** Returns the `updatedAt` of each pending or failed row among `ids`, by id. */
export async function getUnsyncedVersions(
  db: DatabaseReader,
  resource: ResourceName,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const entries = await db.select().from(unsyncedRows).where(matchRows(resource, ids));
  return new Map(entries.map(({ rowId, updatedAt }) => [rowId, updatedAt]));
}

export async function listPendingIds(
  db: DatabaseReader,
  resource: ResourceName,
  limit: number,
): Promise<string[]> {
  const entries = await db
    .select({ rowId: unsyncedRows.rowId })
    .from(unsyncedRows)
    .where(and(isPending, eq(unsyncedRows.resource, resource)))
    .limit(limit);
  return entries.map(({ rowId }) => rowId);
}

export async function countUnsyncedRows(db: DatabaseReader) {
  const groups = await db
    .select({ syncState: unsyncedRows.syncState, rowCount: count() })
    .from(unsyncedRows)
    .groupBy(unsyncedRows.syncState);
  return {
    pendingCount: groups.find(({ syncState }) => syncState === 'pending')?.rowCount ?? 0,
    failedCount: groups.find(({ syncState }) => syncState === 'failed')?.rowCount ?? 0,
  };
}
