import type { Workout } from '@/lib/api/generated/types.gen';

/** Returns the workouts copied for `programId`, then the lifter's own, then other programs'. */
export function sortByProgram(workouts: readonly Workout[], programId: string | null): Workout[] {
  function getRank(workout: Workout): number {
    if (workout.programId === null) return 1;
    return workout.programId === programId ? 0 : 2;
  }
  return [...workouts].sort((left, right) => getRank(left) - getRank(right));
}
