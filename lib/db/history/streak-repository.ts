import { sql } from 'drizzle-orm';

import { getMonday } from '@/lib/domain/local-date';

import type { DatabaseReader } from '../database';

const hasCompletedSession = sql`exists (
  select 1 from sessions
  where deleted_at is null and status = 'completed'
    and local_date >= weeks.monday and local_date < weeks.next_monday)`;

/**
 * Counts the consecutive Monday-to-Sunday weeks with a completed session. The week of `today`
 * adds to the streak once it has one, and never breaks it. Costs one index seek a counted week.
 */
export async function getWeekStreak(db: DatabaseReader, today: string): Promise<number> {
  const monday = getMonday(today);
  const [row] = await db.values<[number]>(sql`
    with recursive weeks(monday, next_monday) as (
      select ${monday}, date(${monday}, '+7 days')
      union all
      select date(monday, '-7 days'), monday from weeks
      where monday = ${monday} or ${hasCompletedSession}
    )
    select count(*) - 2 + sum(monday = ${monday} and ${hasCompletedSession}) from weeks`);
  return row?.[0] ?? 0;
}
