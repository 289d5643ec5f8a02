import { findEntry, hasPendingSets } from './session-plan';
import type { SessionState } from './session-state';

function getCurrentIndex({ session, currentPosition }: SessionState): number {
  return session.plan.findIndex(({ position }) => position === currentPosition);
}

/** Returns the position that `go_to_previous` shows, or null at the first exercise. */
export function getPreviousPosition(state: SessionState): number | null {
  return state.session.plan[getCurrentIndex(state) - 1]?.position ?? null;
}

/** Returns the position that `go_to_next` shows. After the last exercise it is a skipped one. */
export function getNextPosition(state: SessionState): number | null {
  const { plan } = state.session;
  const index = getCurrentIndex(state);
  const entry = plan[index + 1] ?? plan.slice(0, index).find((item) => hasPendingSets(state, item));
  return entry?.position ?? null;
}

export function goToExercise(state: SessionState, position: number | null): SessionState {
  return findEntry(state, position) ? { ...state, currentPosition: position } : state;
}
