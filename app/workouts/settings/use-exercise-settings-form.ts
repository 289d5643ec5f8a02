import { useForm, useStore } from '@tanstack/react-form';

import { useSheetDiscardGuard } from '@/components/ui/discard-changes';
import { useExercise } from '@/hooks/use-exercises';
import { useLoadField } from '@/hooks/use-load-field';
import { useServices } from '@/hooks/use-services';
import { useTextValidators } from '@/hooks/use-text-validators';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import { isInRange, type NumberRange } from '@/lib/domain/number-input';
import type { ExerciseSettings } from '@/lib/domain/workout/workout-editing';

const { sets, reps, targetSec, restSec, warmupSetCount, noteLength } = limits.workoutExercise;

/** `effort` is the reps of a set, or its seconds if it is timed. `load` is in the lifter's unit. */
type NumberName = 'sets' | 'effort' | 'load' | 'restSec' | 'repsMax' | 'warmupSetCount';
type NumberValues = Record<NumberName, number | null>;

export function useExerciseSettingsForm(
  initial: ExerciseSettings,
  onSave: (settings: ExerciseSettings) => void,
) {
  const { clock } = useServices();
  const saved = initial.exercise;
  const exercise = useExercise(saved.exerciseId);
  const loadField = useLoadField(exercise);
  const { validateOptionalText } = useTextValidators(noteLength);
  const isTimed = saved.reps === null;

  const numbers: NumberValues = {
    sets: saved.sets,
    effort: saved.reps ?? saved.targetSec,
    load: loadField.toFieldValue(saved.loadKg),
    restSec: saved.restSec,
    repsMax: saved.repsMax,
    warmupSetCount: saved.warmupSetCount,
  };
  const form = useForm({
    defaultValues: {
      ...numbers,
      joinsPrevious: initial.joinsPrevious,
      progressionEnabled: saved.progressionEnabled,
      note: saved.note ?? '',
    },
  });
  const values = useStore(form.store, (state) => state.values);
  useSheetDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));

  const ranges: Record<NumberName, NumberRange> = {
    sets,
    effort: isTimed ? targetSec : reps,
    load: loadField.range,
    restSec,
    repsMax: {
      ...reps,
      min: isInRange(values.effort, reps) ? Number(values.effort) : reps.min,
      isOptional: true,
    },
    warmupSetCount,
  };
  const isValid = (name: NumberName) => isInRange(values[name], ranges[name]);
  const noteError = validateOptionalText({ value: values.note });
  const hasAdvancedError = !isValid('repsMax') || !isValid('warmupSetCount') || Boolean(noteError);
  const canSave =
    !hasAdvancedError && (['sets', 'effort', 'load', 'restSec'] as const).every(isValid);

  function toWorkoutExercise(): WorkoutExercise {
    const loadKg = loadField.toStoredLoad(values.load, saved.loadKg);
    return {
      ...saved,
      sets: Number(values.sets),
      reps: isTimed ? null : values.effort,
      targetSec: isTimed ? values.effort : null,
      repsMax: values.repsMax === values.effort ? null : values.repsMax,
      loadKg,
      loadEditedAt: loadKg === saved.loadKg ? saved.loadEditedAt : clock.getNow().toISOString(),
      restSec: Number(values.restSec),
      warmupSetCount: Number(values.warmupSetCount),
      progressionEnabled: values.progressionEnabled,
      note: values.note.trim() || null,
    };
  }

  return {
    exercise,
    isTimed,
    values,
    noteError,
    hasAdvancedError,
    canSave,
    loadStep: loadField.step,
    setValue: form.setFieldValue,
    getStepperProps: (name: NumberName) => ({
      value: values[name],
      range: ranges[name],
      onChange: (value: number | null) => form.setFieldValue(name, value),
    }),
    saveSettings: () =>
      onSave({ exercise: toWorkoutExercise(), joinsPrevious: values.joinsPrevious }),
  };
}

export type ExerciseSettingsFormState = ReturnType<typeof useExerciseSettingsForm>;
