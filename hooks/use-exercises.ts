import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

import { createRequiredContext } from './create-required-context';

export interface ExerciseDirectory {
  /** Every catalog and custom exercise, the unlisted ones included. */
  exercises: readonly ExerciseInfo[];
  /** Returns a stand-in name for an id that has not synced yet. */
  getExercise: (exerciseId: string) => ExerciseInfo;
}

export const [ExercisesContext, useExercises] =
  createRequiredContext<ExerciseDirectory>('ExercisesContext');

export function useExercise(exerciseId: string): ExerciseInfo {
  return useExercises().getExercise(exerciseId);
}
