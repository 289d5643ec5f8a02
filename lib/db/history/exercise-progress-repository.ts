import { and, eq, isNull, sql } from 'drizzle-orm';

import type { DailyMetrics } from '@/lib/domain/history/exercise-progress';

import type { DatabaseReader } from '../database';
import {
  estimateRank,
  hasEstimate,
  isPerformed,
  isWorkingSet,
  sessions,
  setLogs,
} from '../schema/training';

/** Reads an exercise's chart: the metrics of its working sets by `localDate`, oldest first. */
export function listDailyMetrics(db: DatabaseReader, exerciseId: string): Promise<DailyMetrics[]> {
  // This index reads the sets in the order in which they are stored, unlike those by load or reps.
  const setLogsByTime = sql`${setLogs} indexed by set_logs_by_exercise`;
  return db
    .select({
      date: sessions.localDate,
      one_rep_max: sql<number | null>`max(${estimateRank}) filter (where ${hasEstimate}) / 30.0`,
      heaviest_load: sql<number | null>`nullif(max(load_kg), 0)`,
      volume: sql<number | null>`nullif(sum(load_kg * actual_reps), 0)`,
      least_assistance: sql<number>`min(coalesce(load_kg, 0))`,
      most_reps: sql<number | null>`nullif(max(actual_reps), 0)`,
      longest_hold: sql<number | null>`nullif(max(actual_sec), 0)`,
    })
    .from(setLogsByTime)
    .innerJoin(sessions, and(eq(sessions.id, setLogs.sessionId), isNull(sessions.deletedAt)))
    .where(
      and(eq(setLogs.exerciseId, exerciseId), isNull(setLogs.deletedAt), isWorkingSet, isPerformed),
    )
    .groupBy(sessions.localDate)
    .orderBy(sessions.localDate)
    .all();
}
