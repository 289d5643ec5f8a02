import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet, SheetBody, SheetFooter } from '@/components/ui/sheet';
import { WorkoutDot } from '@/components/workout-dot';
import { useFormatters } from '@/hooks/use-formatters';
import type { GridCell } from '@/lib/domain/program/program-grid';
import { listWorkoutsByProgram } from '@/lib/domain/workout/workout-groups';
import { joinDetails } from '@/lib/i18n/set-formatters';

import type { Library } from '../use-program-library';

interface SlotWorkoutSheetProps {
  /** Null closes the sheet. */
  cell: GridCell | null;
  workoutId: string | null;
  programId: string | null;
  library: Library;
  onSelect: (workoutId: string | null) => void;
  onClose: () => void;
}

export function SlotWorkoutSheet(props: SlotWorkoutSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday } = useFormatters();
  const { cell, workoutId, programId, library, onSelect, onClose } = props;
  const title = cell
    ? t('programs.editor.cell', { week: cell.week, weekday: formatWeekday(cell.weekday, 'long') })
    : '';
  const allChoices = listWorkoutsByProgram(library.workouts, library.programs);
  const choices = [
    ...allChoices.filter(({ program }) => program?.id === programId),
    ...allChoices.filter(({ program }) => program?.id !== programId),
  ];

  return (
    <Sheet isOpen={cell !== null} onClose={onClose} title={title}>
      <SheetBody>
        <OptionRow
          title={t('programs.editor.rest')}
          startAccessory={<Icon name="weather-night" color="muted" />}
          isSelected={workoutId === null}
          onPress={() => onSelect(null)}
        />
        {choices.map(({ workout, program }) => (
          <OptionRow
            key={workout.id}
            title={workout.name}
            subtitle={joinDetails(
              program?.name,
              t('common.exerciseCount', { count: workout.exercises.length }),
            )}
            startAccessory={<WorkoutDot workoutId={workout.id} />}
            isSelected={workout.id === workoutId}
            onPress={() => onSelect(workout.id)}
          />
        ))}
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('today.createWorkout')}
          icon="plus"
          variant="dashed"
          className="flex-1"
          onPress={() => {
            onClose();
            navigation.navigate('WorkoutEditor');
          }}
        />
      </SheetFooter>
    </Sheet>
  );
}
