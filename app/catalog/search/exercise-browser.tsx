import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { RecyclingList } from '@/components/ui/recycling-list';
import { spacing } from '@/theme.config';

import { CatalogNotLoaded } from './catalog-not-loaded';
import { NoMatches } from './no-matches';
import { SearchControls } from './search-controls';
import type { ExerciseSearch } from './use-exercise-search';

const CONTENT_STYLE = { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen };

interface ExerciseBrowserProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'getItemType' | 'refreshControl'
> {
  search: ExerciseSearch;
  onCreate: () => void;
}

/** The search field, the filters and the result list of the Catalog tab and of the picker. */
export function ExerciseBrowser<Item extends { id: string }>({
  search,
  onCreate,
  ...listProps
}: ExerciseBrowserProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.text, search.filters]);

  if (!search.hasCatalog && !search.hasCustomExercises) return <CatalogNotLoaded />;
  return (
    <>
      <SearchControls search={search} />
      {search.results.length === 0 ? (
        <NoMatches search={search} onCreate={onCreate} />
      ) : (
        <RecyclingList
          listRef={listRef}
          keyExtractor={(item) => item.id}
          contentContainerStyle={CONTENT_STYLE}
          {...listProps}
        />
      )}
    </>
  );
}
