import type { ErrorCode } from '../schemas/responses.ts';
import type { SyncedRow } from '../schemas/synced-row.ts';
import { parseRows } from './parse-rows.ts';
import type { StoredRow, SyncRepository } from './sync-repository.ts';

type PushResult =
  | { id: string; status: 'applied'; revision: number }
  | { id: string; status: 'stale'; row: StoredRow }
  | { id: string | null; status: 'rejected'; code: ErrorCode; message: string };

/** One statement cannot write a row twice. Of equal versions, the first one wins. */
function getLatestRowsById(rows: SyncedRow[]): Map<string, SyncedRow> {
  const latestRowsById = new Map<string, SyncedRow>();
  for (const row of rows) {
    const latestRow = latestRowsById.get(row.id);
    if (!latestRow || latestRow.updatedAt < row.updatedAt) latestRowsById.set(row.id, row);
  }
  return latestRowsById;
}

/** Returns one result per input in the same order. */
export async function pushRows(
  repository: SyncRepository,
  userId: string,
  inputs: unknown[],
): Promise<PushResult[]> {
  const parsedRows = parseRows(repository.pushedRowSchema, inputs);
  const validRows = parsedRows.flatMap(({ row }) => row ?? []);
  const latestRowsById = getLatestRowsById(validRows);

  const revisionsById = await repository.upsertRows(userId, [...latestRowsById.values()]);
  const getRevision = (row: SyncedRow) =>
    latestRowsById.get(row.id) === row ? revisionsById.get(row.id) : undefined;
  const unwrittenIds = validRows.filter((row) => !getRevision(row)).map(({ id }) => id);
  const storedRowsById = await repository.findRowsByIds(userId, unwrittenIds);

  function getValidRowResult(row: SyncedRow): PushResult {
    const revision = getRevision(row);
    if (revision) return { id: row.id, status: 'applied', revision };

    const storedRow = storedRowsById.get(row.id);
    if (storedRow && storedRow.updatedAt >= row.updatedAt) {
      return { id: row.id, status: 'stale', row: storedRow };
    }
    const message = `The account has reached its limit of ${repository.maxRowCount} rows`;
    return { id: row.id, status: 'rejected', code: 'row_limit_exceeded', message };
  }

  return parsedRows.map((parsed) =>
    parsed.row
      ? getValidRowResult(parsed.row)
      : { ...parsed, status: 'rejected', code: 'validation_failed' },
  );
}
