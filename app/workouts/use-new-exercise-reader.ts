import { usePreference } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import type { DatabaseReader } from '@/lib/db/database';
import { getCatalogExercise } from '@/lib/db/exercise/catalog-repository';
import { getCustomExercise } from '@/lib/db/exercise/custom-exercise-repository';
import { getStartingTargets } from '@/lib/db/history/last-sets-repository';
import {
  describeCatalogExercise,
  describeCustomExercise,
} from '@/lib/domain/exercise/exercise-info';
import { createWorkoutExercise } from '@/lib/domain/workout/workout-editing';

/** Returns a read that gives an unsaved workout exercise with the defaults for this lifter. */
export function useNewExerciseReader() {
  const { createId } = useServices();
  const locale = usePreference('locale');

  // From the database, since the picker can create an exercise after its caller last rendered.
  async function readExercise(db: DatabaseReader, exerciseId: string) {
    const catalogExercise = await getCatalogExercise(db, exerciseId);
    if (catalogExercise) return describeCatalogExercise(catalogExercise, locale);
    const customExercise = await getCustomExercise(db, exerciseId);
    if (customExercise) return describeCustomExercise(customExercise);
    throw new Error(`No exercise has exerciseId ${exerciseId}`);
  }

  return async (db: DatabaseReader, exerciseId: string): Promise<WorkoutExercise> => {
    const exercise = await readExercise(db, exerciseId);
    const targets = await getStartingTargets(db, exercise);
    return { ...createWorkoutExercise(createId(), exercise, targets.loadKg), ...targets };
  };
}
