import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';

import type { ExerciseInfo } from '../exercise/exercise-info';
import { clampToRange } from '../number-input';
import { isWorkingSet } from '../set/volume';
import { createWorkoutExercise, normalizeSupersets } from '../workout/workout-editing';
import type { SessionEntry } from './session-entries';

const LIMITS = limits.workoutExercise;

/** Returns the reps or seconds that were trained, or else the defaults of `exercise`. */
export function getEffortTargets(
  { planEntry, sets }: Pick<SessionEntry, 'planEntry' | 'sets'>,
  exercise: ExerciseInfo,
) {
  const firstSet = sets.find(isWorkingSet);
  if (exercise.trackingType === 'duration') {
    const seconds = planEntry?.targetSec || firstSet?.actualSec || exercise.defaultSec;
    return { reps: null, repsMax: null, targetSec: clampToRange(seconds ?? 0, LIMITS.targetSec) };
  }
  const loggedReps = planEntry?.reps || firstSet?.actualReps || exercise.defaultReps;
  const reps = clampToRange(loggedReps ?? 0, LIMITS.reps);
  const repsMax = clampToRange(planEntry?.repsMax ?? 0, LIMITS.reps);
  return { reps, repsMax: repsMax > reps ? repsMax : null, targetSec: null };
}

function toWorkoutExercise(entry: SessionEntry, exercise: ExerciseInfo, id: string) {
  const { planEntry, sets } = entry;
  const workingSets = sets.filter(isWorkingSet);
  return {
    ...createWorkoutExercise(id, exercise, workingSets[0]?.loadKg ?? null),
    ...getEffortTargets(entry, exercise),
    sets: clampToRange(workingSets.length, LIMITS.sets),
    warmupSetCount: clampToRange(sets.length - workingSets.length, LIMITS.warmupSetCount),
    restSec: clampToRange(planEntry?.restSec ?? exercise.defaultRestSec, LIMITS.restSec),
    supersetGroup: planEntry?.supersetGroup ?? null,
    note: planEntry?.note ?? null,
  };
}

/** Returns the entries that a workout can be made from: those with a working set. */
export function getTrainedEntries(entries: readonly SessionEntry[]): SessionEntry[] {
  return entries.filter(({ sets }) => sets.some(isWorkingSet));
}

/** Returns what was trained as the exercises of a workout, cut to a workout's limits. */
export function toWorkoutExercises(
  entries: readonly SessionEntry[],
  getExercise: (exerciseId: string) => ExerciseInfo,
  createId: () => string,
): WorkoutExercise[] {
  return normalizeSupersets(
    getTrainedEntries(entries)
      .slice(0, limits.workout.exerciseCount.max)
      .map((entry) => toWorkoutExercise(entry, getExercise(entry.exerciseId), createId())),
  );
}
