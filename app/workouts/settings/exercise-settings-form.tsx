import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SheetBody, SheetFooter } from '@/components/ui/sheet';
import { StepperRow } from '@/components/ui/stepper-row';
import { useFormatters } from '@/hooks/use-formatters';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import { HOLD_STEP_SEC, REST_STEP_SEC } from '@/lib/domain/set/set-values';
import { isJoinedToPrevious, type ExerciseSettings } from '@/lib/domain/workout/workout-editing';

import { AdvancedExerciseSettings } from './advanced-exercise-settings';
import { useExerciseSettingsForm } from './use-exercise-settings-form';

export interface ExerciseSettingsFormProps {
  /** The workout's exercises. `workoutExercise` is one of them, or is about to be appended. */
  exercises: readonly WorkoutExercise[];
  workoutExercise: WorkoutExercise;
  onSave: (settings: ExerciseSettings) => void;
  onRemove?: (id: string) => void;
}

export function ExerciseSettingsForm(props: ExerciseSettingsFormProps) {
  const { exercises, workoutExercise, onSave, onRemove } = props;
  const { t } = useTranslation();
  const { formatLoadHint } = useFormatters();
  const index = exercises.includes(workoutExercise)
    ? exercises.indexOf(workoutExercise)
    : exercises.length;
  const form = useExerciseSettingsForm(
    { exercise: workoutExercise, joinsPrevious: isJoinedToPrevious(exercises, index) },
    onSave,
  );
  const seconds = t('workouts.settings.seconds');
  const effortProps = form.isTimed
    ? { label: t('workouts.settings.time'), hint: seconds, step: HOLD_STEP_SEC }
    : { label: t('workouts.settings.reps') };

  return (
    <>
      <SheetBody>
        <StepperRow label={t('workouts.settings.sets')} {...form.getStepperProps('sets')} />
        <StepperRow {...effortProps} {...form.getStepperProps('effort')} />
        <StepperRow
          label={t('workouts.settings.load')}
          hint={form.values.load === null ? t('common.bodyweight') : formatLoadHint(form.exercise)}
          step={form.loadStep}
          placeholder="–"
          {...form.getStepperProps('load')}
        />
        <StepperRow
          label={t('workouts.settings.rest')}
          hint={seconds}
          step={REST_STEP_SEC}
          {...form.getStepperProps('restSec')}
        />
        <AdvancedExerciseSettings
          form={form}
          previousExerciseId={exercises[index - 1]?.exerciseId}
        />
      </SheetBody>
      <SheetFooter>
        {onRemove && (
          <Button
            label={t('common.remove')}
            variant="destructive"
            className="px-6"
            onPress={() => onRemove(workoutExercise.id)}
          />
        )}
        <Button
          label={t('common.save')}
          className="flex-1"
          isDisabled={!form.canSave}
          onPress={form.saveSettings}
        />
      </SheetFooter>
    </>
  );
}
