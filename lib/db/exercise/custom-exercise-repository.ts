import type { CustomExercise } from '@/lib/api/generated/types.gen';

import type { DatabaseReader, WriteTransaction } from '../database';
import { type Draft, getLiveRow, listLiveRows, saveRow, sortByCreation } from '../synced-rows';
import { customExerciseTable } from '../synced-tables';

/** Returns the oldest first. Archived exercises are included, because history names them. */
export async function listCustomExercises(db: DatabaseReader): Promise<CustomExercise[]> {
  return sortByCreation(await listLiveRows(db, customExerciseTable));
}

export function getCustomExercise(db: DatabaseReader, id: string): Promise<CustomExercise | null> {
  return getLiveRow(db, customExerciseTable, id);
}

export function saveCustomExercise(
  tx: WriteTransaction,
  exercise: Draft<CustomExercise>,
): Promise<CustomExercise> {
  return saveRow(tx, customExerciseTable, exercise);
}
