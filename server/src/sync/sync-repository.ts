import { z } from 'zod';
import { runTransaction, type Connection, type Database } from '../db/database.ts';
import type { SyncedRow } from '../schemas/synced-row.ts';
import { createSyncStatements } from './sync-statements.ts';
import type { SyncTable } from './sync-tables.ts';

export type StoredRow = SyncedRow & { revision: number };
export type SyncRepository = ReturnType<typeof createSyncRepository>;

export function createSyncRepository(database: Database, table: SyncTable, maxRowCount: number) {
  const statements = createSyncStatements(table);

  async function selectRows(text: string, values: unknown[]): Promise<StoredRow[]> {
    const result = await database.$client.query<{ rows: StoredRow[] }>(text, values);
    return result.rows[0]?.rows ?? [];
  }

  async function upsertParents(connection: Connection, userId: string, rows: SyncedRow[]) {
    const result = await connection.$client.query<{ id: string; revision: number }>({
      name: `upsert-${table.name}`,
      text: statements.upsert,
      values: [userId, JSON.stringify(rows), maxRowCount],
    });
    return new Map(result.rows.map(({ id, revision }) => [id, revision]));
  }

  /** Writes the rows that are newer than the stored ones, and returns their revisions by id. */
  function upsertRows(userId: string, rows: SyncedRow[]): Promise<Map<string, number>> {
    const { children } = statements;
    if (!children) return upsertParents(database, userId, rows);

    return runTransaction(database, async (transaction) => {
      const revisionsById = await upsertParents(transaction, userId, rows);
      const writtenRows = rows.filter(({ id }) => revisionsById.has(id));
      await transaction.$client.query(children.delete, [userId, [...revisionsById.keys()]]);
      await transaction.$client.query(children.insert, [userId, JSON.stringify(writtenRows)]);
      return revisionsById;
    });
  }

  async function findRowsByIds(userId: string, ids: string[]): Promise<Map<string, StoredRow>> {
    const rows = ids.length > 0 ? await selectRows(statements.selectByIds, [userId, ids]) : [];
    return new Map(rows.map((row) => [row.id, row]));
  }

  async function getPage(userId: string, afterRevision: number, limit: number) {
    const rows = await selectRows(statements.selectPage, [userId, afterRevision, limit + 1]);
    return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
  }

  return {
    pushedRowSchema: z.compile(table.pushedRowSchema),
    maxRowCount,
    upsertRows,
    findRowsByIds,
    getPage,
  };
}
