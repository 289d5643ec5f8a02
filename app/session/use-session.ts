import { useStore } from 'zustand';

import { createRequiredContext } from '@/hooks/create-required-context';
import type { SessionState } from '@/lib/domain/session/session-state';
import { isInProgress } from '@/lib/domain/session/session-time';
import type { SessionRunner } from '@/lib/session/session-runner';

export const [SessionRunnerContext, useSessionRunner] =
  createRequiredContext<SessionRunner>('SessionRunnerContext');

/** Returns the running session, or the one whose summary is open. */
export function useSessionState(): SessionState | null {
  return useStore(useSessionRunner().store);
}

export function useRunningSessionId(): string | null {
  return useStore(useSessionRunner().store, (state) =>
    state && isInProgress(state) ? state.session.id : null,
  );
}
