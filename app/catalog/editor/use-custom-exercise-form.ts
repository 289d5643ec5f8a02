import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useExercises } from '@/hooks/use-exercises';
import { useTextValidators } from '@/hooks/use-text-validators';
import { limits } from '@/lib/api/limits';
import {
  applyCustomExerciseEdit,
  type CustomExerciseEdit,
} from '@/lib/db/exercise/custom-exercise-edits';
import { findDuplicateExercise } from '@/lib/domain/exercise/custom-exercise-name';

export function useCustomExerciseForm(initialValues: CustomExerciseEdit, onSaved: () => void) {
  const { t } = useTranslation();
  const { exercises } = useExercises();
  const textValidators = useTextValidators(limits.customExercise.nameLength);
  const saving = useDatabaseMutation(applyCustomExerciseEdit);
  const nameInputRef = useRef<TextInput>(null);

  const form = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    // Focusing scrolls the field and its error into view.
    onSubmitInvalid: () => nameInputRef.current?.focus(),
    onSubmit: ({ value }) => {
      const onSuccess = () => {
        allowLeaving();
        showToast(t('catalog.editor.saved'));
        onSaved();
      };
      saving.mutate({ ...value, name: value.name.trim() }, { onSuccess });
    },
  });
  const allowLeaving = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));

  function validateName({ value }: { value: string }) {
    const lengthError = textValidators.validateName({ value });
    if (lengthError) return lengthError;
    const duplicate = findDuplicateExercise(exercises, { id: initialValues.id, name: value });
    if (!duplicate) return undefined;
    return t(`catalog.editor.${duplicate.isListed ? 'nameTaken' : 'nameTakenByArchived'}`);
  }

  const isSaving = saving.isPending || saving.isSuccess;
  return { form, nameInputRef, validateName, allowLeaving, isSaving };
}
