import { useStartSession } from '@/app/session/use-start-session';
import type { ProgramSlot } from '@/lib/api/generated/types.gen';
import { listOpenSlots, type ProgramProgress } from '@/lib/domain/program/program-progress';

/**
 * Returns a function that starts a workout. The session counts for `slot`, or without one for the
 * first open slot of the current week that holds the workout.
 */
export function useStartWorkout(progress: ProgramProgress | null) {
  const startSession = useStartSession();
  return (workoutId: string, slot?: ProgramSlot | null) => {
    const countedSlot = slot ?? listOpenSlots(progress).find((it) => it.workoutId === workoutId);
    if (!progress || !countedSlot) return startSession({ workoutId });
    const { week, weekday } = countedSlot;
    const programSlot = { enrollmentId: progress.enrollment.id, week, weekday };
    return startSession({ workoutId, programSlot });
  };
}
