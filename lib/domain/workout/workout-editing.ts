import type { WorkoutExercise } from '@/lib/api/generated/types.gen';

import type { ExerciseInfo } from '../exercise/exercise-info';
import { getSupersetBlocks } from './supersets';

/** What Exercise Settings edits. A superset is a chain of exercises that each join the previous. */
export interface ExerciseSettings {
  exercise: WorkoutExercise;
  joinsPrevious: boolean;
}

export function createWorkoutExercise(
  id: string,
  exercise: ExerciseInfo,
  loadKg: number | null,
): WorkoutExercise {
  return {
    id,
    exerciseId: exercise.id,
    position: 0,
    sets: exercise.defaultSets,
    reps: exercise.defaultReps,
    repsMax: null,
    targetSec: exercise.defaultSec,
    loadKg,
    restSec: exercise.defaultRestSec,
    warmupSetCount: 0,
    supersetGroup: null,
    note: null,
    progressionEnabled: true,
    loadEditedAt: null,
  };
}

export function isJoinedToPrevious(exercises: readonly WorkoutExercise[], index: number): boolean {
  const supersetGroup = exercises[index]?.supersetGroup ?? null;
  return supersetGroup !== null && exercises[index - 1]?.supersetGroup === supersetGroup;
}

/** Numbers the supersets from 0, and dissolves one that a removal or a move left with one member. */
export function normalizeSupersets(exercises: readonly WorkoutExercise[]): WorkoutExercise[] {
  const blocks = getSupersetBlocks(exercises);
  const supersets = blocks.filter((block) => block.length > 1);
  return blocks.flatMap((block) => {
    const supersetGroup = block.length > 1 ? supersets.indexOf(block) : null;
    return block.map((exercise) => ({ ...exercise, supersetGroup }));
  });
}

/** Replaces the exercise that has the same id, or appends it if there is none. */
export function applyExerciseSettings(
  exercises: readonly WorkoutExercise[],
  { exercise, joinsPrevious }: ExerciseSettings,
): WorkoutExercise[] {
  const existingIndex = exercises.findIndex(({ id }) => id === exercise.id);
  const changedIndex = existingIndex < 0 ? exercises.length : existingIndex;
  let supersetGroup = 0;
  const grouped = exercises.toSpliced(changedIndex, 1, exercise).map((item, index) => {
    const isJoined = index === changedIndex ? joinsPrevious : isJoinedToPrevious(exercises, index);
    if (!isJoined) supersetGroup += 1;
    return { ...item, supersetGroup };
  });
  return normalizeSupersets(grouped);
}

export function removeExercise(exercises: readonly WorkoutExercise[], id: string) {
  return normalizeSupersets(exercises.filter((exercise) => exercise.id !== id));
}

export function moveExercise(
  exercises: readonly WorkoutExercise[],
  fromIndex: number,
  toIndex: number,
): WorkoutExercise[] {
  const moved = exercises[fromIndex];
  if (!moved || !exercises[toIndex]) return [...exercises];
  return normalizeSupersets(exercises.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, moved));
}
