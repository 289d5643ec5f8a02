import {
  buildPlanEntry,
  buildSession,
  buildSetLog,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import type { Session, Workout } from '@/lib/api/generated/types.gen';

import type { TestAccount } from './test-account';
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

/** Adds a completed session of `workout` in which every set reached its target. */
export async function addCompletedSession(
  { account, catalog }: { account: TestAccount; catalog: TestCatalog },
  workout: Workout,
  overrides: Partial<Session>,
) {
  const plan = workout.exercises.map(({ id, loadEditedAt, ...target }) => {
    const { trackingType } = catalog.exercises.find(
      (exercise) => exercise.id === target.exerciseId,
    )!;
    return buildPlanEntry({ ...target, trackingType });
  });
  const fields = { workoutId: workout.id, workoutName: workout.name, totalSec: 2677, plan };
  const session = buildSession({ ...fields, ...overrides });
  const setLogs = plan.flatMap(({ exerciseId, position, sets, reps, targetSec, loadKg }) =>
    Array.from({ length: sets }, (_, setIndex) =>
      buildSetLog({
        sessionId: session.id,
        exerciseId,
        exercisePosition: position,
        setIndex,
        loadKg,
        actualReps: reps,
        actualSec: targetSec,
        completedAt: session.startedAt,
      }),
    ),
  );
  await account.pushRows('sessions', [session]);
  await account.pushRows('set-logs', setLogs);
}
