import type { TFunction } from 'i18next';

import type { CurrentSet } from '@/lib/domain/session/current-set';
import type { SetSlot } from '@/lib/domain/session/session-plan';

/** Returns "Set 2" or "Warm-up 1". */
export function formatSlot(t: TFunction, { isWarmup, number }: SetSlot): string {
  return t(isWarmup ? 'session.warmupNumber' : 'session.setNumber', { number });
}

/** Returns "Set 2 of 4" or "Warm-up 1 of 2". */
export function formatSetOfCount(t: TFunction, { isWarmup, number, count }: CurrentSet): string {
  return t(isWarmup ? 'session.warmupOfCount' : 'session.setOfCount', { number, total: count });
}
