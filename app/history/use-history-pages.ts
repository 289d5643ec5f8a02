import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { HISTORY_TABLES } from '@/app/progress/history-tables';
import { useAccount } from '@/hooks/use-account';
import {
  HISTORY_PAGE_SIZE,
  listHistoryPage,
  type HistoryCursor,
  type HistoryFilter,
} from '@/lib/db/history/history-repository';

export function useHistoryPages(filter: HistoryFilter) {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: ['history-pages', filter],
    queryFn: ({ pageParam }) => database.read((db) => listHistoryPage(db, filter, pageParam)),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page[HISTORY_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    meta: { tables: HISTORY_TABLES },
    placeholderData: keepPreviousData,
  });
}
