import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { zDifficulty, zEquipment, zMuscle } from '@/lib/api/generated/zod.gen';

import { FilterChip } from './filter-chip';
import type { ExerciseSearch } from './use-exercise-search';

export function FilterBar({ search }: { search: ExerciseSearch }) {
  const { t } = useTranslation();
  const { filters, setFilters } = search;
  const resultCount = search.results.length;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {search.hasCustomExercises && (
        <Chip
          label={t('catalog.filters.custom')}
          isSelected={filters.isCustomOnly}
          onPress={() => setFilters({ ...filters, isCustomOnly: !filters.isCustomOnly })}
        />
      )}
      <FilterChip
        title={t('catalog.filters.muscles')}
        options={zMuscle.options}
        selected={filters.muscles}
        getLabel={(muscle) => t(`common.muscles.${muscle}`)}
        resultCount={resultCount}
        onChange={(muscles) => setFilters({ ...filters, muscles })}
      />
      <FilterChip
        title={t('catalog.filters.difficulties')}
        options={zDifficulty.options}
        selected={filters.difficulties}
        getLabel={(difficulty) => t(`common.difficulties.${difficulty}`)}
        resultCount={resultCount}
        onChange={(difficulties) => setFilters({ ...filters, difficulties })}
      />
      <FilterChip
        title={t('catalog.filters.equipment')}
        options={zEquipment.options}
        selected={filters.equipment}
        getLabel={(item) => t(`common.equipment.${item}`)}
        resultCount={resultCount}
        onChange={(equipment) => setFilters({ ...filters, equipment })}
      />
    </ScrollView>
  );
}
