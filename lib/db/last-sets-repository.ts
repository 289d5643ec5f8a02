import type { Exercise, SetLog } from '@/lib/api/generated/types.gen';
import { roundLoad } from '@/lib/domain/load-rounding';
import { getLoadStep, toDisplayLoad, toLoadKg } from '@/lib/domain/units';

import type { DatabaseReader } from './database';
import { listRecentPerformances } from './exercise-history-repository';
import { getUser } from './user-repository';

/** Returns the exercise's sets in its most recent session, without the warm-up sets. */
export async function listLastWorkingSets(
  db: DatabaseReader,
  exerciseId: string,
): Promise<SetLog[]> {
  const [performance] = await listRecentPerformances(db, exerciseId, { sessionCount: 1 });
  return performance?.sets.filter(({ setType }) => setType !== 'warmup') ?? [];
}

/** Returns the load that the lifter last started the exercise with, or else its light default. */
export async function getStartingLoadKg(
  db: DatabaseReader,
  exercise: Pick<Exercise, 'id' | 'equipment' | 'defaultLoadKg'>,
): Promise<number | null> {
  const [firstSet] = await listLastWorkingSets(db, exercise.id);
  if (firstSet) return firstSet.loadKg;
  if (exercise.defaultLoadKg === null) return null;
  const { weightUnit, plateSettings } = await getUser(db);
  if (weightUnit === 'kg') return exercise.defaultLoadKg;
  // Defaults are metric, and 20 kg is not a load that a gym in pounds has.
  const context = { weightUnit, plateSettings, equipment: exercise.equipment };
  const load = roundLoad(toDisplayLoad(exercise.defaultLoadKg, weightUnit), context);
  return toLoadKg(Math.max(load, getLoadStep(weightUnit, exercise.equipment)), weightUnit);
}
