import type { SessionPlanEntry, SetLog, TrackingType } from '@/lib/api/generated/types.gen';

type VolumeSet = Pick<SetLog, 'setType' | 'loadKg' | 'actualReps'>;

export function isWorkingSet(set: Pick<SetLog, 'setType'>): boolean {
  return set.setType !== 'warmup';
}

export function hasVolume(trackingType: TrackingType): boolean {
  return trackingType !== 'assisted_reps' && trackingType !== 'duration';
}

/** Returns load × reps over the working sets of one exercise. Assistance and holds add nothing. */
export function getVolumeKg(sets: readonly VolumeSet[], trackingType: TrackingType): number {
  if (!hasVolume(trackingType)) return 0;
  return sets
    .filter(isWorkingSet)
    .reduce((total, set) => total + (set.loadKg ?? 0) * (set.actualReps ?? 0), 0);
}

/** Returns the volume of a session, whose `plan` gives the tracking type of each set. */
export function getPlanVolumeKg(
  plan: readonly SessionPlanEntry[],
  sets: readonly (VolumeSet & Pick<SetLog, 'exercisePosition'>)[],
): number {
  return plan.reduce((total, { position, trackingType }) => {
    const entrySets = sets.filter(({ exercisePosition }) => exercisePosition === position);
    return total + getVolumeKg(entrySets, trackingType);
  }, 0);
}
