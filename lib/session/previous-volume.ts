import type { Session } from '@/lib/api/generated/types.gen';
import type { DatabaseReader } from '@/lib/db/database';
import { listSessions } from '@/lib/db/history/session-repository';
import { listSetLogs } from '@/lib/db/history/set-log-repository';
import { getPlanVolumeKg } from '@/lib/domain/set/volume';

/** Leaves room for abandoned sessions before the last completed one. */
const SEARCHED_SESSION_COUNT = 10;

/** Returns the volume of the same workout's previous completed session, or null without one. */
export async function loadPreviousVolumeKg(
  db: DatabaseReader,
  session: Session,
): Promise<number | null> {
  if (session.workoutId === null) return null;
  const earlierSessions = await listSessions(db, {
    workoutId: session.workoutId,
    before: session,
    limit: SEARCHED_SESSION_COUNT,
  });
  const previous = earlierSessions.find(({ status }) => status === 'completed');
  return previous ? getPlanVolumeKg(previous.plan, await listSetLogs(db, previous.id)) : null;
}
