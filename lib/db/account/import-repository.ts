import { and, isNull, sql } from 'drizzle-orm';

import type { Session, SetLog } from '@/lib/api/generated/types.gen';
import { getIds } from '@/lib/collections';

import { isOneOf } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { isVisibleSetLog } from '../history/set-log-repository';
import { listWorkouts } from '../planning/workout-repository';
import { sessions, setLogs } from '../schema/training';
import { deleteRows, type Draft, saveRows } from '../synced-rows';
import { sessionTable, setLogTable, type SyncedTable } from '../synced-tables';

export async function getLiveIds(
  db: DatabaseReader,
  { sqlTable }: SyncedTable,
): Promise<Set<string>> {
  const rows = await db
    .select({ id: sqlTable.id })
    .from(sqlTable)
    .where(isNull(sqlTable.deletedAt));
  return new Set(rows.map(({ id }) => String(id)));
}

/**
 * Writes sessions with exactly the sets `drafts`. Deleting a session only hides its sets, so any
 * that an earlier version had would otherwise come back with it.
 */
export async function saveWholeSessions(
  tx: WriteTransaction,
  sessionDrafts: readonly Draft<Session>[],
  drafts: readonly Draft<SetLog>[],
): Promise<void> {
  const earlierSets = await tx
    .select({ id: setLogs.id })
    .from(setLogs)
    .where(and(isOneOf(setLogs.sessionId, getIds(sessionDrafts)), isNull(setLogs.deletedAt)));
  const keptIds = new Set(getIds(drafts));
  const obsoleteIds = getIds(earlierSets).filter((id) => !keptIds.has(id));
  await deleteRows(tx, setLogTable, obsoleteIds);
  await saveRows(tx, sessionTable, sessionDrafts);
  await saveRows(tx, setLogTable, drafts);
}

/** Returns the exercises that a workout, a session's plan or a set refers to. */
export async function getUsedExerciseIds(db: DatabaseReader): Promise<Set<string>> {
  const logged = await db
    .selectDistinct({ exerciseId: setLogs.exerciseId })
    .from(setLogs)
    .where(isVisibleSetLog);
  const planned = await db
    .selectDistinct({ exerciseId: sql<string>`entry.value ->> 'exerciseId'` })
    .from(sql`${sessions}, json_each(${sessions.plan}) as entry`)
    .where(isNull(sessions.deletedAt));
  const scheduled = (await listWorkouts(db)).flatMap(({ exercises }) => exercises);
  return new Set([...logged, ...planned, ...scheduled].map(({ exerciseId }) => exerciseId));
}
