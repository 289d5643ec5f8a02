import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SheetBody, SheetFooter } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { getWorkoutColor } from '@/components/workout-color';
import type { Workout } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import { listWorkoutsByProgram } from '@/lib/domain/workout/workout-groups';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { useWorkoutLibrary } from './use-workout-library';

interface WorkoutChoiceProps {
  workout: Workout;
  programName: string | undefined;
  onPress: () => void;
}

function WorkoutChoice({ workout, programName, onPress }: WorkoutChoiceProps) {
  const { t } = useTranslation();
  const { max } = limits.workout.exerciseCount;
  const count = workout.exercises.length;
  const isFull = count >= max;
  const size = isFull ? t('workouts.addTo.full', { max }) : t('common.exerciseCount', { count });
  return (
    <ListRow
      title={workout.name}
      subtitle={joinDetails(programName, size)}
      startAccessory={
        <View
          className="h-9 w-1 rounded-full"
          style={{ backgroundColor: getWorkoutColor(workout.id) }}
        />
      }
      onPress={isFull ? undefined : onPress}
    />
  );
}

/** The content of a sheet that asks which workout to add an exercise to. */
export function WorkoutChoices({ onChoose }: { onChoose: (choice: Workout | 'new') => void }) {
  const { t } = useTranslation();
  const libraryQuery = useWorkoutLibrary();
  return (
    <>
      <SheetBody>
        <QueryView query={libraryQuery} skeleton={<Skeleton rowCount={1} />}>
          {({ workouts, programs }) =>
            workouts.length === 0 ? (
              <Text color="secondary">{t('workouts.addTo.noWorkouts')}</Text>
            ) : (
              listWorkoutsByProgram(workouts, programs).map(({ workout, program }) => (
                <WorkoutChoice
                  key={workout.id}
                  workout={workout}
                  programName={program?.name}
                  onPress={() => onChoose(workout)}
                />
              ))
            )
          }
        </QueryView>
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('workouts.newWorkout')}
          variant="dashed"
          icon="plus"
          className="flex-1"
          onPress={() => onChoose('new')}
        />
      </SheetFooter>
    </>
  );
}
