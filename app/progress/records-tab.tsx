import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { ListGroup } from '@/components/ui/list-group';
import { RecyclingList } from '@/components/ui/recycling-list';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useSyncRefreshControl } from '@/hooks/use-sync-refresh-control';

import { BestRow } from './best-row';
import { ExerciseLink } from './exercise-link';
import { useExerciseBests } from './use-exercise-bests';
import { useExerciseMatches } from './use-exercise-matches';

export function RecordsTab() {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const { query, exerciseBests } = useExerciseBests();
  const [searchText, setSearchText] = useState('');
  const matchingIds = useExerciseMatches(searchText);
  return (
    <View className="flex-1 gap-3 px-4">
      <SearchField
        label={t('progress.searchExercises')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query}>
        {() => (
          <RecyclingList
            data={exerciseBests.filter((item) => matchingIds?.includes(item.exerciseId) ?? true)}
            keyExtractor={({ exerciseId }) => exerciseId}
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
            ListEmptyComponent={
              <Text color="muted" className="py-6 text-center">
                {t(matchingIds ? 'progress.noMatchingExercises' : 'progress.records.emptyMessage')}
              </Text>
            }
            renderItem={({ item: { exerciseId, bests } }) => (
              <View className="pb-3">
                <ListGroup>
                  <ExerciseLink exerciseId={exerciseId} />
                  {bests.map((best) => (
                    <BestRow key={best.type} best={best} />
                  ))}
                </ListGroup>
              </View>
            )}
          />
        )}
      </QueryView>
    </View>
  );
}
