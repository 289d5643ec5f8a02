import type { Workout } from '@/lib/api/generated/types.gen';
import type { DatabaseReader } from '@/lib/db/database';
import { getWorkout } from '@/lib/db/planning/workout-repository';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getUpdatedWorkoutExercises } from '@/lib/domain/session/workout-changes';

/** Returns the session's workout with the session's changes, or null without either. */
export async function loadUpdatedWorkout(
  db: DatabaseReader,
  state: SessionState,
  createId: () => string,
): Promise<Workout | null> {
  const { workoutId } = state.session;
  const workout = workoutId === null ? null : await getWorkout(db, workoutId);
  const exercises = workout && getUpdatedWorkoutExercises(state, workout.exercises, createId);
  return workout && exercises && { ...workout, exercises };
}
