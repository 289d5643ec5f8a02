import { useLayoutEffect, type ReactNode } from 'react';

import { useDatabaseQuery } from '@/hooks/use-database';
import { usePreferencesStore } from '@/hooks/use-preferences';
import { UserContext } from '@/hooks/use-user';
import { getUser, isPlaceholderUser } from '@/lib/db/account/user-repository';

import { FailureScreen } from './failure-screen';

/** Supplies the user's row, and keeps the start-up copy of its settings current. */
export function UserProvider({ children }: { children: ReactNode }) {
  const preferencesStore = usePreferencesStore();
  const query = useDatabaseQuery({ key: ['user'], tables: ['users'], read: getUser });
  const user = query.data;

  useLayoutEffect(() => {
    // A placeholder's defaults would replace the device's language until the first sync.
    if (!user || isPlaceholderUser(user)) return;
    const { locale, weightUnit, soundOn } = user;
    preferencesStore.setState({ locale, weightUnit, soundOn });
  }, [user, preferencesStore]);

  if (user) return <UserContext value={user}>{children}</UserContext>;
  // `isError` is false again during each repeated read.
  return (
    query.errorUpdateCount > 0 && (
      <FailureScreen cause="readFailed" onRetry={() => query.refetch()} />
    )
  );
}
