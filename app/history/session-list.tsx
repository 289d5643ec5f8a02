import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { RecyclingList } from '@/components/ui/recycling-list';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton } from '@/components/ui/skeleton';
import { useFormatters } from '@/hooks/use-formatters';
import { useSyncRefreshControl } from '@/hooks/use-sync-refresh-control';
import type { HistoryFilter } from '@/lib/db/history/history-repository';
import { getMonth } from '@/lib/domain/history/calendar-month';

import { SessionCard } from './session-card';
import { useHistoryPages } from './use-history-pages';

interface SessionListProps {
  filter: HistoryFilter;
  header: ReactElement | null;
  emptyView: ReactElement;
}

/** The sessions that match `filter` under a heading for each month, read a page at a time. */
export function SessionList({ filter, header, emptyView }: SessionListProps) {
  const { formatDate } = useFormatters();
  const refreshControl = useSyncRefreshControl();
  const query = useHistoryPages(filter);
  const items = query.data ?? [];

  function getMonthHeading(localDate: string, previousDate: string | undefined) {
    const isNewMonth = !previousDate || getMonth(previousDate) !== getMonth(localDate);
    return isNewMonth && <SectionLabel title={formatDate(localDate, 'monthYear')} />;
  }

  function getFooter() {
    if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
    if (query.isPending || query.hasNextPage) return <Skeleton rowCount={2} />;
    return items.length === 0 ? emptyView : null;
  }

  return (
    <RecyclingList
      data={items}
      keyExtractor={({ id }) => id}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={header}
      ListFooterComponent={getFooter()}
      renderItem={({ item, index }) => (
        <View className="gap-2 pb-2">
          {getMonthHeading(item.localDate, items[index - 1]?.localDate)}
          <SessionCard item={item} />
        </View>
      )}
    />
  );
}
