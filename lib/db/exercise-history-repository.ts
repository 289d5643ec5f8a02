import { and, asc, desc, eq, ne, type SQL } from 'drizzle-orm';

import type { Session, SessionPlanEntry, SetLog } from '@/lib/api/generated/types.gen';

import { groupRows } from './bulk';
import type { DatabaseReader } from './database';
import {
  estimateRank,
  hasEstimate,
  hasHold,
  hasReps,
  isPerformed,
  isWorkingSet,
  setLogs,
} from './schema/training';
import { listSessionsByIds } from './session-repository';
import { isVisibleSetLog, listSetLogsOfSessions, selectSetLogs } from './set-log-repository';

// Each query here walks an index from one end, so its cost does not grow with history.

/** One plan entry of a past session, with its sets in order, warm-up sets included. */
export interface ExercisePerformance {
  session: Session;
  /** Null when the session's plan has no entry for these sets. */
  planEntry: SessionPlanEntry | null;
  sets: SetLog[];
}

/** The best working set by each measure, or null when no set qualifies. */
export interface BestSets {
  heaviestLoad: SetLog | null;
  bestEstimate: SetLog | null;
  mostReps: SetLog | null;
  longestHold: SetLog | null;
  /** Meaningful for assisted exercises only. A null load is no assistance. */
  leastAssistance: SetLog | null;
}

interface HistoryOptions {
  excludeSessionId?: string;
}

function matchExercise(exerciseId: string, { excludeSessionId }: HistoryOptions) {
  return and(
    eq(setLogs.exerciseId, exerciseId),
    excludeSessionId === undefined ? undefined : ne(setLogs.sessionId, excludeSessionId),
  );
}

function splitByPlanEntry(session: Session, sets: SetLog[]): ExercisePerformance[] {
  const groups = groupRows(sets, ({ exercisePosition }) => String(exercisePosition));
  return [...groups].map(([position, entrySets]) => ({
    session,
    planEntry: session.plan.find((entry) => entry.position === Number(position)) ?? null,
    sets: entrySets,
  }));
}

/**
 * Returns the exercise's performances in its last `sessionCount` sessions of any status, newest
 * session first. A session that holds the exercise twice gives two, ordered by position.
 */
export async function listRecentPerformances(
  db: DatabaseReader,
  exerciseId: string,
  options: HistoryOptions & { sessionCount: number },
): Promise<ExercisePerformance[]> {
  const recentRows = await db
    .selectDistinct({ sessionId: setLogs.sessionId })
    .from(setLogs)
    .where(and(matchExercise(exerciseId, options), isVisibleSetLog))
    .orderBy(desc(setLogs.completedAt))
    .limit(options.sessionCount);
  const sessionIds = recentRows.map(({ sessionId }) => sessionId);
  const recentSessions = await listSessionsByIds(db, sessionIds);
  // Filtering by exercise in SQL could make SQLite scan the exercise's whole history.
  const sessionSets = await listSetLogsOfSessions(db, sessionIds);
  const sets = sessionSets.filter((set) => set.exerciseId === exerciseId);
  const setsBySession = groupRows(sets, ({ sessionId }) => sessionId);
  return recentSessions
    .sort((left, right) => sessionIds.indexOf(left.id) - sessionIds.indexOf(right.id))
    .flatMap((session) => splitByPlanEntry(session, setsBySession.get(session.id) ?? []));
}

export async function getBestSets(
  db: DatabaseReader,
  exerciseId: string,
  options: HistoryOptions = {},
): Promise<BestSets> {
  async function getFirstSet(condition: SQL, ...order: SQL[]): Promise<SetLog | null> {
    const query = selectSetLogs(
      db,
      and(matchExercise(exerciseId, options), isWorkingSet, condition),
    );
    return (
      (await query
        .orderBy(...order)
        .limit(1)
        .get()) ?? null
    );
  }

  return {
    heaviestLoad: await getFirstSet(isPerformed, desc(setLogs.loadKg), desc(setLogs.actualReps)),
    bestEstimate: await getFirstSet(hasEstimate, desc(estimateRank)),
    mostReps: await getFirstSet(hasReps, desc(setLogs.actualReps), desc(setLogs.loadKg)),
    longestHold: await getFirstSet(hasHold, desc(setLogs.actualSec)),
    leastAssistance: await getFirstSet(isPerformed, asc(setLogs.loadKg)),
  };
}
