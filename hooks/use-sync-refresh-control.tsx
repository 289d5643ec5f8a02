import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '@/components/ui/theme';

import { useAccount } from './use-account';

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl() {
  const { sync } = useAccount();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.raised}
    />
  );
}
