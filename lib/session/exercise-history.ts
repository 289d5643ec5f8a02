import type { DatabaseReader } from '@/lib/db/database';
import { getBestSets, listRecentPerformances } from '@/lib/db/exercise-history-repository';
import type { ExerciseHistory } from '@/lib/domain/exercise-history';

/** Covers the three misses that precede a deload, even when three rep targets alternate. */
const RECENT_SESSION_COUNT = 10;

/** Returns what prefills, suggestions and records need. Its cost does not grow with history. */
export async function loadExerciseHistory(
  db: DatabaseReader,
  exerciseId: string,
  options: { excludeSessionId?: string } = {},
): Promise<ExerciseHistory> {
  const recentPerformances = await listRecentPerformances(db, exerciseId, {
    ...options,
    sessionCount: RECENT_SESSION_COUNT,
  });
  const bestSets = await getBestSets(db, exerciseId, options);
  return {
    performances: recentPerformances.flatMap(({ session, planEntry, sets }) =>
      planEntry ? [{ startedAt: session.startedAt, entry: planEntry, sets }] : [],
    ),
    bestSets: Object.values(bestSets).filter((set) => set !== null),
  };
}
