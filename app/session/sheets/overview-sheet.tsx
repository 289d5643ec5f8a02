import { useTranslation } from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { Button } from '@/components/ui/button';
import { DRAG_LIST_PROPS } from '@/components/ui/drag-handle';
import { Sheet, SheetFooter } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { canAddExercise } from '@/lib/domain/session/plan-transitions';
import { getEntryProgress } from '@/lib/domain/session/session-selectors';
import { isInProgress } from '@/lib/domain/session/session-time';

import { useExerciseChanges } from '../use-exercise-changes';
import { useSessionRunner } from '../use-session';
import { OverviewRow } from './overview-row';
import type { SheetsProps } from './use-sheet-stack';

export function OverviewSheet({ state, sheetStack }: SheetsProps) {
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const { addExercises } = useExerciseChanges(state);
  const { plan, workoutName } = state.session;
  const close = () => sheetStack.closeSheet('overview');

  function moveExercise(fromIndex: number, toIndex: number) {
    const position = plan[fromIndex]?.position;
    if (position === undefined || fromIndex === toIndex) return;
    void dispatch({ type: 'move_exercise', position, toIndex });
  }

  async function goToExercise(position: number) {
    if (await dispatch({ type: 'go_to_exercise', position })) close();
  }

  return (
    <Sheet
      isOpen={isInProgress(state) && sheetStack.findSheet('overview') !== undefined}
      onClose={close}
      title={workoutName ?? t('common.freeWorkout')}
    >
      <DraggableFlatList
        data={getEntryProgress(state)}
        keyExtractor={({ entry }) => String(entry.position)}
        containerStyle={{ flexShrink: 1 }}
        {...DRAG_LIST_PROPS}
        initialNumToRender={plan.length}
        onDragEnd={({ from, to }) => moveExercise(from, to)}
        ListEmptyComponent={
          <Text color="muted" className="px-4">
            {t('session.idle.emptyMessage')}
          </Text>
        }
        renderItem={({ item, drag, isActive }) => {
          const index = plan.indexOf(item.entry);
          return (
            <OverviewRow
              state={state}
              progress={item}
              isDragging={isActive}
              onOpenSheet={sheetStack.openSheet}
              onPress={() => goToExercise(item.entry.position)}
              onDragStart={drag}
              onMove={(offset) => moveExercise(index, index + offset)}
            />
          );
        }}
      />
      <SheetFooter>
        <Button
          label={t('session.overview.addExercise')}
          icon="plus"
          variant="dashed"
          isDisabled={!canAddExercise(state)}
          onPress={addExercises}
          className="flex-1 px-2"
        />
        <Button label={t('common.done')} onPress={close} className="px-6" />
      </SheetFooter>
    </Sheet>
  );
}
