import { getDeviceValue, setDeviceValue } from '@/lib/db/account/device-value-repository';
import type { DatabaseReader, WriteTransaction } from '@/lib/db/database';
import type { ExerciseMatch, KnownExercises } from './exercise-matches';

const STORAGE_KEY = 'importMatches';

type SavedMatch = [name: string, exerciseId: string | null];

async function getExerciseIdsByName(db: DatabaseReader) {
  return new Map(await getDeviceValue<SavedMatch[]>(db, STORAGE_KEY));
}

/** Stores the matches of a confirmed import on this device, for a later export of the same log. */
export async function saveMatches(tx: WriteTransaction, matches: readonly ExerciseMatch[]) {
  const exerciseIdsByName = await getExerciseIdsByName(tx);
  for (const { name, exerciseId } of matches) exerciseIdsByName.set(name, exerciseId);
  await setDeviceValue(tx, STORAGE_KEY, [...exerciseIdsByName]);
}

/** Returns `matches` with the exercise that each name had in an earlier import, if it still exists. */
export async function applySavedMatches(
  db: DatabaseReader,
  matches: readonly ExerciseMatch[],
  { catalog, custom }: KnownExercises,
): Promise<ExerciseMatch[]> {
  const exerciseIdsByName = await getExerciseIdsByName(db);
  const knownIds = new Set([...catalog, ...custom].map(({ id }) => id));
  return matches.map((match) => {
    const exerciseId = exerciseIdsByName.get(match.name);
    return exerciseId && knownIds.has(exerciseId) ? { ...match, exerciseId } : match;
  });
}
