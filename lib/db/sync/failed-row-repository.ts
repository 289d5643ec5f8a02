import { and, desc, eq, sql } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DatabaseReader } from '../database';
import { type ResourceName, unsyncedRows } from '../schema/sync';
import {
  customExercises,
  programEnrollments,
  programs,
  reminders,
  sessions,
  setLogs,
  workouts,
} from '../schema/training';

const enrolledPrograms = alias(programs, 'enrolled_programs');

function matchRow(resource: ResourceName, idColumn: SQLiteColumn) {
  return and(eq(unsyncedRows.resource, resource), eq(unsyncedRows.rowId, idColumn));
}

/** Returns the latest `limit` refused rows. A detail that a resource does not have is null. */
export function listFailedRowDetails(db: DatabaseReader, limit: number) {
  return db
    .select({
      resource: unsyncedRows.resource,
      rowId: unsyncedRows.rowId,
      errorCode: unsyncedRows.errorCode,
      name: sql<
        string | null
      >`coalesce(${workouts.name}, ${programs.name}, ${enrolledPrograms.name}, ${sessions.workoutName}, ${customExercises.name})`,
      occurredAt: sql<string>`coalesce(${sessions.startedAt}, ${setLogs.completedAt}, ${unsyncedRows.updatedAt})`,
      exerciseId: setLogs.exerciseId,
      weekday: reminders.weekday,
    })
    .from(unsyncedRows)
    .leftJoin(workouts, matchRow('workouts', workouts.id))
    .leftJoin(programs, matchRow('programs', programs.id))
    .leftJoin(programEnrollments, matchRow('program-enrollments', programEnrollments.id))
    .leftJoin(enrolledPrograms, eq(enrolledPrograms.id, programEnrollments.programId))
    .leftJoin(sessions, matchRow('sessions', sessions.id))
    .leftJoin(setLogs, matchRow('set-logs', setLogs.id))
    .leftJoin(reminders, matchRow('reminders', reminders.id))
    .leftJoin(customExercises, matchRow('custom-exercises', customExercises.id))
    .where(eq(unsyncedRows.syncState, 'failed'))
    .orderBy(desc(unsyncedRows.updatedAt))
    .limit(limit)
    .all();
}

export type FailedRowDetails = Awaited<ReturnType<typeof listFailedRowDetails>>[number];
