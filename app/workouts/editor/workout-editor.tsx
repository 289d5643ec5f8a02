import { useField } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { TextField } from '@/components/ui/text-field';
import type { Workout } from '@/lib/api/generated/types.gen';
import type { Draft } from '@/lib/db/synced-rows';

import { useIsAddingExercises } from './add-exercise-button';
import { EditorExerciseList } from './editor-exercise-list';
import { useWorkoutForm } from './use-workout-form';
import { WeekdayChips } from './weekday-chips';

interface WorkoutEditorProps {
  title: string;
  initialWorkout: Draft<Workout>;
}

export function WorkoutEditor({ title, initialWorkout }: WorkoutEditorProps) {
  const { t } = useTranslation();
  const { form, isSaving } = useWorkoutForm(initialWorkout);
  const isAddingExercises = useIsAddingExercises();
  const exercisesField = useField({ form, name: 'exercises' });

  const nameField = (
    <form.Field name="name">
      {(field) => (
        <TextField
          label={t('workouts.editor.name')}
          placeholder={t('workouts.editor.namePlaceholder')}
          enterKeyHint="done"
          value={field.state.value}
          error={field.state.meta.errors[0]}
          onChangeText={field.handleChange}
        />
      )}
    </form.Field>
  );
  const weekdaysField = (
    <View className="gap-2">
      <SectionLabel title={t('workouts.editor.days')} />
      <form.Field name="weekdays">
        {(field) => <WeekdayChips weekdays={field.state.value} onChange={field.handleChange} />}
      </form.Field>
    </View>
  );

  return (
    <Screen>
      <Header
        title={title}
        dismissal="close"
        action={
          <Button
            label={t('common.save')}
            variant="text"
            isDisabled={isSaving || isAddingExercises}
            onPress={() => form.handleSubmit()}
          />
        }
      />
      {/* The name stays in view, so that its error shows however far the list is scrolled. */}
      <View className="px-4 pb-3">{nameField}</View>
      <EditorExerciseList
        header={weekdaysField}
        exercises={exercisesField.state.value}
        error={exercisesField.state.meta.errors[0]}
        onChange={exercisesField.handleChange}
      />
    </Screen>
  );
}
