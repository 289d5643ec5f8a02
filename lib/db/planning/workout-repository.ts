import type { Workout } from '@/lib/api/generated/types.gen';

import type { DatabaseReader, WriteTransaction } from '../database';
import {
  deleteRows,
  type Draft,
  getLiveRow,
  listLiveRows,
  saveRow,
  sortByCreation,
} from '../synced-rows';
import { workoutTable } from '../synced-tables';

/** Returns the oldest first. */
export async function listWorkouts(db: DatabaseReader): Promise<Workout[]> {
  return sortByCreation(await listLiveRows(db, workoutTable));
}

export function getWorkout(db: DatabaseReader, id: string): Promise<Workout | null> {
  return getLiveRow(db, workoutTable, id);
}

/** Sets each exercise's `position` to its index in `workout.exercises`. */
export function saveWorkout(tx: WriteTransaction, workout: Draft<Workout>): Promise<Workout> {
  const exercises = workout.exercises.map((exercise, position) => ({ ...exercise, position }));
  return saveRow(tx, workoutTable, { ...workout, exercises });
}

/** Rewrites no program or session: their repositories hide the references to the workout. */
export function deleteWorkout(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRows(tx, workoutTable, [id]);
}
