import type { Clock } from '@/lib/services/clock';

export interface FakeClock extends Clock {
  setNow(now: Date | string): void;
  advanceBy(durationMs: number): void;
}

/** Stands still until it is moved. The default is a Monday, at noon local time. */
export function createFakeClock(initialNow: Date | string = '2027-01-11T12:00:00'): FakeClock {
  let nowMs = new Date(initialNow).getTime();
  return {
    getNow: () => new Date(nowMs),
    setNow(now) {
      nowMs = new Date(now).getTime();
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}
