import { useStartSession } from '@/app/session/use-start-session';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useToday } from '@/hooks/use-today';
import {
  getLatestProgress,
  PROGRAM_PROGRESS_TABLES,
} from '@/lib/db/planning/enrolled-program-repository';
import { listOpenSlots, type ScheduledSlot } from '@/lib/domain/program/program-progress';

/**
 * Returns a function that starts a workout. The session counts for `slot`, or without one for the
 * first open slot of the current program week that holds the workout.
 */
export function useStartWorkout() {
  const startSession = useStartSession();
  const today = useToday();
  const { data: openSlots } = useDatabaseQuery({
    key: ['open-slots', today],
    tables: PROGRAM_PROGRESS_TABLES,
    read: async (db) => listOpenSlots(await getLatestProgress(db, today)),
  });

  return (workoutId: string, slot?: ScheduledSlot | null) => {
    const programSlot = slot ?? openSlots?.find((openSlot) => openSlot.workoutId === workoutId);
    return startSession({ workoutId, programSlot });
  };
}
