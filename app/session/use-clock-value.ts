import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/use-services';

const DEFAULT_INTERVAL_MS = 100;

/** Polls `getValue` with the current time, and renders the caller only when the result changes. */
export function useClockValue<Value extends number | boolean>(
  getValue: (nowMs: number) => Value,
  intervalMs = DEFAULT_INTERVAL_MS,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onPoll: () => void) => {
      const interval = setInterval(onPoll, intervalMs);
      return () => clearInterval(interval);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock.getNow().getTime()));
}
