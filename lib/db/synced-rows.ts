import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { getIds } from '@/lib/collections';

import { isOneOf } from './bulk';
import type { DatabaseReader, WriteTransaction } from './database';
import { getCorrectedTime, getNextTimestamp } from './sync/sync-progress-repository';
import { markPending } from './sync/unsynced-row-repository';
import { type SyncedRow, type SyncedTable } from './synced-tables';
import { parseRow } from './validation';

/** A row before it is saved. A complete row is accepted too. */
export type Draft<Row extends SyncedRow> = Omit<Row, 'updatedAt' | 'deletedAt'> & { id: string };

/** Returns the `updatedAt` of the rows `ids`, or of every row, by id. Tombstones are included. */
export async function getRowVersions(
  db: DatabaseReader,
  { sqlTable }: SyncedTable,
  ids?: readonly string[],
): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: sqlTable.id, updatedAt: sqlTable.updatedAt })
    .from(sqlTable)
    .where(ids && isOneOf(sqlTable.id, ids))
    .values();
  return new Map(rows as [string, string][]);
}

/** Every local change goes through here: it stamps, validates, stores and marks pending. */
async function writeLocalRows<Row extends SyncedRow>(
  tx: WriteTransaction,
  table: SyncedTable<Row>,
  drafts: readonly Draft<Row>[],
  isDeleted: boolean,
): Promise<Row[]> {
  if (drafts.length === 0) return [];
  const now = await getCorrectedTime(tx);
  const versions = await getRowVersions(tx, table, getIds(drafts));
  const rows = drafts.map((draft) => {
    const updatedAt = getNextTimestamp(now, versions.get(draft.id));
    // A tombstone repeats a stored row, which a later version of the app may have written.
    if (isDeleted) return { ...draft, updatedAt, deletedAt: updatedAt } as Row;
    return parseRow(table.name, table.schema, { ...draft, updatedAt, deletedAt: null });
  });
  await table.writeRows(tx, rows);
  await markPending(tx, table.name, rows);
  return rows;
}

/** Inserts or replaces rows. Saving a deleted row restores it. Throws InvalidRowError. */
export function saveRows<Row extends SyncedRow>(
  tx: WriteTransaction,
  table: SyncedTable<Row>,
  drafts: readonly Draft<Row>[],
): Promise<Row[]> {
  return writeLocalRows(tx, table, drafts, false);
}

export async function saveRow<Row extends SyncedRow>(
  tx: WriteTransaction,
  table: SyncedTable<Row>,
  draft: Draft<Row>,
): Promise<Row> {
  const [row] = await saveRows(tx, table, [draft]);
  return row as Row;
}

/** Tombstones the rows `ids` and no others. Unknown and deleted ids are ignored. */
export async function deleteRows<Row extends SyncedRow>(
  tx: WriteTransaction,
  table: SyncedTable<Row>,
  ids: readonly string[],
): Promise<void> {
  const rows = await listLiveRows(tx, table, isOneOf(table.sqlTable.id, ids));
  await writeLocalRows(tx, table, rows, true);
}

export function listLiveRows<Row extends SyncedRow>(
  db: DatabaseReader,
  table: SyncedTable<Row>,
  condition?: SQL,
): Promise<Row[]> {
  return table.readRows(db, and(isNull(table.sqlTable.deletedAt), condition));
}

export async function getLiveRow<Row extends SyncedRow>(
  db: DatabaseReader,
  table: SyncedTable<Row>,
  id: string,
): Promise<Row | null> {
  const [row] = await listLiveRows(db, table, eq(table.sqlTable.id, id));
  return row ?? null;
}

/** Sorts oldest first, in the same order on every device. */
export function sortByCreation<Row extends { id: string; createdAt: string }>(rows: Row[]): Row[] {
  return rows.sort((left, right) =>
    left.createdAt + left.id < right.createdAt + right.id ? -1 : 1,
  );
}
