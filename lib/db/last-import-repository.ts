import { upsertRows } from './bulk';
import type { DatabaseReader, WriteTransaction } from './database';
import { importedSessions } from './schema/device';
import { deleteRows } from './synced-rows';
import { sessionTable } from './synced-tables';

export interface LastImport {
  importedAt: string;
  sessionIds: string[];
}

export async function getLastImport(db: DatabaseReader): Promise<LastImport | null> {
  const rows = await db.select().from(importedSessions);
  if (!rows[0]) return null;
  return { importedAt: rows[0].importedAt, sessionIds: rows.map(({ sessionId }) => sessionId) };
}

/** Replaces the record of the previous import, which can then no longer be undone. */
export async function recordImport(
  tx: WriteTransaction,
  sessionIds: readonly string[],
): Promise<void> {
  await tx.delete(importedSessions);
  const rows = sessionIds.map((sessionId) => ({ sessionId, importedAt: tx.now }));
  await upsertRows(tx, importedSessions, rows);
}

/** Deletes the sessions of the last import. */
export async function undoLastImport(tx: WriteTransaction): Promise<void> {
  const lastImport = await getLastImport(tx);
  await deleteRows(tx, sessionTable, lastImport?.sessionIds ?? []);
  await tx.delete(importedSessions);
}
