import type { CustomExercise, TrackingType } from '@/lib/api/generated/types.gen';
import { normalizeName } from '@/lib/domain/search-words';
import { forEachInSlices } from '@/lib/slices';
import type { ImportedLog, ImportedSet } from '../imported-log';
import { getNameKey, isAssistedName } from './name-key';
import { createNameMatcher, type MatchableExercise } from './name-matcher';

/** One exercise name of the file. */
export interface ExerciseMatch {
  name: string;
  setCount: number;
  /** How the file's sets track the exercise, which is the type of a new custom exercise. */
  loggedTrackingType: TrackingType;
  /** Null creates a custom exercise with this name. */
  exerciseId: string | null;
}

export interface KnownExercises {
  catalog: readonly MatchableExercise[];
  custom: readonly Pick<CustomExercise, 'id' | 'name' | 'trackingType'>[];
}

function inferTrackingType(name: string, sets: readonly ImportedSet[]): TrackingType {
  const timedSetCount = sets.filter(({ actualReps }) => actualReps === null).length;
  if (timedSetCount > sets.length / 2) return 'duration';
  if (isAssistedName(name)) return 'assisted_reps';
  const loadedSetCount = sets.filter(({ loadKg }) => loadKg !== null).length;
  const isBodyweight = getNameKey(name).equipment.includes('bodyweight');
  return loadedSetCount > sets.length / 2 && !isBodyweight ? 'weight_reps' : 'bodyweight_reps';
}

function groupSetsByName({ sessions }: ImportedLog): Map<string, ImportedSet[]> {
  const setsByName = new Map<string, ImportedSet[]>();
  for (const { exerciseName, sets } of sessions.flatMap(({ entries }) => entries)) {
    const allSets = setsByName.get(exerciseName) ?? [];
    allSets.push(...sets);
    setsByName.set(exerciseName, allSets);
  }
  return setsByName;
}

/**
 * Matches each name to the lifter's own exercise of that name, else to the catalog. Unmatched names
 * come first, and within each group the most used.
 */
export async function matchExercises(
  log: ImportedLog,
  { catalog, custom }: KnownExercises,
): Promise<ExerciseMatch[]> {
  const findCatalogExercise = await createNameMatcher(catalog);
  const customByName = new Map(custom.map((exercise) => [normalizeName(exercise.name), exercise]));
  const matches: ExerciseMatch[] = [];
  await forEachInSlices([...groupSetsByName(log)], ([name, sets]) => {
    const exercise = customByName.get(normalizeName(name)) ?? findCatalogExercise(name);
    matches.push({
      name,
      setCount: sets.length,
      loggedTrackingType: inferTrackingType(name, sets),
      exerciseId: exercise?.id ?? null,
    });
  });
  return matches.sort(
    (first, second) =>
      Number(first.exerciseId !== null) - Number(second.exerciseId !== null) ||
      second.setCount - first.setCount,
  );
}
