import type { Difficulty, Equipment, Muscle } from '@/lib/api/generated/types.gen';

import type { ExerciseInfo } from './exercise-info';

/** An exercise passes a list if the list is empty or holds one of the exercise's values. */
export interface ExerciseFilters {
  muscles: readonly Muscle[];
  difficulties: readonly Difficulty[];
  equipment: readonly Equipment[];
  isCustomOnly: boolean;
}

export const NO_FILTERS: ExerciseFilters = {
  muscles: [],
  difficulties: [],
  equipment: [],
  isCustomOnly: false,
};

export function hasActiveFilters(filters: ExerciseFilters): boolean {
  const { muscles, difficulties, equipment, isCustomOnly } = filters;
  return isCustomOnly || muscles.length + difficulties.length + equipment.length > 0;
}

function allowsValue<Value>(selected: readonly Value[], value: Value | null): boolean {
  return selected.length === 0 || (value !== null && selected.includes(value));
}

/** The muscle filter tests the primary muscle only, so "Triceps" lists no bench press. */
export function filterExercises(
  exercises: readonly ExerciseInfo[],
  { muscles, difficulties, equipment, isCustomOnly }: ExerciseFilters,
): ExerciseInfo[] {
  return exercises.filter(
    (exercise) =>
      (exercise.isCustom || !isCustomOnly) &&
      allowsValue(muscles, exercise.primaryMuscle) &&
      allowsValue(difficulties, exercise.difficulty) &&
      (equipment.length === 0 || exercise.equipment.some((item) => equipment.includes(item))),
  );
}
