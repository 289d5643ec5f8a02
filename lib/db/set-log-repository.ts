import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { SetLog } from '@/lib/api/generated/types.gen';

import { isOneOf } from './bulk';
import type { DatabaseReader, WriteTransaction } from './database';
import { setLogs } from './schema/training';
import { deleteRows, type Draft, saveRow, saveRows } from './synced-rows';
import { setLogTable } from './synced-tables';

/** Holds for a set that is not deleted and whose session has arrived and is not deleted. */
export const isVisibleSetLog = sql`${isNull(setLogs.deletedAt)} and exists (
  select 1 from sessions as parent
  where parent.id = set_logs.session_id and parent.deleted_at is null)`;

const planOrder = [setLogs.sessionId, setLogs.exercisePosition, setLogs.setIndex];

/** Selects the visible sets that match `condition`. */
export function selectSetLogs(db: DatabaseReader, condition?: SQL) {
  return db.select().from(setLogs).where(and(condition, isVisibleSetLog));
}

export async function getSetLog(db: DatabaseReader, id: string): Promise<SetLog | null> {
  return (await selectSetLogs(db, eq(setLogs.id, id)).get()) ?? null;
}

/** Returns a session's sets, ordered by `exercisePosition` and `setIndex`. */
export function listSetLogs(db: DatabaseReader, sessionId: string): Promise<SetLog[]> {
  return selectSetLogs(db, eq(setLogs.sessionId, sessionId))
    .orderBy(...planOrder)
    .all();
}

export function listSetLogsOfSessions(
  db: DatabaseReader,
  sessionIds: readonly string[],
): Promise<SetLog[]> {
  return selectSetLogs(db, isOneOf(setLogs.sessionId, sessionIds))
    .orderBy(...planOrder)
    .all();
}

export function listAllSetLogs(db: DatabaseReader): Promise<SetLog[]> {
  return selectSetLogs(db)
    .orderBy(...planOrder)
    .all();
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
