import type { SessionCommand } from './session-action';
import type { SessionState } from './session-state';
import { isSessionStale } from './session-time';

/** Returns the command that ends a session with its sets kept, or discards one without sets. */
export function getFinishCommand(state: SessionState, nowMs: number): SessionCommand {
  if (state.setLogs.length === 0) return { type: 'discard' };
  return { type: isSessionStale(state, nowMs) ? 'finish_stale' : 'finish' };
}
