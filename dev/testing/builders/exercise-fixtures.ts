import { describeCatalogExercise, type ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

import { buildExercise } from './row-builders';

export function buildExerciseInfo(overrides: Partial<ExerciseInfo> = {}): ExerciseInfo {
  return { ...describeCatalogExercise(buildExercise(), 'en'), ...overrides };
}
