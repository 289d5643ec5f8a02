import type { SessionPlanEntry, SetLog } from '@/lib/api/generated/types.gen';

/** One plan entry of a past session, with its sets in `setIndex` order. */
export interface Performance {
  startedAt: string;
  entry: SessionPlanEntry;
  sets: SetLog[];
}

export interface ExerciseHistory {
  /** The most recent performances, newest first. */
  performances: Performance[];
  /** Any sets that include the all-time best of each record type. */
  bestSets: SetLog[];
}

export type Target = Pick<
  SessionPlanEntry,
  'position' | 'trackingType' | 'reps' | 'repsMax' | 'targetSec' | 'loadKg' | 'progressionEnabled'
>;

/** Leaves out warm-up and drop sets, which are lighter on purpose. */
export function getMainSets(sets: readonly SetLog[]): SetLog[] {
  return sets.filter(({ setType }) => setType === 'normal' || setType === 'failure');
}

function hasSameRepTarget(first: Target, second: Target): boolean {
  return (
    first.reps === second.reps &&
    (first.repsMax ?? first.reps) === (second.repsMax ?? second.reps) &&
    first.targetSec === second.targetSec
  );
}

/** Leaves out deloads, unless `target` itself has progression off. */
function getRelevantPerformances(target: Target, performances: readonly Performance[]) {
  return performances.filter(
    ({ entry, sets }) =>
      getMainSets(sets).length > 0 && (entry.progressionEnabled || !target.progressionEnabled),
  );
}

/**
 * Returns the performances with the rep target of `target`, newest first and one for each session.
 * Where a session holds the exercise twice, the entry at `target.position` is preferred.
 */
export function getComparablePerformances(
  target: Target,
  performances: readonly Performance[],
): Performance[] {
  const performancesByStart = new Map<string, Performance>();
  for (const performance of getRelevantPerformances(target, performances)) {
    const { startedAt, entry } = performance;
    const isPreferred = !performancesByStart.has(startedAt) || entry.position === target.position;
    if (isPreferred && hasSameRepTarget(entry, target)) {
      performancesByStart.set(startedAt, performance);
    }
  }
  return [...performancesByStart.values()];
}

/** Returns "last time": the newest comparable performance, or else the newest of any kind. */
export function getLastPerformance(
  target: Target,
  performances: readonly Performance[],
): Performance | null {
  return (
    getComparablePerformances(target, performances)[0] ??
    getRelevantPerformances(target, performances)[0] ??
    performances.find(({ sets }) => getMainSets(sets).length > 0) ??
    null
  );
}
