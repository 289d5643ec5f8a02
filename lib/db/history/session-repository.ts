import { and, desc, eq, getTableColumns, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';

import type { Session } from '@/lib/api/generated/types.gen';

import { isOneOf } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { sessions, workouts } from '../schema/training';
import { deleteRows, type Draft, saveRow, saveRows } from '../synced-rows';
import { sessionTable } from '../synced-tables';

export interface SessionFilter {
  workoutId?: string;
  enrollmentId?: string;
  /** The last session of the previous page. */
  before?: Pick<Session, 'startedAt' | 'id'>;
  limit?: number;
}

/** Selects the live sessions that match `condition`, with a null `workoutId` for a deleted workout. */
function selectSessions(db: DatabaseReader, condition?: SQL) {
  const workoutId = sql<
    string | null
  >`case when ${workouts.deletedAt} is null then ${sessions.workoutId} end`;
  return db
    .select({ ...getTableColumns(sessions), workoutId })
    .from(sessions)
    .leftJoin(workouts, eq(workouts.id, sessions.workoutId))
    .where(and(isNull(sessions.deletedAt), condition));
}

export async function getSession(db: DatabaseReader, id: string): Promise<Session | null> {
  return (await selectSessions(db, eq(sessions.id, id)).get()) ?? null;
}

export function listSessionsByIds(db: DatabaseReader, ids: readonly string[]): Promise<Session[]> {
  return selectSessions(db, isOneOf(sessions.id, ids)).all();
}

/** Returns sessions of every status, newest first. */
export function listSessions(db: DatabaseReader, filter: SessionFilter = {}): Promise<Session[]> {
  const { workoutId, enrollmentId, before, limit } = filter;
  const condition = and(
    workoutId === undefined ? undefined : eq(sessions.workoutId, workoutId),
    enrollmentId === undefined ? undefined : eq(sessions.enrollmentId, enrollmentId),
    before && sql`(${sessions.startedAt}, ${sessions.id}) < (${before.startedAt}, ${before.id})`,
  );
  const query = selectSessions(db, condition).orderBy(desc(sessions.startedAt), desc(sessions.id));
  return limit === undefined ? query.all() : query.limit(limit).all();
}

/** Returns the sessions with a `localDate` from `firstDate` to `lastDate` inclusive, oldest first. */
export function listSessionsBetweenDates(
  db: DatabaseReader,
  firstDate: string,
  lastDate: string,
): Promise<Session[]> {
  return selectSessions(
    db,
    and(gte(sessions.localDate, firstDate), lte(sessions.localDate, lastDate)),
  )
    .orderBy(sessions.localDate, sessions.startedAt, sessions.id)
    .all();
}

export function saveSession(tx: WriteTransaction, session: Draft<Session>): Promise<Session> {
  return saveRow(tx, sessionTable, session);
}

export function saveSessions(
  tx: WriteTransaction,
  drafts: readonly Draft<Session>[],
): Promise<Session[]> {
  return saveRows(tx, sessionTable, drafts);
}

/** Rewrites no set log: the set log repository hides the sets of a deleted session. */
export function deleteSession(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRows(tx, sessionTable, [id]);
}
