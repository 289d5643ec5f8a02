import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';

import type { LoadSettings } from '../load/load-rounding';
import type { SetValues } from '../set/set-values';
import type { SessionExercise, SetKey } from './session-state';

/** The targets of an exercise that joins a running session. */
export type EntryTargets = Pick<
  SessionPlanEntry,
  'sets' | 'reps' | 'targetSec' | 'loadKg' | 'restSec'
> &
  Partial<Pick<SessionPlanEntry, 'repsMax'>>;

/** A command that does not apply to the current state changes nothing. */
export type SessionCommand =
  // Sets. `setLogId` of `complete_set` and `start_timed_set` is a new UUID, and
  // their `values` edit the draft first, provided that `set` is the current set.
  | { type: 'edit_draft'; values: Partial<SetValues> }
  | { type: 'complete_set'; set: SetKey; setLogId: string; values?: Partial<SetValues> }
  | { type: 'start_timed_set'; set: SetKey; setLogId: string; values?: Partial<SetValues> }
  | { type: 'cancel_timed_set' }
  | { type: 'edit_set'; setLogId: string; values: Partial<SetValues> }
  | { type: 'undo_set'; setLogId: string }
  | { type: 'dismiss_suggestion'; position: number }
  // Time. `tick` ends a countdown that is due; `enter_foreground` does so without the tone.
  | { type: 'tick' }
  | { type: 'enter_background' }
  | { type: 'enter_foreground' }
  | { type: 'extend_rest' }
  | { type: 'skip_rest' }
  | { type: 'pause' }
  | { type: 'resume' }
  // Navigation.
  | { type: 'go_to_next' }
  | { type: 'go_to_previous' }
  | { type: 'go_to_exercise'; position: number }
  // The plan.
  | { type: 'add_exercise'; exercise: SessionExercise; targets: EntryTargets }
  | { type: 'swap_exercise'; position: number; exercise: SessionExercise; targets: EntryTargets }
  | { type: 'remove_exercise'; position: number }
  | { type: 'move_exercise'; position: number; toIndex: number }
  | { type: 'add_set'; position: number }
  | { type: 'remove_set'; position: number }
  | { type: 'add_warmup_set'; position: number }
  | { type: 'skip_warmup_sets'; position: number }
  | { type: 'edit_rest'; position: number; restSec: number }
  | { type: 'edit_exercise_note'; position: number; note: string }
  | { type: 'edit_session_note'; note: string }
  | { type: 'change_settings'; settings: LoadSettings }
  // The end. `finish` without a logged set quits; `discard` applies only without one.
  | { type: 'finish' }
  | { type: 'quit' }
  | { type: 'discard' }
  | { type: 'finish_stale' }
  | { type: 'resume_stale' };

/** A command and its time in epoch milliseconds. */
export type SessionAction = SessionCommand & { nowMs: number };

export type ActionOf<Type extends SessionAction['type']> = Extract<SessionAction, { type: Type }>;
