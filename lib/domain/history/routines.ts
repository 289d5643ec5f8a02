import type { Session } from '@/lib/api/generated/types.gen';
import { groupBy } from '@/lib/collections';

import { addLocalDays, DAYS_PER_WEEK, getWeekday, parseLocalDate, WEEKDAYS } from '../local-date';

const RECENT_WEEK_COUNT = 4;
const MIN_SESSION_COUNT = 2;
const MIN_WEEKDAY_SESSION_COUNT = 3;

/** Recent sessions that share a name and belong to no workout, as imported ones do. */
export interface Routine {
  name: string;
  latestSession: Session;
  weekdays: number[];
}

function listUsualWeekdays(sessions: readonly Session[]): number[] {
  const weekdays = sessions.map(({ localDate }) => getWeekday(parseLocalDate(localDate)));
  return WEEKDAYS.filter(
    (weekday) => weekdays.filter((item) => item === weekday).length >= MIN_WEEKDAY_SESSION_COUNT,
  );
}

/**
 * Returns the routines of the four weeks up to the newest of `sessions`, which are newest first.
 * The routine that was trained longest ago, and so is due next, comes first.
 */
export function listRoutines(sessions: readonly Session[]): Routine[] {
  const [newestSession] = sessions;
  if (!newestSession) return [];
  const cutoffDate = addLocalDays(newestSession.localDate, -RECENT_WEEK_COUNT * DAYS_PER_WEEK);
  const candidates = sessions
    .filter(({ localDate, workoutId }) => localDate > cutoffDate && workoutId === null)
    .filter(({ status, plan }) => status === 'completed' && plan.some(({ sets }) => sets > 0));
  return [...groupBy(candidates, ({ workoutName }) => workoutName ?? '')]
    .flatMap(([name, group]) => {
      const [latestSession] = group;
      if (name === '' || !latestSession || group.length < MIN_SESSION_COUNT) return [];
      return [{ name, latestSession, weekdays: listUsualWeekdays(group) }];
    })
    .reverse();
}
