import { gt, inArray } from 'drizzle-orm';
import { runTransaction, type Connection, type Database } from '../db/database.ts';
import {
  catalogClock,
  curatedPrograms,
  curatedProgramSlots,
  curatedWorkoutExercises,
  curatedWorkouts,
  exercises,
} from '../db/tables/catalog.ts';
import type { Catalog, CuratedProgram, Exercise } from '../schemas/catalog.ts';

export function listExercises(connection: Connection, since?: string): Promise<Exercise[]> {
  return connection
    .select()
    .from(exercises)
    .where(since ? gt(exercises.updatedAt, since) : undefined)
    .orderBy(exercises.popularityRank, exercises.id);
}

async function listWorkouts(connection: Connection, programIds: string[]) {
  const workouts = await connection
    .select()
    .from(curatedWorkouts)
    .where(inArray(curatedWorkouts.programId, programIds))
    .orderBy(curatedWorkouts.position, curatedWorkouts.id);
  const entries = await connection
    .select()
    .from(curatedWorkoutExercises)
    .where(inArray(curatedWorkoutExercises.programId, programIds))
    .orderBy(curatedWorkoutExercises.position);

  return workouts.map((workout) => ({
    ...workout,
    exercises: entries
      .filter(
        ({ programId, workoutId }) => programId === workout.programId && workoutId === workout.id,
      )
      .map((entry) => ({ ...entry, loadEditedAt: null })),
  }));
}

/** Children keep their foreign keys, which the response schema removes. */
export async function listPrograms(
  connection: Connection,
  since?: string,
): Promise<CuratedProgram[]> {
  const programs = await connection
    .select()
    .from(curatedPrograms)
    .where(since ? gt(curatedPrograms.updatedAt, since) : undefined)
    .orderBy(curatedPrograms.sortOrder, curatedPrograms.id);
  if (programs.length === 0) return [];

  const programIds = programs.map(({ id }) => id);
  const workouts = await listWorkouts(connection, programIds);
  const slots = await connection
    .select()
    .from(curatedProgramSlots)
    .where(inArray(curatedProgramSlots.programId, programIds))
    .orderBy(curatedProgramSlots.week, curatedProgramSlots.weekday);

  return programs.map((program) => ({
    ...program,
    workouts: workouts.filter(({ programId }) => programId === program.id),
    slots: slots.filter(({ programId }) => programId === program.id),
  }));
}

/** Reads one snapshot. Changes commit in `updatedAt` order, so the cursor needs no overlap. */
export function getCatalog(database: Database, since?: string): Promise<Catalog> {
  return runTransaction(
    database,
    async (transaction) => {
      const [clock] = await transaction.select().from(catalogClock);
      if (!clock) throw new Error('Table catalog_clock has no row');
      return {
        exercises: await listExercises(transaction, since),
        programs: await listPrograms(transaction, since),
        nextCursor: clock.updatedAt,
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
