import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';

import { getPrefill } from '../set/prefill';
import type { Suggestion } from '../set/progression';
import { getEntryState, getSessionExercise } from './session-plan';
import { startSession, type StartSessionInput } from './start-session';

export interface UpcomingTarget {
  /** Holds the target of the first working set. */
  entry: SessionPlanEntry;
  suggestion: Suggestion | null;
}

/** Returns what a session started from `input` would prefill, in the order of training. */
export function getUpcomingTargets(input: Omit<StartSessionInput, 'sessionId'>): UpcomingTarget[] {
  const { state } = startSession({ ...input, sessionId: 'preview' });
  return state.session.plan.map((entry) => {
    const { equipment, history } = getSessionExercise(state.exercises, entry.exerciseId);
    const { setTarget, suggestion } = getPrefill({
      target: { ...entry, loadEditedAt: getEntryState(state, entry.position).loadEditedAt },
      performances: history.performances,
      context: { ...state.settings, equipment },
    });
    return { entry: { ...entry, ...setTarget }, suggestion };
  });
}
