import { systemClock } from '@/lib/services/clock';

import { createSyncScheduler, type SyncOutcome } from './sync-scheduler';

const SUCCESS: SyncOutcome = { isSuccess: true };
const FAILURE: SyncOutcome = { isSuccess: false, retryAfterMs: null };

jest.useFakeTimers();
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function createScheduler(outcome: SyncOutcome) {
  const attemptSync = jest.fn(async () => outcome);
  return { attemptSync, scheduler: createSyncScheduler(attemptSync, systemClock) };
}

async function measureRetryDelays(retryCount: number): Promise<number[]> {
  const delaysMs: number[] = [];
  while (delaysMs.length < retryCount) {
    const startMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - startMs);
  }
  return delaysMs;
}

it('doubles the retry delay up to five minutes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  await createScheduler(FAILURE).scheduler.runNow();

  const delaysSec = (await measureRetryDelays(10)).map((delayMs) => delayMs / 1000);

  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('shortens a retry delay by up to half at random', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  await createScheduler(FAILURE).scheduler.runNow();

  expect(await measureRetryDelays(2)).toEqual([1000, 2000]);
});

it('retries after Retry-After', async () => {
  await createScheduler({ isSuccess: false, retryAfterMs: 30_000 }).scheduler.runNow();

  expect(await measureRetryDelays(1)).toEqual([30_000]);
});

it('starts no run before Retry-After', async () => {
  const { scheduler, attemptSync } = createScheduler({ isSuccess: false, retryAfterMs: 30_000 });
  await scheduler.runNow();

  await scheduler.runNow();

  expect(attemptSync).toHaveBeenCalledTimes(1);
});

it('merges the requests made during a run into one later run', async () => {
  const { scheduler, attemptSync } = createScheduler(SUCCESS);
  attemptSync.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 500, SUCCESS)),
  );
  void scheduler.runNow();
  await jest.advanceTimersByTimeAsync(100);

  void scheduler.runNow();
  void scheduler.runNow();
  await jest.advanceTimersByTimeAsync(100);
  expect(attemptSync).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(attemptSync).toHaveBeenCalledTimes(2);
});

it('cancels its retry when stopped', async () => {
  const { scheduler } = createScheduler(FAILURE);
  await scheduler.runNow();

  scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});
