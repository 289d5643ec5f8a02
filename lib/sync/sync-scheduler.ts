import type { Clock } from '@/lib/services/clock';

const DEBOUNCE_MS = 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000;

export type SyncOutcome = { isSuccess: true } | { isSuccess: false; retryAfterMs: number | null };

export interface SyncScheduler {
  /** Resolves after a run that starts after this call, or at once while Retry-After is in force. */
  runNow(): Promise<void>;
  /** Requests a run after the debounce delay, unless one or a retry is already scheduled. */
  runSoon(): void;
  stop(): void;
}

/** Doubles with each failure, and is randomized between half and all of that. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Calls `attemptSync`, which must not reject, one call at a time. */
export function createSyncScheduler(
  attemptSync: () => Promise<SyncOutcome>,
  clock: Clock,
): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let blockedUntilMs = 0;
  let isStopped = false;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function startTimer(delayMs: number): void {
    cancelTimer();
    if (isStopped) return;
    timer = setTimeout(() => {
      blockedUntilMs = 0;
      void runNow();
    }, delayMs);
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    if (isStopped || clock.getNow().getTime() < blockedUntilMs) return;
    cancelTimer();
    const outcome = await attemptSync();
    failureCount = outcome.isSuccess ? 0 : failureCount + 1;
    if (outcome.isSuccess) return;
    const retryAfterMs = Math.min(outcome.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
    blockedUntilMs = retryAfterMs > 0 ? clock.getNow().getTime() + retryAfterMs : 0;
    startTimer(Math.max(retryAfterMs, getRetryDelayMs(failureCount)));
  }

  function runNow(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  return {
    runNow,
    runSoon() {
      if (timer === undefined) startTimer(DEBOUNCE_MS);
    },
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
