import type { SetLog } from '@/lib/api/generated/types.gen';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import { getEffortTargets } from '@/lib/domain/history/session-to-workout';
import { getDefaultLoadKg } from '@/lib/domain/load/load-rounding';
import { isWorkingSet } from '@/lib/domain/set/volume';

import { getUser } from '../account/user-repository';
import type { DatabaseReader } from '../database';
import { listRecentPerformances } from './exercise-history-repository';

/** Returns the exercise's sets in its most recent session, without the warm-up sets. */
export async function listLastWorkingSets(
  db: DatabaseReader,
  exerciseId: string,
): Promise<SetLog[]> {
  const [performance] = await listRecentPerformances(db, exerciseId, { sessionCount: 1 });
  return performance?.sets.filter(isWorkingSet) ?? [];
}

/** Returns last time's first load with the reps or seconds that it suited, or else the defaults. */
export async function getStartingTargets(db: DatabaseReader, exercise: ExerciseInfo) {
  const [performance] = await listRecentPerformances(db, exercise.id, { sessionCount: 1 });
  const firstSet = performance?.sets.find(isWorkingSet);
  return {
    ...getEffortTargets(performance ?? { planEntry: null, sets: [] }, exercise),
    loadKg: firstSet ? firstSet.loadKg : getDefaultLoadKg(exercise, await getUser(db)),
  };
}
