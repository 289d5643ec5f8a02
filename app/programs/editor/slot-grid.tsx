import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { askConfirmation } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { WEEKDAYS } from '@/lib/domain/local-date';
import { listWeekNumbers } from '@/lib/domain/program/program-calendar';
import {
  assignCell,
  copyWeekForward,
  countLostSlots,
  findSlot,
  type GridCell,
  type GridSlot,
} from '@/lib/domain/program/program-grid';

import type { Library } from '../use-program-library';
import { SlotCell } from './slot-cell';
import { SlotWorkoutSheet } from './slot-workout-sheet';

interface SlotGridProps {
  weeks: number;
  slots: readonly GridSlot[];
  programId: string | null;
  library: Library;
  onChange: (slots: GridSlot[]) => void;
}

interface WeekRowProps extends SlotGridProps {
  week: number;
  onCellPress: (cell: GridCell) => void;
}

function WeekRow({ week, weeks, slots, library, onChange, onCellPress }: WeekRowProps) {
  const { t } = useTranslation();
  const hasSlots = slots.some((slot) => slot.week === week);

  function getWorkout(cell: GridCell) {
    const id = findSlot(slots, cell)?.workoutId;
    if (id === undefined) return null;
    return (
      library.workouts.find((workout) => workout.id === id) ?? {
        id,
        name: t('programs.unknownWorkout'),
      }
    );
  }

  async function copyWeek() {
    const newSlots = copyWeekForward(slots, week, weeks);
    const count = countLostSlots(slots, newSlots);
    const isConfirmed =
      count === 0 ||
      (await askConfirmation({
        title: t('programs.editor.copyTitle', { week }),
        message: t('programs.editor.copyMessage', { count }),
        confirmLabel: t('programs.editor.replace'),
      }));
    if (isConfirmed) onChange(newSlots);
  }

  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-2">
        <Text role="heading" variant="rowCompact" className="shrink-0">
          {t('programs.week', { week })}
        </Text>
        {hasSlots && week < weeks && (
          <Button
            label={t('programs.editor.copy')}
            accessibilityLabel={t('programs.editor.copyNamed', { week })}
            icon="arrow-down"
            variant="text"
            size="small"
            className="-me-2 shrink"
            onPress={copyWeek}
          />
        )}
      </View>
      <View className="-mx-0.5 flex-row">
        {WEEKDAYS.map((weekday) => (
          <SlotCell
            key={weekday}
            cell={{ week, weekday }}
            workout={getWorkout({ week, weekday })}
            onPress={() => onCellPress({ week, weekday })}
          />
        ))}
      </View>
    </View>
  );
}

export function SlotGrid(props: SlotGridProps) {
  const { t } = useTranslation();
  const { weeks, slots, programId, library, onChange } = props;
  const [openCell, setOpenCell] = useState<GridCell | null>(null);

  function assignOpenCell(workoutId: string | null) {
    if (openCell) onChange(assignCell(slots, openCell, workoutId));
    setOpenCell(null);
  }

  return (
    <View className="gap-1.5">
      <Text variant="secondary" color="muted">
        {t('programs.editor.gridHint')}
      </Text>
      {listWeekNumbers(weeks).map((week) => (
        <WeekRow key={week} week={week} onCellPress={setOpenCell} {...props} />
      ))}
      <SlotWorkoutSheet
        cell={openCell}
        workoutId={(openCell && findSlot(slots, openCell)?.workoutId) ?? null}
        programId={programId}
        library={library}
        onSelect={assignOpenCell}
        onClose={() => setOpenCell(null)}
      />
    </View>
  );
}
