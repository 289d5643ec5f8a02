import type { Exercise, SetLog } from '@/lib/api/generated/types.gen';
import { getDefaultLoadKg } from '@/lib/domain/load-rounding';
import { isWorkingSet } from '@/lib/domain/volume';

import type { DatabaseReader } from './database';
import { listRecentPerformances } from './exercise-history-repository';
import { getUser } from './user-repository';

/** Returns the exercise's sets in its most recent session, without the warm-up sets. */
export async function listLastWorkingSets(
  db: DatabaseReader,
  exerciseId: string,
): Promise<SetLog[]> {
  const [performance] = await listRecentPerformances(db, exerciseId, { sessionCount: 1 });
  return performance?.sets.filter(isWorkingSet) ?? [];
}

/** Returns the load that the lifter last started the exercise with, or else its light default. */
export async function getStartingLoadKg(
  db: DatabaseReader,
  exercise: Pick<Exercise, 'id' | 'equipment' | 'defaultLoadKg'>,
): Promise<number | null> {
  const [firstSet] = await listLastWorkingSets(db, exercise.id);
  return firstSet ? firstSet.loadKg : getDefaultLoadKg(exercise, await getUser(db));
}
