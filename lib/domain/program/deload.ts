import type { Workout, WorkoutExercise } from '@/lib/api/generated/types.gen';

import type { LoadSettings } from '../load/load-rounding';
import { scaleLoadKg } from '../load/load-scaling';
import type { SessionExercise } from '../session/session-state';
import { getMainSets } from '../set/exercise-history';
import { getHardestLoadKg } from '../set/progression';

const DELOAD_FRACTION = 0.8;

export interface LiftingContext {
  exercises: readonly SessionExercise[];
  settings: LoadSettings;
}

/** Turning progression off for some exercises, or in a workout of one's own, makes no deload. */
export function isDeloadWorkout({
  programId,
  exercises,
}: Pick<Workout, 'programId' | 'exercises'>) {
  return programId !== null && exercises.every(({ progressionEnabled }) => !progressionEnabled);
}

/** Returns the newest performance outside a deload. */
export function getWorkingPerformance({ history }: SessionExercise) {
  return history.performances.find(
    ({ entry, sets }) => entry.progressionEnabled && getMainSets(sets).length > 0,
  );
}

export function getDeloadKg(
  workingLoadKg: number | null,
  { trackingType, equipment }: SessionExercise,
  settings: LoadSettings,
): number | null {
  if (!workingLoadKg) return null;
  return scaleLoadKg(workingLoadKg, DELOAD_FRACTION, { ...settings, equipment, trackingType });
}

/**
 * Returns the workout's exercises. In a deload, each load follows the latest working load unless
 * the lifter has edited it since, and is marked as edited at `nowMs` so that the prefill takes it.
 */
export function applyDeload(
  workout: Workout,
  context: LiftingContext & { nowMs: number },
): WorkoutExercise[] {
  if (!isDeloadWorkout(workout)) return [...workout.exercises];
  return workout.exercises.map((target) => {
    const exercise = context.exercises.find(({ id }) => id === target.exerciseId);
    const working = exercise && getWorkingPerformance(exercise);
    if (!working || (target.loadEditedAt ?? '') > working.startedAt) return target;
    const loadKg = getDeloadKg(getHardestLoadKg(working), exercise, context.settings);
    return { ...target, loadKg, loadEditedAt: new Date(context.nowMs).toISOString() };
  });
}
