import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useSyncRefreshControl } from '@/hooks/use-sync-refresh-control';

import { ExerciseRow } from './exercise-row';
import { ExerciseBrowser } from './search/exercise-browser';
import { useExerciseSearch } from './search/use-exercise-search';

export function CatalogScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useExerciseSearch({ includesArchived: true });
  const refreshControl = useSyncRefreshControl();

  const openDetail = useCallback(
    (exerciseId: string) => navigation.navigate('ExerciseDetail', { exerciseId }),
    [navigation],
  );
  const createExercise = () =>
    navigation.navigate('CustomExerciseEditor', { initialName: search.text.trim() });

  return (
    <Screen isTab>
      <TabHeader
        title={t('common.tabs.Catalog')}
        action={
          <IconButton icon="plus" label={t('catalog.createExercise')} onPress={createExercise} />
        }
      />
      <ExerciseBrowser
        search={search}
        onCreate={createExercise}
        data={search.results}
        renderItem={({ item }) => <ExerciseRow exercise={item} onOpen={openDetail} />}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
