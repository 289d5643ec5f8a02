import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { hasActiveFilters, NO_FILTERS } from '@/lib/domain/exercise/exercise-filters';

import { FilterBar } from './filter-bar';
import type { ExerciseSearch } from './use-exercise-search';

export function SearchControls({ search }: { search: ExerciseSearch }) {
  const { t } = useTranslation();
  const resultCount = search.results.length;
  return (
    <View>
      <View className="px-4 pb-3">
        <SearchField
          label={t('catalog.searchLabel')}
          placeholder={t('catalog.searchPlaceholder', { count: search.listedCount })}
          value={search.text}
          onChangeText={search.setText}
        />
      </View>
      <FilterBar search={search} />
      {resultCount > 0 && (
        <View className="min-h-11 flex-row items-center justify-between pe-2 ps-4">
          <Text aria-live="polite" variant="secondary" color="muted" className="shrink">
            {t('common.exerciseCount', { count: resultCount })}
          </Text>
          {hasActiveFilters(search.filters) && (
            <Button
              variant="text"
              size="small"
              label={t('catalog.filters.clearAll')}
              onPress={() => search.setFilters(NO_FILTERS)}
            />
          )}
        </View>
      )}
    </View>
  );
}
