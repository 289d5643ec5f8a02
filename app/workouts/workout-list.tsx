import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStartWorkout } from '@/app/programs/use-start-workout';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { RecyclingList } from '@/components/ui/recycling-list';
import { SectionLabel } from '@/components/ui/section-label';
import { useSyncRefreshControl } from '@/hooks/use-sync-refresh-control';
import type { Program, Workout } from '@/lib/api/generated/types.gen';
import { groupWorkouts } from '@/lib/domain/workout/workout-groups';

import { SwipeToDelete } from './swipe-to-delete';
import { useWorkoutActions } from './use-workout-actions';
import { WorkoutCard } from './workout-card';

interface WorkoutListProps {
  workouts: readonly Workout[];
  programs: readonly Program[];
}

export function WorkoutList({ workouts, programs }: WorkoutListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const refreshControl = useSyncRefreshControl();
  const { confirmAndDelete, duplicateWorkout } = useWorkoutActions(programs);
  const [menuWorkout, setMenuWorkout] = useState<Workout | null>(null);

  const groups = groupWorkouts(workouts, programs);
  const ownTitle = groups.length > 1 ? t('workouts.myWorkouts') : null;
  const items = groups.flatMap(({ program, workouts: members }) =>
    members.map((workout, index) => ({
      workout,
      groupTitle: index === 0 ? (program?.name ?? ownTitle) : null,
    })),
  );

  const getMenuActions = (workout: Workout): SheetAction[] => [
    {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('WorkoutEditor', { workoutId: workout.id }),
    },
    {
      label: t('workouts.duplicate'),
      icon: 'content-copy',
      onPress: () => duplicateWorkout(workout),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => confirmAndDelete(workout),
    },
  ];

  return (
    <>
      <RecyclingList
        data={items}
        keyExtractor={({ workout }) => workout.id}
        refreshControl={refreshControl}
        renderItem={({ item: { workout, groupTitle } }) => (
          <View className="gap-2 px-4 pb-3">
            {groupTitle && <SectionLabel title={groupTitle} />}
            <SwipeToDelete key={workout.id} onDelete={() => confirmAndDelete(workout)}>
              <WorkoutCard
                workout={workout}
                onStart={() => startWorkout(workout.id)}
                onShowOptions={() => setMenuWorkout(workout)}
                onDelete={() => confirmAndDelete(workout)}
              />
            </SwipeToDelete>
          </View>
        )}
      />
      <ActionSheet
        isOpen={menuWorkout !== null}
        title={menuWorkout?.name ?? ''}
        actions={menuWorkout ? getMenuActions(menuWorkout) : []}
        onClose={() => setMenuWorkout(null)}
      />
    </>
  );
}
