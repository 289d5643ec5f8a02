import type { Session, SetLog } from '@/lib/api/generated/types.gen';

import { getVolumeKg, isWorkingSet } from '../volume';
import type { ProgramProgress } from './program-progress';

function getSessionVolumeKg({ id, plan }: Session, setLogs: readonly SetLog[]): number {
  const sets = setLogs.filter(({ sessionId }) => sessionId === id);
  return plan.reduce((total, { position, trackingType }) => {
    const entrySets = sets.filter(({ exercisePosition }) => exercisePosition === position);
    return total + getVolumeKg(entrySets, trackingType);
  }, 0);
}

/** Sums the sessions that count for a slot. `setLogs` may also hold the sets of other sessions. */
export function getProgramTotals({ weeks }: ProgramProgress, setLogs: readonly SetLog[]) {
  const slots = weeks.flatMap((week) => week.slots);
  const sessions = slots.flatMap(({ session }) => session ?? []);
  const sessionIds = new Set(sessions.map(({ id }) => id));
  return {
    slotCount: slots.length,
    doneCount: sessions.length,
    totalSec: sessions.reduce((total, { totalSec }) => total + totalSec, 0),
    setCount: setLogs.filter((set) => sessionIds.has(set.sessionId) && isWorkingSet(set)).length,
    volumeKg: sessions.reduce((total, session) => total + getSessionVolumeKg(session, setLogs), 0),
  };
}
