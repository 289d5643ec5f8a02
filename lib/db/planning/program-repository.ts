import { eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Program } from '@/lib/api/generated/types.gen';
import { getIds } from '@/lib/collections';

import type { DatabaseReader, WriteTransaction } from '../database';
import { programs, workouts } from '../schema/training';
import { deleteRows, type Draft, listLiveRows, saveRow, sortByCreation } from '../synced-rows';
import { programTable } from '../synced-tables';

async function queryPrograms(db: DatabaseReader, condition?: SQL): Promise<Program[]> {
  const rows = await listLiveRows(db, programTable, condition);
  const deletedWorkouts = await db
    .select({ id: workouts.id })
    .from(workouts)
    .where(isNotNull(workouts.deletedAt));
  const deletedWorkoutIds = new Set(getIds(deletedWorkouts));
  return rows.map((program) => ({
    ...program,
    slots: program.slots.filter(({ workoutId }) => !deletedWorkoutIds.has(workoutId)),
  }));
}

/** Returns the oldest first, without the slots of deleted workouts. */
export async function listPrograms(db: DatabaseReader): Promise<Program[]> {
  return sortByCreation(await queryPrograms(db));
}

export async function getProgram(db: DatabaseReader, id: string): Promise<Program | null> {
  const [program] = await queryPrograms(db, eq(programs.id, id));
  return program ?? null;
}

export function saveProgram(tx: WriteTransaction, program: Draft<Program>): Promise<Program> {
  return saveRow(tx, programTable, program);
}

export function deleteProgram(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRows(tx, programTable, [id]);
}
