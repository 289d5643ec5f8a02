import type { WorkoutExercise } from '@/lib/api/generated/types.gen';

import { getSupersetBlocks } from './supersets';

const SECONDS_PER_REP = 4;
const SET_SETUP_SEC = 20;
const EXERCISE_SETUP_SEC = 90;
const WARMUP_SET_WITH_REST_SEC = 90;

type EstimatedExercise = Pick<
  WorkoutExercise,
  'sets' | 'reps' | 'targetSec' | 'restSec' | 'warmupSetCount' | 'supersetGroup'
>;

export interface WorkoutEstimate {
  /** Working sets only. */
  setCount: number;
  estimatedSec: number;
}

function getActiveSec(exercise: EstimatedExercise): number {
  const setSec = SET_SETUP_SEC + (exercise.targetSec ?? (exercise.reps ?? 0) * SECONDS_PER_REP);
  const warmupSec = exercise.warmupSetCount * WARMUP_SET_WITH_REST_SEC;
  return EXERCISE_SETUP_SEC + warmupSec + exercise.sets * setSec;
}

/** Returns the rest after each round of a block: the longest of the exercises in that round. */
function getRoundRests(block: readonly EstimatedExercise[]): number[] {
  const roundCount = Math.max(...block.map((exercise) => exercise.sets));
  return Array.from({ length: roundCount }, (_, round) =>
    Math.max(...block.filter(({ sets }) => sets > round).map(({ restSec }) => restSec)),
  );
}

export function estimateWorkout(exercises: readonly EstimatedExercise[]): WorkoutEstimate {
  // No rest follows the last set.
  const rests = getSupersetBlocks(exercises).flatMap(getRoundRests).slice(0, -1);
  return {
    setCount: exercises.reduce((total, exercise) => total + exercise.sets, 0),
    estimatedSec: [...exercises.map(getActiveSec), ...rests].reduce((total, sec) => total + sec, 0),
  };
}
