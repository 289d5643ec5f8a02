import type { TFunction } from 'i18next';

import type { CurrentSet } from '@/lib/domain/session/current-set';
import type { SetSlot } from '@/lib/domain/session/session-plan';
import type { SetProgress } from '@/lib/domain/session/session-selectors';

/** Returns "Set 2" or "Warm-up 1". */
export function formatSlot(t: TFunction, { isWarmup, number }: SetSlot): string {
  return t(isWarmup ? 'session.warmupNumber' : 'session.setNumber', { number });
}

/** Returns "Set 2 of 4" or "Warm-up 1 of 2". */
export function formatSetOfCount(t: TFunction, { isWarmup, number, count }: CurrentSet): string {
  return t(isWarmup ? 'session.warmupOfCount' : 'session.setOfCount', { number, total: count });
}

/** Returns "2 of 13 sets", or "No sets yet" for an empty plan. */
export function formatSetProgress(t: TFunction, progress: SetProgress): string {
  const { doneSetCount: done, plannedSetCount: count } = progress;
  return count === 0 ? t('session.noSets') : t('session.setProgress', { done, count });
}
