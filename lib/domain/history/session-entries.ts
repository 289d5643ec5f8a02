import type { Session, SessionPlanEntry, SetLog } from '@/lib/api/generated/types.gen';

import { isWorkingSet } from '../set/volume';

export interface LoggedSession {
  session: Session;
  /** Ordered by `exercisePosition` and `setIndex`. */
  sets: SetLog[];
}

/** One exercise of a past session, with the sets that were logged for it. */
export interface SessionEntry {
  position: number;
  exerciseId: string;
  /** Null for sets that the session's plan does not list. */
  planEntry: SessionPlanEntry | null;
  sets: SetLog[];
}

export interface NumberedSet {
  set: SetLog;
  /** 1-based among the entry's warm-up sets, or among its working sets. */
  number: number;
}

export function numberSets(sets: readonly SetLog[]): NumberedSet[] {
  const counts = { working: 0, warmup: 0 };
  return sets.map((set) => {
    const kind = isWorkingSet(set) ? 'working' : 'warmup';
    counts[kind] += 1;
    return { set, number: counts[kind] };
  });
}

/** Returns the entries in training order, skipped ones included, and then any outside the plan. */
export function listSessionEntries({ session, sets }: LoggedSession): SessionEntry[] {
  const entries = new Map<string, SessionEntry>();
  function getEntry(position: number, exerciseId: string): SessionEntry {
    const key = `${position} ${exerciseId}`;
    const entry = entries.get(key) ?? { position, exerciseId, planEntry: null, sets: [] };
    entries.set(key, entry);
    return entry;
  }

  for (const planEntry of session.plan) {
    getEntry(planEntry.position, planEntry.exerciseId).planEntry = planEntry;
  }
  for (const set of sets) getEntry(set.exercisePosition, set.exerciseId).sets.push(set);
  return [...entries.values()];
}
