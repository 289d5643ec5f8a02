import type { Exercise } from '../body/scene.ts';
import { findFaults } from '../checks/find-faults.ts';
import { createStoryboard, type Storyboard } from '../renderer/storyboard.ts';

/** Solves an exercise and prints its faults. Any fault makes the command exit with code 1. */
export function reviewExercise(exercise: Exercise): { storyboard: Storyboard; faultCount: number } {
  try {
    const storyboard = createStoryboard(exercise);
    const faults = findFaults(storyboard, exercise.animation);
    for (const fault of faults) console.error(`${exercise.nameKey}: ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
    return { storyboard, faultCount: faults.length };
  } catch (cause) {
    throw new Error(`Cannot solve ${exercise.nameKey} in poses/${exercise.pattern}.ts`, { cause });
  }
}
