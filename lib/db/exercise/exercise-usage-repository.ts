import { and, eq, isNull } from 'drizzle-orm';

import type { DatabaseReader, TableName } from '../database';
import { getActiveSession } from '../history/active-session-repository';
import { getSession } from '../history/session-repository';
import { setLogs, workoutExercises, workouts } from '../schema/training';

/** The tables that `isExerciseInUse` reads. */
export const EXERCISE_USAGE_TABLES: readonly TableName[] = [
  'workouts',
  'workout_exercises',
  'set_logs',
  'sessions',
  'active_session',
];

/** Returns each exercise of the lifter's workouts once. A program's workouts are among them. */
export async function listWorkoutExerciseIds(db: DatabaseReader): Promise<string[]> {
  const rows = await db
    .selectDistinct({ exerciseId: workoutExercises.exerciseId })
    .from(workoutExercises)
    .innerJoin(workouts, eq(workouts.id, workoutExercises.workoutId))
    .where(isNull(workouts.deletedAt))
    .all();
  return rows.map((row) => row.exerciseId);
}

async function hasSetLog(db: DatabaseReader, exerciseId: string): Promise<boolean> {
  const rows = await db
    .select({ id: setLogs.id })
    .from(setLogs)
    .where(and(eq(setLogs.exerciseId, exerciseId), isNull(setLogs.deletedAt)))
    .limit(1)
    .all();
  return rows.length > 0;
}

async function isInRunningSession(db: DatabaseReader, exerciseId: string): Promise<boolean> {
  const activeSession = await getActiveSession(db);
  const session = activeSession && (await getSession(db, activeSession.sessionId));
  return session?.plan.some((entry) => entry.exerciseId === exerciseId) ?? false;
}

/** Returns whether a workout, a logged set or the running session holds values of the exercise. */
export async function isExerciseInUse(db: DatabaseReader, exerciseId: string): Promise<boolean> {
  return (
    (await hasSetLog(db, exerciseId)) ||
    (await listWorkoutExerciseIds(db)).includes(exerciseId) ||
    (await isInRunningSession(db, exerciseId))
  );
}
