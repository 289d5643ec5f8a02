import type { TFunction } from 'i18next';

import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import { joinDetails } from '@/lib/i18n/set-formatters';

/** Returns the names of the primary muscle and of the main equipment, where they are set. */
export function getExerciseLabels(t: TFunction, exercise: ExerciseInfo): string[] {
  const [mainEquipment] = exercise.equipment;
  return [
    ...(exercise.primaryMuscle ? [t(`common.muscles.${exercise.primaryMuscle}`)] : []),
    ...(mainEquipment ? [t(`common.equipment.${mainEquipment}`)] : []),
  ];
}

/** Returns "Quads · Barbell". */
export function formatExerciseSummary(t: TFunction, exercise: ExerciseInfo): string {
  return joinDetails(...getExerciseLabels(t, exercise));
}
