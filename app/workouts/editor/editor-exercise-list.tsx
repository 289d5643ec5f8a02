import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { DRAG_LIST_PROPS } from '@/components/ui/drag-handle';
import { FieldError } from '@/components/ui/field-error';
import { SectionLabel } from '@/components/ui/section-label';
import { useFormatters } from '@/hooks/use-formatters';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import {
  applyExerciseSettings,
  isJoinedToPrevious,
  moveExercise,
  removeExercise,
} from '@/lib/domain/workout/workout-editing';
import { estimateWorkout } from '@/lib/domain/workout/workout-estimate';

import { ExerciseSettingsSheet } from '../settings/exercise-settings-sheet';
import { AddExerciseButton } from './add-exercise-button';
import { EditorExerciseRow } from './editor-exercise-row';

interface EditorExerciseListProps {
  header: ReactNode;
  exercises: WorkoutExercise[];
  error: string | undefined;
  onChange: (exercises: WorkoutExercise[]) => void;
}

export function EditorExerciseList({
  header,
  exercises,
  error,
  onChange,
}: EditorExerciseListProps) {
  const { t } = useTranslation();
  const { formatEstimate } = useFormatters();
  const [editedId, setEditedId] = useState<string | null>(null);
  const estimate = exercises.length > 0 ? formatEstimate(estimateWorkout(exercises)) : undefined;

  function applyAndClose(changedExercises: WorkoutExercise[]) {
    onChange(changedExercises);
    setEditedId(null);
  }

  return (
    <>
      <DraggableFlatList
        data={exercises}
        keyExtractor={({ id }) => id}
        containerStyle={{ flex: 1 }}
        {...DRAG_LIST_PROPS}
        initialNumToRender={limits.workout.exerciseCount.max}
        keyboardShouldPersistTaps="handled"
        onDragEnd={({ from, to }) => onChange(moveExercise(exercises, from, to))}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2">
            {header}
            <SectionLabel title={t('workouts.editor.exercises')} detail={estimate} />
          </View>
        }
        ListFooterComponent={
          <View className="gap-2 px-4 pb-6 pt-1">
            <AddExerciseButton
              exerciseCount={exercises.length}
              onAdd={(added) => onChange([...exercises, ...added])}
            />
            <FieldError message={error} />
          </View>
        }
        renderItem={({ item, drag, isActive }) => {
          const index = exercises.indexOf(item);
          return (
            <EditorExerciseRow
              workoutExercise={item}
              joinsPrevious={isJoinedToPrevious(exercises, index)}
              isDragging={isActive}
              onPress={() => setEditedId(item.id)}
              onDragStart={drag}
              onMove={(offset) => onChange(moveExercise(exercises, index, index + offset))}
            />
          );
        }}
      />
      <ExerciseSettingsSheet
        exercises={exercises}
        workoutExercise={exercises.find(({ id }) => id === editedId) ?? null}
        onSave={(settings) => applyAndClose(applyExerciseSettings(exercises, settings))}
        onRemove={(id) => applyAndClose(removeExercise(exercises, id))}
        onClose={() => setEditedId(null)}
      />
    </>
  );
}
