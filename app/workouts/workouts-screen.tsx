import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/sync-banner';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsAccountLoading } from '@/hooks/use-account';

import { useWorkoutLibrary } from './use-workout-library';
import { WorkoutList } from './workout-list';

function NoWorkouts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsAccountLoading()) return <Skeleton />;
  return (
    <EmptyState
      picture={{ illustration: 'deadlift' }}
      title={t('workouts.emptyTitle')}
      message={t('workouts.emptyMessage')}
      action={{
        label: t('workouts.createWorkout'),
        icon: 'plus',
        onPress: () => navigation.navigate('WorkoutEditor'),
      }}
      secondaryAction={{
        label: t('workouts.browsePlans'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Programs' }),
      }}
    />
  );
}

export function WorkoutsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const libraryQuery = useWorkoutLibrary();
  const library = libraryQuery.data;
  return (
    <Screen isTab>
      <TabHeader
        title={t('common.tabs.Workouts')}
        action={
          <IconButton
            icon="plus"
            label={t('workouts.newWorkout')}
            onPress={() => navigation.navigate('WorkoutEditor')}
          />
        }
      />
      <SyncBanner className="mx-4 mb-3" />
      {library && library.workouts.length > 0 ? (
        <WorkoutList {...library} />
      ) : (
        <ScreenBody>
          <QueryView query={libraryQuery}>{() => <NoWorkouts />}</QueryView>
        </ScreenBody>
      )}
    </Screen>
  );
}
