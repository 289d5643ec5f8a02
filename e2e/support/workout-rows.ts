import { buildWorkout, buildWorkoutExercise } from '@/dev/testing/row-builders';
import type { Workout } from '@/lib/api/generated/types.gen';

import type { TestCatalog } from './test-catalog';

/** Returns a workout of the catalog exercises `nameKeys`, each with its default targets. */
export function buildCatalogWorkout(
  catalog: TestCatalog,
  nameKeys: readonly string[],
  overrides: Partial<Workout> = {},
): Workout {
  const exercises = nameKeys.map(catalog.getExercise).map((exercise, position) =>
    buildWorkoutExercise({
      exerciseId: exercise.id,
      position,
      sets: exercise.defaultSets,
      reps: exercise.defaultReps,
      targetSec: exercise.defaultSec,
      loadKg: exercise.defaultLoadKg,
      restSec: exercise.defaultRestSec,
    }),
  );
  return buildWorkout({ exercises, ...overrides });
}
