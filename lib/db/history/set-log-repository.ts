import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { SetLog } from '@/lib/api/generated/types.gen';

import { isOneOf, mapValuesToRows } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { setLogs } from '../schema/training';
import { deleteRows, type Draft, saveRow, saveRows } from '../synced-rows';
import { setLogTable } from '../synced-tables';

/** Holds for a set that is not deleted and whose session has arrived and is not deleted. */
export const isVisibleSetLog = sql`${isNull(setLogs.deletedAt)} and exists (
  select 1 from sessions as parent
  where parent.id = set_logs.session_id and parent.deleted_at is null)`;

const planOrder = [setLogs.sessionId, setLogs.exercisePosition, setLogs.setIndex];

/** Returns the visible sets that match `condition`, by session, `exercisePosition` and `setIndex`. */
export async function listMatchingSetLogs(db: DatabaseReader, condition?: SQL): Promise<SetLog[]> {
  const query = db.select().from(setLogs).where(and(condition, isVisibleSetLog));
  return mapValuesToRows(setLogs, await query.orderBy(...planOrder).values());
}

export function listSetLogs(db: DatabaseReader, sessionId: string): Promise<SetLog[]> {
  return listMatchingSetLogs(db, eq(setLogs.sessionId, sessionId));
}

export function listSetLogsOfSessions(
  db: DatabaseReader,
  sessionIds: readonly string[],
): Promise<SetLog[]> {
  return listMatchingSetLogs(db, isOneOf(setLogs.sessionId, sessionIds));
}

export function saveSetLog(tx: WriteTransaction, setLog: Draft<SetLog>): Promise<SetLog> {
  return saveRow(tx, setLogTable, setLog);
}

export function saveSetLogs(
  tx: WriteTransaction,
  drafts: readonly Draft<SetLog>[],
): Promise<SetLog[]> {
  return saveRows(tx, setLogTable, drafts);
}

export function deleteSetLog(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRows(tx, setLogTable, [id]);
}
