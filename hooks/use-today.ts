import { useEffect, useState } from 'react';

import { toLocalDate } from '@/lib/domain/local-date';

import { useServices } from './use-services';

/** Polling also notices a change of time zone or clock, which a timer set for midnight would not. */
const DATE_CHECK_INTERVAL_MS = 5000;

/** Returns the device's date as `yyyy-MM-dd`. It changes at midnight and on return to the app. */
export function useToday(): string {
  const { clock, appLifecycle } = useServices();
  const [today, setToday] = useState(() => toLocalDate(clock.getNow()));

  useEffect(() => {
    const updateToday = () => setToday(toLocalDate(clock.getNow()));
    const timer = setInterval(updateToday, DATE_CHECK_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle]);

  return today;
}
