import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartWorkout } from '@/app/programs/use-start-workout';
import { useStartSession } from '@/app/session/use-start-session';
import { useWorkoutLibrary } from '@/app/workouts/use-workout-library';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet, SheetBody } from '@/components/ui/sheet';
import { WorkoutDot } from '@/components/workout-dot';
import { listWorkoutsByProgram } from '@/lib/domain/workout/workout-groups';
import { joinDetails } from '@/lib/i18n/set-formatters';

/** Starts an empty session, or any workout whether or not it is scheduled. */
export function OtherWorkoutButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSession = useStartSession();
  const startWorkout = useStartWorkout();
  const { data: library } = useWorkoutLibrary();
  const [isOpen, setIsOpen] = useState(false);

  const closeSheetBefore = (action: () => void) => () => {
    setIsOpen(false);
    action();
  };

  if (!library) return null;
  if (library.workouts.length === 0) {
    return (
      <Button
        label={t('today.startEmpty')}
        icon="lightning-bolt"
        variant="dashed"
        onPress={() => startSession({ isEmpty: true })}
      />
    );
  }
  return (
    <>
      <Button
        label={t('today.otherWorkout')}
        icon="lightning-bolt"
        variant="dashed"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('today.otherWorkout')}>
        <SheetBody>
          <ListRow
            title={t('today.startEmpty')}
            subtitle={t('today.startEmptyHint')}
            icon="lightning-bolt"
            onPress={closeSheetBefore(() => startSession({ isEmpty: true }))}
          />
          <ListRow
            title={t('today.createWorkout')}
            icon="plus"
            onPress={closeSheetBefore(() => navigation.navigate('WorkoutEditor'))}
          />
          <Divider />
          {listWorkoutsByProgram(library.workouts, library.programs).map(({ workout, program }) => (
            <ListRow
              key={workout.id}
              title={workout.name}
              subtitle={joinDetails(
                program?.name,
                t('common.exerciseCount', { count: workout.exercises.length }),
              )}
              startAccessory={<WorkoutDot workoutId={workout.id} />}
              endAccessory={<Icon name="play" color="accent" />}
              onPress={closeSheetBefore(() => startWorkout(workout.id))}
            />
          ))}
        </SheetBody>
      </Sheet>
    </>
  );
}
