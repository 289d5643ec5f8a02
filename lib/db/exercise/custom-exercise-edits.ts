import type { CustomExercise } from '@/lib/api/generated/types.gen';

import type { WriteTransaction } from '../database';
import { getCustomExercise, saveCustomExercise } from './custom-exercise-repository';
import { isExerciseInUse } from './exercise-usage-repository';

export type CustomExerciseEdit = Pick<
  CustomExercise,
  'id' | 'name' | 'primaryMuscle' | 'equipment' | 'trackingType'
>;

/**
 * Creates or changes an exercise. Throws if `trackingType` changes while the exercise is in use,
 * because it decides what the stored reps, seconds and loads mean.
 */
export async function applyCustomExerciseEdit(
  tx: WriteTransaction,
  edit: CustomExerciseEdit,
): Promise<CustomExercise> {
  const stored = await getCustomExercise(tx, edit.id);
  const changesTrackingType = stored !== null && stored.trackingType !== edit.trackingType;
  if (changesTrackingType && (await isExerciseInUse(tx, edit.id))) {
    throw new Error(`trackingType of custom exercise ${edit.id} cannot change while it is in use`);
  }
  return saveCustomExercise(tx, { createdAt: tx.now, archivedAt: null, ...stored, ...edit });
}

export async function setCustomExerciseArchived(
  tx: WriteTransaction,
  { id, isArchived }: { id: string; isArchived: boolean },
): Promise<void> {
  const stored = await getCustomExercise(tx, id);
  if (stored) await saveCustomExercise(tx, { ...stored, archivedAt: isArchived ? tx.now : null });
}
