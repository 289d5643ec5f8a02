import type { SetLog } from '@/lib/api/generated/types.gen';

export type LogSource = 'strong' | 'hevy' | 'fitnotes';

export type ImportedSet = Pick<
  SetLog,
  'setType' | 'loadKg' | 'actualReps' | 'actualSec' | 'distanceM' | 'rpe' | 'note'
>;

/** One exercise in one session. */
export interface ImportedEntry {
  exerciseName: string;
  supersetGroup: number | null;
  restSec: number | null;
  note: string | null;
  sets: ImportedSet[];
}

export interface ImportedSession {
  /** The same for this session in every export of the log, in any time zone. */
  key: string;
  name: string | null;
  startedAt: Date;
  /** 0 when the file has no duration. */
  totalSec: number;
  note: string | null;
  entries: ImportedEntry[];
}

export type SkipReason =
  | 'columnCount'
  | 'unreadableDate'
  | 'missingExercise'
  | 'unreadableNumber'
  | 'ambiguousNumber'
  | 'unknownUnit'
  | 'outOfRange'
  | 'tooManySets';

export type AdjustmentReason = 'textShortened' | 'durationTooLong' | 'unreadableDuration';

export interface RowIssue<Reason> {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  reason: Reason;
  value: string;
}

/** Another app's log, before its exercise names are matched. */
export interface ImportedLog {
  source: LogSource;
  /** Oldest first. */
  sessions: ImportedSession[];
  skippedRows: RowIssue<SkipReason>[];
  /** Rows that are imported with one value changed. */
  adjustedRows: RowIssue<AdjustmentReason>[];
}
