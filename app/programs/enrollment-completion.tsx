import { useEffect } from 'react';

import { useSyncStatus } from '@/hooks/use-account';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useToday } from '@/hooks/use-today';
import { toLocalDate } from '@/lib/domain/local-date';
import { completeExpiredEnrollment } from '@/lib/programs/enrollment-commands';

/**
 * Stores the end of a program after the day's first sync. The screens derive it from the date
 * anyway, and an earlier write could overwrite a start date that another device has moved.
 */
export function EnrollmentCompletion() {
  const today = useToday();
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  const hasSyncedToday = lastSyncedAt !== null && toLocalDate(new Date(lastSyncedAt)) >= today;
  const { mutate } = useDatabaseMutation(completeExpiredEnrollment);

  useEffect(() => {
    if (hasSyncedToday) mutate();
  }, [hasSyncedToday, today, mutate]);

  return null;
}
