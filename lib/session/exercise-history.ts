import { getIds } from '@/lib/collections';
import type { DatabaseReader } from '@/lib/db/database';
import { getBestSets, getRecentPerformances } from '@/lib/db/history/exercise-history-repository';
import type { ExerciseHistory } from '@/lib/domain/set/exercise-history';

/** Covers the three misses that precede a deload, even when three rep targets alternate. */
const RECENT_SESSION_COUNT = 10;

interface HistoryOptions {
  excludeSessionId?: string;
}

/** Reads what prefills, suggestions and records need. Its cost does not grow with history. */
async function loadHistoryLookup(db: DatabaseReader, ids: string[], options: HistoryOptions) {
  const recentPerformances = await getRecentPerformances(db, ids, {
    ...options,
    sessionCount: RECENT_SESSION_COUNT,
  });
  const bestSets = await getBestSets(db, ids, options);
  return (id: string): ExerciseHistory => ({
    performances: (recentPerformances.get(id) ?? []).flatMap(({ session, planEntry, sets }) =>
      planEntry ? [{ startedAt: session.startedAt, entry: planEntry, sets }] : [],
    ),
    bestSets: Object.values(bestSets.get(id) ?? {}).filter((set) => set !== null),
  });
}

export async function loadExerciseHistory(
  db: DatabaseReader,
  exerciseId: string,
  options: HistoryOptions = {},
): Promise<ExerciseHistory> {
  const getHistory = await loadHistoryLookup(db, [exerciseId], options);
  return getHistory(exerciseId);
}

/** Gives each of `exercises` its history, with as many statements as one exercise takes. */
export async function addHistories<Exercise extends { id: string }>(
  db: DatabaseReader,
  exercises: readonly Exercise[],
  options: HistoryOptions = {},
): Promise<(Exercise & { history: ExerciseHistory })[]> {
  const getHistory = await loadHistoryLookup(db, getIds(exercises), options);
  return exercises.map((exercise) => ({ ...exercise, history: getHistory(exercise.id) }));
}
