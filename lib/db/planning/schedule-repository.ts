import { addLocalDays, DAYS_PER_WEEK, getMonday } from '@/lib/domain/local-date';
import type { Schedule } from '@/lib/domain/program/day-plan';

import type { DatabaseReader } from '../database';
import { listSessionsBetweenDates } from '../history/session-repository';
import { getLatestProgress } from './enrolled-program-repository';
import { listWorkouts } from './workout-repository';

/** Reads the sessions of one week and one enrollment, so its cost does not grow with history. */
export async function getSchedule(db: DatabaseReader, today: string): Promise<Schedule> {
  const monday = getMonday(today);
  return {
    workouts: await listWorkouts(db),
    sessions: await listSessionsBetweenDates(db, monday, addLocalDays(monday, DAYS_PER_WEEK - 1)),
    progress: await getLatestProgress(db, today),
  };
}
