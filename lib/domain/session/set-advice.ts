import type { Suggestion } from '../set/progression';
import type { CurrentSet } from './current-set';
import type { SessionState } from './session-state';

type SetAdvice =
  /** `isForLaterSet` holds in a ramp, whose suggested load is that of its hardest set. */
  | { type: 'suggestion'; suggestion: Suggestion; isForLaterSet: boolean }
  | { type: 'first_attempt' }
  | { type: 'rep_range'; repsMax: number };

/** Returns what to tell the lifter before an exercise's first working set, or null. */
export function getSetAdvice(state: SessionState, set: CurrentSet): SetAdvice | null {
  const { suggestion, entry, lastSet } = set;
  if (set.isWarmup || set.number > 1) return null;
  if (suggestion) {
    const isForLaterSet =
      suggestion.field === 'loadKg' && (lastSet?.loadKg ?? 0) !== suggestion.previousValue;
    return { type: 'suggestion', suggestion, isForLaterSet };
  }

  const isInProgram = state.session.enrollmentId !== null;
  if (set.isFirstAttempt) {
    const isLoadGuessed = isInProgram || state.isOpenEnded;
    return isLoadGuessed && entry.trackingType === 'weight_reps' ? { type: 'first_attempt' } : null;
  }
  // The prefill repeats last time's reps, so a lifter who only taps "Set done" would never progress.
  const { reps, repsMax, progressionEnabled } = entry;
  if (!isInProgram || !progressionEnabled || reps === null || repsMax === null) return null;
  const lastReps = lastSet?.actualReps ?? 0;
  return lastReps >= reps && lastReps < repsMax ? { type: 'rep_range', repsMax } : null;
}
