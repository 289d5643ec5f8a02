import { formatFirstIssue } from '../api-error.ts';
import type { ErrorCode } from '../schemas/responses.ts';
import { syncedRowSchema, type SyncedRow } from '../schemas/synced-row.ts';
import type { StoredRow, SyncRepository } from './sync-repository.ts';

type PushResult =
  | { id: string; status: 'applied'; revision: number }
  | { id: string; status: 'stale'; row: StoredRow }
  | { id: string | null; status: 'rejected'; code: ErrorCode; message: string };

const rowIdSchema = syncedRowSchema.pick({ id: true });

/** One statement cannot write a row twice. Of equal versions, the first one wins. */
function getLatestRowsById(rows: SyncedRow[]): Map<string, SyncedRow> {
  const latestRowsById = new Map<string, SyncedRow>();
  for (const row of rows) {
    const latestRow = latestRowsById.get(row.id);
    if (!latestRow || latestRow.updatedAt < row.updatedAt) latestRowsById.set(row.id, row);
  }
  return latestRowsById;
}

/** Validates each input by itself, and returns one result per input in the same order. */
export async function pushRows(
  repository: SyncRepository,
  userId: string,
  inputs: unknown[],
): Promise<PushResult[]> {
  const parseResults = inputs.map((input) => repository.table.pushedRowSchema.safeParse(input));
  const validRows = parseResults.flatMap(({ data }) => data ?? []);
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

  return parseResults.map(({ data, error }, index) => {
    if (data) return getValidRowResult(data);
    const id = rowIdSchema.safeParse(inputs[index]).data?.id ?? null;
    return { id, status: 'rejected', code: 'validation_failed', message: formatFirstIssue(error) };
  });
}
