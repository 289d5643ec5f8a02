import { and, gte, isNull, sql } from 'drizzle-orm';

import { getFirstChartDate, type SessionTotals } from '@/lib/domain/history/training-totals';

import type { DatabaseReader } from '../database';
import { isPerformed, isWorkingSet, sessions } from '../schema/training';
import { addExerciseTotals } from './history-repository';
import { loggedExerciseIds } from './record-repository';
import { isVisibleSetLog } from './set-log-repository';
import { getWeekStreak } from './streak-repository';

export interface TrainedExercise {
  exerciseId: string;
  lastDate: string;
}

export interface ProgressOverview {
  /** The sessions of the weeks in the weekly chart. */
  recentSessions: SessionTotals[];
  trainedExercises: TrainedExercise[];
  weekStreak: number;
}

/** Returns the most recently trained first, and within a session by position. */
async function listTrainedExercises(db: DatabaseReader): Promise<TrainedExercise[]> {
  const rows = await db.values<[string, string]>(sql`
    select exercise.id, sessions.local_date
    from (${loggedExerciseIds}) as exercise
    join set_logs as last_set on last_set.id = (
      select id from set_logs
      where exercise_id = exercise.id and ${isWorkingSet} and ${isPerformed} and ${isVisibleSetLog}
      order by completed_at desc limit 1)
    join sessions on sessions.id = last_set.session_id
    order by sessions.local_date desc, sessions.started_at desc, last_set.exercise_position`);
  return rows.map(([exerciseId, lastDate]) => ({ exerciseId, lastDate }));
}

/** Reads the Progress tab, except for its exercise chart. */
export async function getProgressOverview(
  db: DatabaseReader,
  today: string,
): Promise<ProgressOverview> {
  const rows = await db
    .select({
      id: sessions.id,
      localDate: sessions.localDate,
      isCompleted: sql`status = 'completed'`.mapWith(Boolean),
    })
    .from(sessions)
    .where(and(isNull(sessions.deletedAt), gte(sessions.localDate, getFirstChartDate(today))))
    .all();
  return {
    recentSessions: await addExerciseTotals(db, rows),
    trainedExercises: await listTrainedExercises(db),
    weekStreak: await getWeekStreak(db, today),
  };
}
