import type { Equipment, Session, SetLog, TrackingType } from '@/lib/api/generated/types.gen';

import type { LoadSettings } from '../load/load-rounding';
import type { ExerciseHistory } from '../set/exercise-history';
import type { SetValues } from '../set/set-values';

/** What a session needs to know about an exercise. `history` excludes the session itself. */
export interface SessionExercise {
  id: string;
  trackingType: TrackingType;
  equipment: Equipment[];
  history: ExerciseHistory;
}

/** Identifies a set: `position` is the key of its plan entry, and `setIndex` counts warm-ups. */
export interface SetKey {
  position: number;
  setIndex: number;
}

/** The state of a plan entry that is not synced. */
export interface EntryState {
  /** The lifter's changes to the prefill of the entry's next set. */
  draft: Partial<SetValues>;
  loadEditedAt: string | null;
  isSuggestionDismissed: boolean;
}

interface Countdown {
  durationSec: number;
  /** Epoch milliseconds. Resuming moves it by the length of the pause. */
  endsAtMs: number;
}

export type RestTimer = Countdown & { kind: 'rest' };
export type TimedSetTimer = Countdown & { kind: 'timed_set'; set: SetKey; setLogId: string };

/** The whole state of a guided session. It is plain JSON, so it can be stored after each action. */
export interface SessionState {
  session: Session;
  /** In the order of completion. */
  setLogs: SetLog[];
  /** By exercise id. */
  exercises: Record<string, SessionExercise>;
  /** By position. It keeps the keys of removed entries, so that no position is used twice. */
  entryStates: Record<number, EntryState>;
  settings: LoadSettings;
  /** The position of the entry on screen, whose first pending set is the current set. */
  currentPosition: number | null;
  timer: RestTimer | TimedSetTimer | null;
  pausedAtMs: number | null;
  /** Past pauses, which do not count toward the total time. */
  pauses: { startMs: number; endMs: number }[];
  /** A session that started empty does not end after its last planned set. */
  isOpenEnded: boolean;
  isInBackground: boolean;
}
