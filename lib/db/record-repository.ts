import { type SQL, sql } from 'drizzle-orm';

import type { DatedSet, RecordCandidates } from '@/lib/domain/current-records';

import { groupRows } from './bulk';
import type { DatabaseReader } from './database';
import {
  estimateRank,
  hasEstimate,
  hasHold,
  hasReps,
  isPerformed,
  isWorkingSet,
  sessions,
  setLogs,
} from './schema/training';
import { isVisibleSetLog } from './set-log-repository';

/** Every exercise id in the set logs, with one index seek each. */
export const loggedExerciseIds = sql`
  select distinct exercise_id as id from set_logs where deleted_at is null`;

/** The id of the first working set of `exercise.id` in `order`; in a tie, the earliest. */
function selectFirstSetId(condition: SQL, order: SQL): SQL {
  return sql`(
    select id from set_logs
    where exercise_id = exercise.id and ${isWorkingSet} and ${condition} and ${isVisibleSetLog}
    order by ${order}, completed_at limit 1)`;
}

const candidateIds = sql.join(
  [
    selectFirstSetId(isPerformed, sql`completed_at`),
    selectFirstSetId(sql`${isPerformed} and load_kg > 0`, sql`load_kg desc`),
    selectFirstSetId(hasEstimate, sql`${estimateRank} desc`),
    selectFirstSetId(hasReps, sql`actual_reps desc`),
    selectFirstSetId(hasHold, sql`actual_sec desc`),
    selectFirstSetId(isPerformed, sql`load_kg`),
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
        select candidate.value
        from (${exercises}) as exercise, json_each(json_array(${candidateIds})) as candidate)`,
    )
    .orderBy(setLogs.completedAt, setLogs.setIndex)
    .all();
  return groupRows(sets, ({ exerciseId }) => exerciseId);
}
