import { isCurrentSet } from './current-set';
import {
  discardSession,
  finishSession,
  pauseSession,
  quitSession,
  resumeSession,
  resumeStaleSession,
} from './lifecycle-transitions';
import { getNextPosition, getPreviousPosition, goToExercise } from './navigation-transitions';
import { editExerciseNote, editSessionNote } from './note-transitions';
import {
  addExercise,
  editRest,
  moveExercise,
  removeExercise,
  swapExercise,
} from './plan-transitions';
import type { ActionOf, SessionAction } from './session-action';
import { getEffects, type SessionResult } from './session-effects';
import type { SessionState } from './session-state';
import { getLastSetMs, isInProgress, toIsoString } from './session-time';
import { addSet, addWarmupSet, removeSet, skipWarmupSets } from './set-count-transitions';
import { completeSet, dismissSuggestion, editDraft, editSet, undoSet } from './set-transitions';
import {
  cancelObsoleteTimer,
  cancelTimer,
  expireTimer,
  extendRest,
  startTimedSet,
} from './timer-transitions';

const ACTIONS_AFTER_END: SessionAction['type'][] = [
  'edit_set',
  'undo_set',
  'edit_exercise_note',
  'edit_session_note',
  'change_settings',
  'enter_background',
  'enter_foreground',
];

function applyValues(
  state: SessionState,
  { set, values }: ActionOf<'complete_set' | 'start_timed_set'>,
): SessionState {
  return values && isCurrentSet(state, set) ? editDraft(state, values) : state;
}

function applyAction(state: SessionState, action: SessionAction): SessionState {
  const { nowMs } = action;
  switch (action.type) {
    case 'edit_draft':
      return editDraft(state, action.values);
    case 'complete_set':
      return completeSet(applyValues(state, action), action);
    case 'start_timed_set':
      return startTimedSet(applyValues(state, action), action);
    case 'cancel_timed_set':
      return cancelTimer(state, 'timed_set');
    case 'edit_set':
      return editSet(state, action);
    case 'undo_set':
      return undoSet(state, action);
    case 'dismiss_suggestion':
      return dismissSuggestion(state, action.position);
    case 'tick':
      // JavaScript timers can run in the background, where the scheduled alert does the job.
      return state.isInBackground ? state : expireTimer(state, nowMs);
    case 'enter_background':
      return { ...state, isInBackground: true };
    case 'enter_foreground':
      return expireTimer({ ...state, isInBackground: false }, nowMs);
    case 'extend_rest':
      return extendRest(state);
    case 'skip_rest':
      return cancelTimer(state, 'rest');
    case 'pause':
      return pauseSession(state, nowMs);
    case 'resume':
      return resumeSession(state, nowMs);
    case 'go_to_next':
      return goToExercise(state, getNextPosition(state));
    case 'go_to_previous':
      return goToExercise(state, getPreviousPosition(state));
    case 'go_to_exercise':
      return goToExercise(state, action.position);
    case 'add_exercise':
      return addExercise(state, action);
    case 'swap_exercise':
      return swapExercise(state, action);
    case 'remove_exercise':
      return removeExercise(state, action.position);
    case 'move_exercise':
      return moveExercise(state, action);
    case 'add_set':
      return addSet(state, action.position);
    case 'remove_set':
      return removeSet(state, action.position);
    case 'add_warmup_set':
      return addWarmupSet(state, action.position);
    case 'skip_warmup_sets':
      return skipWarmupSets(state, action.position);
    case 'edit_rest':
      return editRest(state, action);
    case 'edit_exercise_note':
      return editExerciseNote(state, action.position, action.note);
    case 'edit_session_note':
      return editSessionNote(state, action.note);
    case 'change_settings':
      return { ...state, settings: action.settings };
    case 'finish':
      return finishSession(state, nowMs);
    case 'quit':
      return quitSession(state, nowMs);
    case 'discard':
      return discardSession(state, nowMs);
    case 'finish_stale':
      return finishSession(state, getLastSetMs(state));
    case 'resume_stale':
      return resumeStaleSession(state, nowMs);
  }
}

function isAllowed(state: SessionState, action: SessionAction): boolean {
  if (state.session.deletedAt) return false;
  return isInProgress(state) || ACTIONS_AFTER_END.includes(action.type);
}

function stampChangedRows(previous: SessionState, next: SessionState, nowMs: number): SessionState {
  const updatedAt = toIsoString(nowMs);
  return {
    ...next,
    session: next.session === previous.session ? next.session : { ...next.session, updatedAt },
    setLogs: next.setLogs.map((log) =>
      previous.setLogs.includes(log) ? log : { ...log, updatedAt },
    ),
  };
}

/** Returns the next state and its effects. An ignored action returns the same `state` object. */
export function reduceSession(state: SessionState, action: SessionAction): SessionResult {
  const changed = isAllowed(state, action) ? applyAction(state, action) : state;
  if (changed === state) return { state, effects: [] };
  const next = stampChangedRows(state, cancelObsoleteTimer(changed), action.nowMs);
  return { state: next, effects: getEffects(state, next, action) };
}
