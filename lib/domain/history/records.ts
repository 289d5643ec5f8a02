import type { SetLog, TrackingType } from '@/lib/api/generated/types.gen';

import { isWorkingSet } from '../set/volume';
import { roundToDecimals } from '../units';

const MAX_EPLEY_REPS = 12;

export type RecordType =
  'heaviest_load' | 'one_rep_max' | 'least_assistance' | 'most_reps' | 'longest_hold';

export type RecordSet = Pick<SetLog, 'setType' | 'loadKg' | 'actualReps' | 'actualSec'>;

export interface Best<Set extends RecordSet = SetLog> {
  type: RecordType;
  /** Kilograms, reps or seconds, according to `type`. */
  value: number;
  set: Set;
}

export interface BrokenRecord<Set extends RecordSet = SetLog> extends Best<Set> {
  previousValue: number;
}

/** The most significant record type comes first. */
const RECORD_TYPES: Record<TrackingType, RecordType[]> = {
  weight_reps: ['heaviest_load', 'one_rep_max', 'most_reps'],
  bodyweight_reps: ['heaviest_load', 'most_reps'],
  assisted_reps: ['least_assistance', 'most_reps'],
  duration: ['longest_hold'],
};

/** Returns the ratio of the one-rep maximum to the load that can be lifted for `reps`. */
export function getEpleyFactor(reps: number): number {
  return 1 + reps / 30;
}

/** Returns Epley's estimate, or null outside 1 to 12 reps. One rep is the load itself. */
export function estimateOneRepMax(loadKg: number, reps: number): number | null {
  if (reps < 1 || reps > MAX_EPLEY_REPS) return null;
  return reps === 1 ? loadKg : roundToDecimals(loadKg * getEpleyFactor(reps), 4);
}

/** Returns what `set` scores for `type`, or null when it does not count. */
function getRecordValue(set: RecordSet, type: RecordType): number | null {
  const isPerformed = Boolean(set.actualReps || set.actualSec);
  if (!isWorkingSet(set) || !isPerformed) return null;
  switch (type) {
    case 'heaviest_load':
      return set.loadKg || null;
    case 'one_rep_max':
      return set.loadKg ? estimateOneRepMax(set.loadKg, set.actualReps ?? 0) : null;
    case 'least_assistance':
      return set.loadKg ?? 0;
    case 'most_reps':
      return set.actualReps || null;
    case 'longest_hold':
      return set.actualSec || null;
  }
}

function isBetter(value: number, best: Best<RecordSet>): boolean {
  return best.type === 'least_assistance' ? value < best.value : value > best.value;
}

/** Returns the best set of one exercise for each record type. In a tie the earlier item wins. */
export function getBests<Set extends RecordSet>(
  sets: readonly Set[],
  trackingType: TrackingType,
): Best<Set>[] {
  return RECORD_TYPES[trackingType].flatMap((type) => {
    let best: Best<Set> | null = null;
    for (const set of sets) {
      const value = getRecordValue(set, type);
      if (value !== null && (!best || isBetter(value, best))) best = { type, value, set };
    }
    return best ? [best] : [];
  });
}

/** Returns the `previousBests` that `set` beats. A first attempt has none to beat. */
export function getBrokenRecords<Set extends RecordSet>(
  set: Set,
  previousBests: readonly Best<RecordSet>[],
): BrokenRecord<Set>[] {
  return previousBests.flatMap((best) => {
    const value = getRecordValue(set, best.type);
    if (value === null || !isBetter(value, best)) return [];
    return [{ type: best.type, value, previousValue: best.value, set }];
  });
}

/** Returns the records that one session's `sets` of an exercise hold against `previousSets`. */
export function getNewRecords<Set extends RecordSet>(
  sets: readonly Set[],
  previousSets: readonly RecordSet[],
  trackingType: TrackingType,
): BrokenRecord<Set>[] {
  const previousBests = getBests(previousSets, trackingType);
  return getBests(sets, trackingType).flatMap((best) =>
    getBrokenRecords(best.set, previousBests).filter(({ type }) => type === best.type),
  );
}
