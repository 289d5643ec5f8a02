import { type SQL, sql } from 'drizzle-orm';

import { groupBy } from '@/lib/collections';
import type { DatedSet, RecordCandidates } from '@/lib/domain/history/current-records';

import type { DatabaseReader } from '../database';
import {
  estimateRank,
  hasEstimate,
  hasHold,
  hasReps,
  isPerformed,
  isWorkingSet,
  sessions,
  setLogs,
} from '../schema/training';
import { isVisibleSetLog } from './set-log-repository';

/** Every exercise id in the set logs, with one index seek each. DISTINCT would scan every set. */
export const loggedExerciseIds = sql`
  with recursive logged(id) as (
    select ''
    union all
    select (select min(exercise_id) from set_logs where deleted_at is null and exercise_id > logged.id)
    from logged where id is not null
  )
  select id from logged where id > ''`;

/** Selects `value` from the first working set of `exercise.id` in `order`. */
function selectFromFirstSet(value: SQL, condition: SQL, order: SQL): SQL {
  return sql`(
    select ${value} from set_logs
    where exercise_id = exercise.id and ${isWorkingSet} and ${condition} and ${isVisibleSetLog}
    order by ${order} limit 1)`;
}

/** For a measure with few ties: seeks the best value in its index and sorts the ties by time. */
function selectBestSetId(condition: SQL, measure: SQL): SQL {
  return selectFromFirstSet(sql`id`, condition, sql`${measure} desc, completed_at`);
}

/** For a measure with many ties: walks the sets from the oldest until one meets `condition`. */
function selectEarliestSetId(condition: SQL): SQL {
  return selectFromFirstSet(sql`id`, condition, sql`completed_at`);
}

const mostReps = selectFromFirstSet(sql`actual_reps`, hasReps, sql`actual_reps desc`);
const leastLoad = selectFromFirstSet(sql`coalesce(load_kg, 0)`, isPerformed, sql`load_kg`);

const candidateIds = sql.join(
  [
    selectEarliestSetId(isPerformed),
    selectBestSetId(sql`${isPerformed} and load_kg > 0`, sql`load_kg`),
    selectBestSetId(hasEstimate, estimateRank),
    selectBestSetId(hasHold, sql`actual_sec`),
    selectEarliestSetId(sql`actual_reps = exercise.most_reps`),
    selectEarliestSetId(sql`${isPerformed} and coalesce(load_kg, 0) = exercise.least_load`),
  ],
  sql`, `,
);

/**
 * Reads the records screen: for each of `exerciseIds`, or each trained exercise, its first set
 * and its best set by every measure, oldest first.
 */
export async function getRecordCandidates(
  db: DatabaseReader,
  exerciseIds?: readonly string[],
): Promise<RecordCandidates> {
  const exercises = exerciseIds
    ? sql`select value as id from json_each(${JSON.stringify(exerciseIds)})`
    : loggedExerciseIds;
  const sets: DatedSet[] = await db
    .select({
      id: setLogs.id,
      sessionId: setLogs.sessionId,
      exerciseId: setLogs.exerciseId,
      setType: setLogs.setType,
      loadKg: setLogs.loadKg,
      actualReps: setLogs.actualReps,
      actualSec: setLogs.actualSec,
      localDate: sessions.localDate,
    })
    .from(setLogs)
    .innerJoin(sessions, sql`${sessions.id} = ${setLogs.sessionId}`)
    .where(
      sql`${setLogs.id} in (
        with bounds as materialized (
          select id, ${mostReps} as most_reps, ${leastLoad} as least_load
          from (${exercises}) as exercise)
        select candidate.value
        from bounds as exercise, json_each(json_array(${candidateIds})) as candidate)`,
    )
    .orderBy(setLogs.completedAt, setLogs.setIndex)
    .all();
  return groupBy(sets, ({ exerciseId }) => exerciseId);
}
