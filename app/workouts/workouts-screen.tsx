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

const LOADING_VIEW = (
  <ScreenBody>
    <Skeleton />
  </ScreenBody>
);

function NoWorkouts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsAccountLoading()) return LOADING_VIEW;
  return (
    <ScreenBody>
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
    </ScreenBody>
  );
}

export function WorkoutsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const libraryQuery = useWorkoutLibrary();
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
      <QueryView query={libraryQuery} skeleton={LOADING_VIEW}>
        {(library) => (library.workouts.length > 0 ? <WorkoutList {...library} /> : <NoWorkouts />)}
      </QueryView>
    </Screen>
  );
}
