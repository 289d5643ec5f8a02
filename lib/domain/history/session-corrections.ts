import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Session, SessionPlanEntry, SetLog } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';

import type { ExerciseInfo } from '../exercise/exercise-info';
import { parseLocalDate } from '../local-date';
import type { SetValues } from '../set/set-values';
import { isWorkingSet } from '../set/volume';
import type { LoggedSession, SessionEntry } from './session-entries';

const shiftTime = (time: string, offsetMs: number) =>
  new Date(Date.parse(time) + offsetMs).toISOString();

/**
 * Moves a session to `localDate` at the same time of day, or earlier if it would end after `now`.
 * Its sets move with it, since "last time" and records order them by `completedAt`.
 */
export function moveToDate(
  { session, sets }: LoggedSession,
  localDate: string,
  now: string,
): LoggedSession {
  const dayCount = differenceInCalendarDays(
    parseLocalDate(localDate),
    parseLocalDate(session.localDate),
  );
  const offsetMs = Math.min(
    addDays(session.startedAt, dayCount).getTime() - Date.parse(session.startedAt),
    Date.parse(now) - Date.parse(session.endedAt ?? session.startedAt),
  );
  const startedAt = shiftTime(session.startedAt, offsetMs);
  const endedAt = session.endedAt && shiftTime(session.endedAt, offsetMs);
  return {
    session: { ...session, localDate, startedAt, endedAt },
    sets: sets.map((set) => ({ ...set, completedAt: shiftTime(set.completedAt, offsetMs) })),
  };
}

export function changeDuration(session: Session, totalSec: number): Session {
  return { ...session, totalSec, endedAt: shiftTime(session.startedAt, totalSec * 1000) };
}

/** Returns an entry without sets, at a position that `entries` does not use. */
export function createEntry(entries: readonly SessionEntry[], exerciseId: string): SessionEntry {
  let position = 0;
  while (entries.some((entry) => entry.position === position)) position += 1;
  return { position, exerciseId, planEntry: null, sets: [] };
}

function getNextSetIndex({ sets }: SessionEntry): number {
  return (sets.at(-1)?.setIndex ?? -1) + 1;
}

export function canAddMissedSet(entry: SessionEntry): boolean {
  return (
    entry.sets.length < limits.session.planEntrySets.max &&
    getNextSetIndex(entry) <= limits.setLog.setIndex.max
  );
}

/** Proposes the entry's last working set, or else its target, or else the exercise's defaults. */
export function getMissedSetValues(entry: SessionEntry, exercise: ExerciseInfo): SetValues {
  const { loadKg, actualReps, actualSec } = entry.sets.filter(isWorkingSet).at(-1) ?? {
    loadKg: entry.planEntry?.loadKg ?? null,
    actualReps: entry.planEntry ? entry.planEntry.reps : exercise.defaultReps,
    actualSec: entry.planEntry ? entry.planEntry.targetSec : exercise.defaultSec,
  };
  return { loadKg, actualReps, actualSec, setType: 'normal', rpe: null };
}

export interface MissedSet {
  entry: SessionEntry;
  exercise: ExerciseInfo;
  values: SetValues;
}

function createPlanEntry({ entry, exercise, values }: MissedSet): SessionPlanEntry {
  return {
    position: entry.position,
    exerciseId: entry.exerciseId,
    trackingType: exercise.trackingType,
    sets: 0,
    reps: values.actualReps,
    repsMax: null,
    targetSec: values.actualSec,
    loadKg: values.loadKg,
    restSec: exercise.defaultRestSec,
    warmupSetCount: 0,
    supersetGroup: null,
    note: null,
    progressionEnabled: true,
  };
}

/** Returns `session` with a plan that has room for the missed set, so that a repeat includes it. */
export function extendPlan(session: Session, missedSet: MissedSet): Session {
  const { entry, values } = missedSet;
  const sets = [...entry.sets, values];
  const workingCount = sets.filter(isWorkingSet).length;
  const extendEntry = (planEntry: SessionPlanEntry) => ({
    ...planEntry,
    sets: Math.max(planEntry.sets, workingCount),
    warmupSetCount: Math.max(planEntry.warmupSetCount, sets.length - workingCount),
  });

  const isPositionFree = session.plan.every(({ position }) => position !== entry.position);
  if (isPositionFree && session.plan.length < limits.session.planEntryCount.max) {
    return { ...session, plan: [...session.plan, extendEntry(createPlanEntry(missedSet))] };
  }
  const isSameEntry = ({ position, exerciseId }: SessionPlanEntry) =>
    position === entry.position && exerciseId === entry.exerciseId;
  return {
    ...session,
    plan: session.plan.map((item) => (isSameEntry(item) ? extendEntry(item) : item)),
  };
}

export function createMissedSetLog(session: Session, { entry, values }: MissedSet) {
  return {
    ...values,
    sessionId: session.id,
    exerciseId: entry.exerciseId,
    exercisePosition: entry.position,
    setIndex: getNextSetIndex(entry),
    targetReps: entry.planEntry?.reps ?? null,
    targetSec: entry.planEntry?.targetSec ?? null,
    distanceM: null,
    note: null,
    completedAt: entry.sets.at(-1)?.completedAt ?? session.endedAt ?? session.startedAt,
  } satisfies Partial<SetLog>;
}
