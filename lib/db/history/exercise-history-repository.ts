import { and, ne, type SQL, sql } from 'drizzle-orm';

import type { Session, SessionPlanEntry, SetLog } from '@/lib/api/generated/types.gen';
import { groupBy } from '@/lib/collections';

import { isOneOf, selectEach } from '../bulk';
import type { DatabaseReader } from '../database';
import {
  estimateRank,
  hasEstimate,
  hasHold,
  hasReps,
  isPerformed,
  isWorkingSet,
  setLogs,
} from '../schema/training';
import { setLogTable } from '../synced-tables';
import { listSessionsByIds } from './session-repository';
import { isVisibleSetLog, listMatchingSetLogs } from './set-log-repository';

// Each query here walks an index from one end, so its cost does not grow with history. Each
// reads every exercise at once, because building and sending a statement costs more than running it.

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

type RecentOptions = HistoryOptions & { sessionCount: number };

const BEST_SET_QUERIES: [measure: keyof BestSets, condition: SQL, order: SQL][] = [
  ['heaviestLoad', isPerformed, sql`load_kg desc, actual_reps desc`],
  ['bestEstimate', hasEstimate, sql`${estimateRank} desc`],
  ['mostReps', hasReps, sql`actual_reps desc, load_kg desc`],
  ['longestHold', hasHold, sql`actual_sec desc`],
  ['leastAssistance', isPerformed, sql`load_kg`],
];

/** Holds for the visible sets of the outer query's `exercise.value`. */
function matchExercise({ excludeSessionId }: HistoryOptions) {
  return and(
    sql`exercise_id = exercise.value`,
    excludeSessionId === undefined ? undefined : ne(setLogs.sessionId, excludeSessionId),
    isVisibleSetLog,
  );
}

function splitByPlanEntry(session: Session, sets: SetLog[]): ExercisePerformance[] {
  const groups = groupBy(sets, ({ exercisePosition }) => String(exercisePosition));
  return [...groups].map(([position, entrySets]) => ({
    session,
    planEntry: session.plan.find((entry) => entry.position === Number(position)) ?? null,
    sets: entrySets,
  }));
}

/** Returns each exercise's last session ids, newest first. */
async function getRecentSessionIds(
  db: DatabaseReader,
  exerciseIds: readonly string[],
  options: RecentOptions,
): Promise<[exerciseId: string, sessionIds: string[]][]> {
  const rows = await db.values<[string, string]>(sql`
    select exercise.value, (
      select json_group_array(session_id) from (
        select distinct session_id from set_logs where ${matchExercise(options)}
        order by completed_at desc limit ${options.sessionCount}))
    from ${selectEach(exerciseIds)} as exercise`);
  return rows.map(([exerciseId, sessionIds]) => [exerciseId, JSON.parse(sessionIds)]);
}

/**
 * Returns, by exercise id, the performances in its last `sessionCount` sessions of any status,
 * newest session first. A session that holds the exercise twice gives two, ordered by position.
 */
export async function getRecentPerformances(
  db: DatabaseReader,
  exerciseIds: readonly string[],
  options: RecentOptions,
): Promise<Map<string, ExercisePerformance[]>> {
  const recentIds = await getRecentSessionIds(db, exerciseIds, options);
  const allSessionIds = [...new Set(recentIds.flatMap(([, sessionIds]) => sessionIds))];
  const sessions = await listSessionsByIds(db, allSessionIds);
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  // The unary plus keeps SQLite off the exercise's index, which holds its whole history.
  const sets = await listMatchingSetLogs(
    db,
    sql`${isOneOf(setLogs.sessionId, allSessionIds)} and +${isOneOf(setLogs.exerciseId, exerciseIds)}`,
  );
  const groups = groupBy(sets, ({ exerciseId, sessionId }) => exerciseId + sessionId);

  function listPerformances(exerciseId: string, sessionId: string): ExercisePerformance[] {
    const session = sessionsById.get(sessionId);
    return session ? splitByPlanEntry(session, groups.get(exerciseId + sessionId) ?? []) : [];
  }

  return new Map(
    recentIds.map(([exerciseId, sessionIds]) => [
      exerciseId,
      sessionIds.flatMap((sessionId) => listPerformances(exerciseId, sessionId)),
    ]),
  );
}

export async function listRecentPerformances(
  db: DatabaseReader,
  exerciseId: string,
  options: RecentOptions,
): Promise<ExercisePerformance[]> {
  return (await getRecentPerformances(db, [exerciseId], options)).get(exerciseId) ?? [];
}

/** Returns each exercise's best sets, by exercise id. */
export async function getBestSets(
  db: DatabaseReader,
  exerciseIds: readonly string[],
  options: HistoryOptions = {},
): Promise<Map<string, BestSets>> {
  const bestIds = BEST_SET_QUERIES.map(
    ([, condition, order]) => sql`(
      select id from set_logs where ${isWorkingSet} and ${condition} and ${matchExercise(options)}
      order by ${order} limit 1)`,
  );
  const rows = await db.values<[exerciseId: string, ...setIds: (string | null)[]]>(sql`
    select exercise.value, ${sql.join(bestIds, sql`, `)}
    from ${selectEach(exerciseIds)} as exercise`);
  const allSetIds = rows.flatMap(([, ...setIds]) => setIds).filter((id) => id !== null);
  const sets = await setLogTable.readRows(db, isOneOf(setLogs.id, allSetIds));

  function toBestSets(setIds: (string | null)[]): BestSets {
    const entries = BEST_SET_QUERIES.map(([measure], index) => [
      measure,
      sets.find(({ id }) => id === setIds[index]) ?? null,
    ]);
    return Object.fromEntries(entries);
  }

  return new Map(rows.map(([exerciseId, ...setIds]) => [exerciseId, toBestSets(setIds)]));
}
