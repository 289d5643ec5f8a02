import { getSearchWords } from '../search-words';
import type { ExerciseInfo } from './exercise-info';

function getComparisonKey(name: string): string {
  return getSearchWords(name).join(' ') || name.trim();
}

/** Returns another custom exercise with `name`, ignoring case, accents and punctuation. */
export function findDuplicateExercise(
  exercises: readonly ExerciseInfo[],
  { id, name }: Pick<ExerciseInfo, 'id' | 'name'>,
): ExerciseInfo | undefined {
  const key = getComparisonKey(name);
  return exercises.find(
    (exercise) =>
      exercise.isCustom && exercise.id !== id && getComparisonKey(exercise.name) === key,
  );
}
