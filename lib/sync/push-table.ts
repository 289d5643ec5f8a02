import { isRefusalError } from '@/lib/api/api-request-error';
import { limits } from '@/lib/api/limits';
import {
  applyPushOutcomes,
  listPendingRows,
  type PushResult,
} from '@/lib/db/sync/replication-repository';
import type { SyncedRow, SyncedTable } from '@/lib/db/synced-tables';

import type { SyncContext } from './sync-context';
import { tableEndpoints } from './table-endpoints';

/** Half of the server's body limit, so that a slow uplink stays within the request timeout. */
const MAX_BATCH_BYTES = 256 * 1024;

/** Returns the leading rows that fit in MAX_BATCH_BYTES, and at least one. */
function takeBatch(rows: SyncedRow[]): SyncedRow[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  for (const [index, row] of rows.entries()) {
    byteCount += encoder.encode(JSON.stringify(row)).length;
    if (byteCount > MAX_BATCH_BYTES) return rows.slice(0, Math.max(index, 1));
  }
  return rows;
}

async function sendBatch(
  { client }: SyncContext,
  table: SyncedTable,
  rows: SyncedRow[],
): Promise<PushResult[]> {
  try {
    const { data } = await tableEndpoints[table.name].push({ client, body: { rows } });
    return data.results;
  } catch (error) {
    if (!isRefusalError(error)) throw error;
    return rows.map(() => ({ status: 'rejected', code: error.code }));
  }
}

/** Sends the table's pending rows until none is left. */
export async function pushTable(context: SyncContext, table: SyncedTable): Promise<void> {
  const { database } = context;
  while (true) {
    const rows = await database.read((db) => listPendingRows(db, table, limits.push.rowCount.max));
    if (rows.length === 0) return;
    const batch = takeBatch(rows);
    const results = await sendBatch(context, table, batch);
    const outcomes = batch.map((sentRow, index) => {
      const result = results[index];
      if (!result) throw new Error(`Expected ${batch.length} results, received ${results.length}`);
      return { sentRow, result };
    });
    await database.write((tx) => applyPushOutcomes(tx, table, outcomes));
  }
}
