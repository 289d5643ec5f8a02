import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsAccountLoading, useSyncStatus } from '@/hooks/use-account';

export function UnscheduledDay({ isToday }: { isToday: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLoadedAccount = useSyncStatus('hasLoadedAccount');
  if (useIsAccountLoading()) return <Skeleton />;

  return (
    <EmptyState
      picture={{ illustration: 'squat' }}
      title={t(isToday ? 'today.noWorkoutToday' : 'today.noWorkoutThatDay')}
      message={t(hasLoadedAccount ? 'today.emptyMessage' : 'today.notLoadedMessage')}
      action={{
        label: t('today.createWorkout'),
        icon: 'plus',
        onPress: () => navigation.navigate('WorkoutEditor'),
      }}
      secondaryAction={{
        label: t('today.browsePlans'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Programs' }),
      }}
    />
  );
}
