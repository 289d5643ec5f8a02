import { getLiveIds } from '@/lib/db/account/import-repository';
import type { DatabaseReader } from '@/lib/db/database';
import { getActiveEnrollment } from '@/lib/db/planning/enrollment-repository';
import {
  customExerciseTable,
  enrollmentTable,
  programTable,
  reminderTable,
  sessionTable,
  type SyncedTable,
  workoutTable,
} from '@/lib/db/synced-tables';
import type { ImportRows } from './import-rows';

async function omitLiveRows<Row extends { id: string }>(
  db: DatabaseReader,
  table: SyncedTable,
  rows: Row[],
): Promise<Row[]> {
  const liveIds = await getLiveIds(db, table);
  return rows.filter(({ id }) => !liveIds.has(id));
}

/** The newest enrollment is the current one, so a restored one must not be newer than it. */
async function keepActiveEnrollment(db: DatabaseReader, rows: ImportRows['programEnrollments']) {
  const active = await getActiveEnrollment(db);
  if (!active) return rows;
  const createdAt = new Date(Date.parse(active.createdAt) - 1).toISOString();
  return rows.map((row) => (row.createdAt > createdAt ? { ...row, createdAt } : row));
}

/**
 * Returns the part of `rows` that the account lacks or has deleted. Nothing live is overwritten,
 * and settings apply only to an account without sessions and workouts.
 */
export async function selectNewRows(db: DatabaseReader, rows: ImportRows): Promise<ImportRows> {
  const sessionIds = await getLiveIds(db, sessionTable);
  const workoutIds = await getLiveIds(db, workoutTable);
  const enrollments = await omitLiveRows(db, enrollmentTable, rows.programEnrollments);
  return {
    source: rows.source,
    sessions: rows.sessions.filter(({ session }) => !sessionIds.has(session.id)),
    customExercises: await omitLiveRows(db, customExerciseTable, rows.customExercises),
    workouts: rows.workouts.filter(({ id }) => !workoutIds.has(id)),
    programs: await omitLiveRows(db, programTable, rows.programs),
    programEnrollments: await keepActiveEnrollment(db, enrollments),
    reminders: await omitLiveRows(db, reminderTable, rows.reminders),
    settings: sessionIds.size === 0 && workoutIds.size === 0 ? rows.settings : null,
  };
}
