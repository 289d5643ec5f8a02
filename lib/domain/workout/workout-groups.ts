import type { Program, Workout } from '@/lib/api/generated/types.gen';

export interface WorkoutGroup {
  /** `null` for the workouts that the lifter built. */
  program: Program | null;
  workouts: Workout[];
}

/** Returns the lifter's own workouts, then those copied for each program, the newest first. */
export function groupWorkouts(
  workouts: readonly Workout[],
  programs: readonly Program[],
): WorkoutGroup[] {
  const findProgram = (workout: Workout) => programs.find(({ id }) => id === workout.programId);
  const groups = [null, ...programs.toReversed()].map((program) => ({
    program,
    workouts: workouts.filter((workout) => (findProgram(workout) ?? null) === program),
  }));
  return groups.filter((group) => group.workouts.length > 0);
}

/** Returns the workouts in the order of `groupWorkouts`, each with the program of its group. */
export function listWorkoutsByProgram(workouts: readonly Workout[], programs: readonly Program[]) {
  return groupWorkouts(workouts, programs).flatMap((group) =>
    group.workouts.map((workout) => ({ workout, program: group.program })),
  );
}

export function findProgramsUsingWorkout(programs: readonly Program[], workoutId: string) {
  return programs.filter(({ slots }) => slots.some((slot) => slot.workoutId === workoutId));
}
