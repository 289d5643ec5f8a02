import type { SessionPlanEntry, WorkoutExercise } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';

import { getMainSets } from '../set/exercise-history';
import { getEntryLogs } from './session-plan';
import type { SessionState } from './session-state';

const MAX_EXERCISE_COUNT = limits.workout.exerciseCount.max;
const MAX_SET_COUNT = limits.workoutExercise.sets.max;
const MAX_WARMUP_SET_COUNT = limits.workoutExercise.warmupSetCount.max;
const UPDATED_FIELDS = ['position', 'sets', 'restSec', 'note'] as const;

/** Pairs each entry with a workout exercise, by position first since an exercise can repeat. */
function matchEntries(entries: SessionPlanEntry[], exercises: readonly WorkoutExercise[]) {
  const exactMatches = entries.map((entry) =>
    exercises.find(
      ({ exerciseId, position }) => exerciseId === entry.exerciseId && position === entry.position,
    ),
  );
  const unmatched = exercises.filter((exercise) => !exactMatches.includes(exercise));
  return entries.map((entry, entryIndex) => {
    const exactMatch = exactMatches[entryIndex];
    if (exactMatch) return exactMatch;
    const index = unmatched.findIndex(({ exerciseId }) => exerciseId === entry.exerciseId);
    return index < 0 ? undefined : unmatched.splice(index, 1)[0];
  });
}

function toWorkoutExercise(state: SessionState, entry: SessionPlanEntry, id: string) {
  const { trackingType: _trackingType, ...targets } = entry;
  const [firstSet] = getMainSets(getEntryLogs(state, entry.position));
  const exercise: WorkoutExercise = {
    ...targets,
    id,
    loadKg: firstSet ? firstSet.loadKg : entry.loadKg,
    warmupSetCount: Math.min(entry.warmupSetCount, MAX_WARMUP_SET_COUNT),
    loadEditedAt: null,
  };
  return exercise;
}

/**
 * Returns `exercises` with the session's changes to the exercises, their order, set counts, rests
 * and notes. Returns null when there is no such change or the result would not be a valid
 * workout. Loads and warm-up counts of existing exercises stay as they are.
 */
export function getUpdatedWorkoutExercises(
  state: SessionState,
  exercises: readonly WorkoutExercise[],
  createId: () => string,
): WorkoutExercise[] | null {
  const entries = state.session.plan.filter(({ sets }) => sets > 0);
  if (entries.length === 0 || entries.length > MAX_EXERCISE_COUNT) return null;

  const matches = matchEntries(entries, exercises);
  const updatedExercises = entries.map((entry, position) => {
    const exercise = matches[position] ?? toWorkoutExercise(state, entry, createId());
    // Without a note in the workout, the session's note carries over by itself.
    const note = exercise.note === null ? null : entry.note;
    const sets = Math.min(entry.sets, MAX_SET_COUNT);
    return { ...exercise, position, sets, restSec: entry.restSec, note };
  });
  const isUnchanged =
    updatedExercises.length === exercises.length &&
    updatedExercises.every((exercise, index) =>
      UPDATED_FIELDS.every((field) => exercise[field] === matches[index]?.[field]),
    );
  return isUnchanged ? null : updatedExercises;
}
