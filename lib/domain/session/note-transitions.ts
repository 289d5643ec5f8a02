import { findEntry, replaceEntry } from './session-plan';
import type { SessionExercise, SessionState } from './session-state';

export function getLastNote(exercise: SessionExercise): string | null {
  return exercise.history.performances[0]?.entry.note ?? null;
}

/** The form checks the length. The API takes null in place of empty text. */
function normalizeNote(text: string): string | null {
  return text.trim() || null;
}

export function editExerciseNote(
  state: SessionState,
  position: number,
  text: string,
): SessionState {
  const entry = findEntry(state, position);
  return entry ? replaceEntry(state, { ...entry, note: normalizeNote(text) }) : state;
}

export function editSessionNote(state: SessionState, text: string): SessionState {
  return { ...state, session: { ...state.session, note: normalizeNote(text) } };
}
