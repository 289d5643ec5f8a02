import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useTextValidators } from '@/hooks/use-text-validators';
import type { Workout } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import { saveWorkout } from '@/lib/db/planning/workout-repository';
import type { Draft } from '@/lib/db/synced-rows';

export function useWorkoutForm(initialWorkout: Draft<Workout>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { validateName } = useTextValidators(limits.workout.nameLength);
  const saving = useDatabaseMutation(saveWorkout);

  const form = useForm({
    defaultValues: initialWorkout,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    validators: {
      onDynamic: ({ value }) => {
        const name = validateName({ value: value.name });
        const exercises =
          value.exercises.length === 0 ? t('workouts.editor.exerciseRequired') : undefined;
        return name || exercises ? { fields: { name, exercises } } : undefined;
      },
    },
    onSubmit: ({ value }) =>
      saving.mutate({ ...value, name: value.name.trim() }, { onSuccess: leaveAfterSave }),
  });
  const allowLeaving = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));

  function leaveAfterSave() {
    allowLeaving();
    showToast(t('workouts.saved'));
    navigation.goBack();
  }

  return { form, isSaving: saving.isPending || saving.isSuccess };
}
