import { and, between, desc, eq, isNull, lte, or, type SQL, sql } from 'drizzle-orm';

import type { Session } from '@/lib/api/generated/types.gen';
import { groupBy } from '@/lib/collections';
import { getLastDateOfMonth } from '@/lib/domain/history/calendar-month';
import type { LoggedSession } from '@/lib/domain/history/session-entries';
import type { ExerciseTotals } from '@/lib/domain/history/training-totals';

import { isOneOf } from '../bulk';
import type { DatabaseReader } from '../database';
import { isWorkingSet, sessions, setLogs } from '../schema/training';
import { createSearchPattern } from './search-pattern';
import { getSession } from './session-repository';
import { listSetLogs } from './set-log-repository';

export const HISTORY_PAGE_SIZE = 20;

export type HistoryCursor = Pick<Session, 'localDate' | 'startedAt' | 'id'>;

export interface HistoryItem
  extends HistoryCursor, Pick<Session, 'workoutId' | 'workoutName' | 'status' | 'totalSec'> {
  exerciseTotals: ExerciseTotals[];
}

export interface HistoryFilter {
  lastDate?: string;
  date?: string;
  /** Finds the sessions with one of `exerciseIds`, or with every word of `text` in a name or note. */
  search?: { text: string; exerciseIds: readonly string[] };
}

function hasSet(condition: SQL = sql`true`): SQL {
  return sql`exists (
    select 1 from set_logs indexed by set_logs_by_session
    where session_id = sessions.id and set_logs.deleted_at is null and ${condition})`;
}

/** A session in progress is listed once it has a set. */
const isListed = sql`${isNull(sessions.deletedAt)} and (status <> 'in_progress' or ${hasSet()})`;

function matchSearch({ text, exerciseIds }: NonNullable<HistoryFilter['search']>) {
  const searchedText = sql`coalesce(workout_name, '') || ' ' || coalesce(note, '')`;
  const patterns = text.trim().split(/\s+/).map(createSearchPattern);
  return or(
    and(...patterns.map((pattern) => sql`${searchedText} glob ${pattern}`)),
    exerciseIds.length > 0 ? hasSet(isOneOf(setLogs.exerciseId, exerciseIds)) : undefined,
  );
}

/** Gives each of `rows`, which are sessions, the totals of its working sets. */
export async function addExerciseTotals<Row extends { id: string }>(
  db: DatabaseReader,
  rows: readonly Row[],
): Promise<(Row & { exerciseTotals: ExerciseTotals[] })[]> {
  const sessionIds = rows.map(({ id }) => id);
  const totals = await db
    .select({
      sessionId: setLogs.sessionId,
      exerciseId: setLogs.exerciseId,
      setCount: sql<number>`count(*)`,
      loadRepsKg: sql<number>`total(load_kg * actual_reps)`,
    })
    .from(setLogs)
    .where(and(isOneOf(setLogs.sessionId, sessionIds), isNull(setLogs.deletedAt), isWorkingSet))
    .groupBy(setLogs.sessionId, setLogs.exercisePosition, setLogs.exerciseId)
    .all();
  const totalsBySession = groupBy(totals, ({ sessionId }) => sessionId);
  return rows.map((row) => ({ ...row, exerciseTotals: totalsBySession.get(row.id) ?? [] }));
}

/** Returns one bound only: with both, SQLite could seek by the looser and walk every earlier page. */
function getUpperBound(cursor: HistoryCursor | null, lastDate: string | undefined) {
  const { id, localDate, startedAt } = sessions;
  if (!cursor) return lastDate === undefined ? undefined : lte(localDate, lastDate);
  return sql`(${localDate}, ${startedAt}, ${id}) < (${cursor.localDate}, ${cursor.startedAt}, ${cursor.id})`;
}

/** Reads one page of History, newest `localDate` first. `cursor` ends the previous page. */
export async function listHistoryPage(
  db: DatabaseReader,
  { lastDate, date, search }: HistoryFilter = {},
  cursor: HistoryCursor | null = null,
): Promise<HistoryItem[]> {
  const { id, localDate, startedAt, workoutId, workoutName, status, totalSec } = sessions;
  const rows = await db
    .select({ id, localDate, startedAt, workoutId, workoutName, status, totalSec })
    .from(sessions)
    .where(
      and(
        isListed,
        getUpperBound(cursor, lastDate),
        date === undefined ? undefined : eq(localDate, date),
        search && matchSearch(search),
      ),
    )
    .orderBy(desc(localDate), desc(startedAt), desc(id))
    .limit(HISTORY_PAGE_SIZE)
    .all();
  return addExerciseTotals(db, rows);
}

export type CalendarSession = Pick<Session, 'localDate' | 'workoutId' | 'status'>;

/** Reads the calendar of the month that starts on the date `month`. */
export function listCalendarSessions(
  db: DatabaseReader,
  month: string,
): Promise<CalendarSession[]> {
  const { localDate, workoutId, status } = sessions;
  return db
    .select({ localDate, workoutId, status })
    .from(sessions)
    .where(and(isListed, between(localDate, month, getLastDateOfMonth(month))))
    .orderBy(localDate, sessions.startedAt)
    .all();
}

export async function hasHistory(db: DatabaseReader): Promise<boolean> {
  const row = await db.select({ id: sessions.id }).from(sessions).where(isListed).limit(1).get();
  return row !== undefined;
}

/** Reads the session detail screen. */
export async function getLoggedSession(
  db: DatabaseReader,
  sessionId: string,
): Promise<LoggedSession | null> {
  const session = await getSession(db, sessionId);
  return session && { session, sets: await listSetLogs(db, sessionId) };
}
