import { useDatabaseQuery } from '@/hooks/use-database';
import { listPrograms } from '@/lib/db/planning/program-repository';
import { listWorkouts } from '@/lib/db/planning/workout-repository';

/** Reads the lifter's workouts, and the programs that group or use them. */
export function useWorkoutLibrary() {
  return useDatabaseQuery({
    key: ['workout-library'],
    tables: ['workouts', 'programs'],
    read: async (db) => ({ workouts: await listWorkouts(db), programs: await listPrograms(db) }),
  });
}
