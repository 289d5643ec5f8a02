import type { Session, SetLog } from '@/lib/api/generated/types.gen';
import type { LoggedSession } from '@/lib/domain/history/session-entries';
import { isWorkingSet } from '@/lib/domain/set/volume';

import { buildPlanEntry, buildSession, buildSetLog } from './row-builders';

/** Each exercise's sets by its id, as changes to a set of 60 kg × 10. */
type SetsByExercise = Record<string, Partial<SetLog>[]>;

/** Returns a session at 10:00 UTC on `date`, with a set each minute and a matching plan. */
export function buildLoggedSession(
  date: string,
  setsByExercise: SetsByExercise,
  overrides: Partial<Session> = {},
): LoggedSession {
  const session = buildSession({ startedAt: `${date}T10:00:00.000Z`, ...overrides });
  const sets = Object.entries(setsByExercise)
    .flatMap(([exerciseId, exerciseSets], exercisePosition) =>
      exerciseSets.map((set, setIndex) => ({ exerciseId, exercisePosition, setIndex, ...set })),
    )
    .map((set, index) => {
      const completedAt = new Date(Date.parse(session.startedAt) + (index + 1) * 60_000);
      return buildSetLog({ sessionId: session.id, completedAt: completedAt.toISOString(), ...set });
    });
  const plan = Object.keys(setsByExercise).map((exerciseId, position) => {
    const workingSets = sets.filter((set) => set.exerciseId === exerciseId && isWorkingSet(set));
    return buildPlanEntry({ exerciseId, position, sets: workingSets.length });
  });
  return { session: { ...session, plan: overrides.plan ?? plan }, sets };
}

export function getHistoryRows(loggedSessions: readonly LoggedSession[]) {
  return {
    sessions: loggedSessions.map(({ session }) => session),
    setLogs: loggedSessions.flatMap(({ sets }) => sets),
  };
}
