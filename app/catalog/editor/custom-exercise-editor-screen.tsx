import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SectionLabel } from '@/components/ui/section-label';
import { TextField } from '@/components/ui/text-field';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import { useServices } from '@/hooks/use-services';
import { zEquipment, zMuscle } from '@/lib/api/generated/zod.gen';
import { toggleValue } from '@/lib/collections';
import type { CustomExerciseEdit } from '@/lib/db/exercise/custom-exercise-edits';
import {
  EXERCISE_USAGE_TABLES,
  isExerciseInUse,
} from '@/lib/db/exercise/exercise-usage-repository';

import { OptionChips } from '../option-chips';
import { ArchiveButton } from './archive-button';
import { TrackingTypeField } from './tracking-type-field';
import { useCustomExerciseForm } from './use-custom-exercise-form';

type EditorProps = ScreenProps<'CustomExerciseEditor'>;

function useInitialValues(params: EditorProps['route']['params']): CustomExerciseEdit {
  const { createId } = useServices();
  const { getExercise } = useExercises();
  const [initialValues] = useState((): CustomExerciseEdit => {
    if (params.exerciseId) {
      const { id, name, primaryMuscle, equipment, trackingType } = getExercise(params.exerciseId);
      return { id, name, primaryMuscle, equipment, trackingType };
    }
    return {
      id: params.newExerciseId ?? createId(),
      name: params.initialName ?? '',
      primaryMuscle: null,
      equipment: [],
      trackingType: 'weight_reps',
    };
  });
  return initialValues;
}

export function CustomExerciseEditorScreen({ navigation, route: { params } }: EditorProps) {
  const { t } = useTranslation();
  const initialValues = useInitialValues(params);
  const exerciseId = initialValues.id;
  const isNew = params.exerciseId === undefined;
  const leaveAfterSave = () =>
    isNew && !params.newExerciseId
      ? navigation.replace('ExerciseDetail', { exerciseId })
      : navigation.goBack();
  const { form, nameInputRef, validateName, allowLeaving, isSaving } = useCustomExerciseForm(
    initialValues,
    leaveAfterSave,
  );
  const { data: isInUse = !isNew } = useDatabaseQuery({
    key: ['exercise-in-use', exerciseId],
    tables: EXERCISE_USAGE_TABLES,
    read: (db) => isExerciseInUse(db, exerciseId),
  });

  return (
    <Screen>
      <Header
        dismissal="close"
        title={t(isNew ? 'catalog.editor.newTitle' : 'catalog.editor.editTitle')}
        action={
          <Button
            variant="text"
            label={t('common.save')}
            isDisabled={isSaving}
            onPress={() => form.handleSubmit()}
          />
        }
      />
      <ScreenBody>
        <form.Field name="name" validators={{ onDynamic: validateName }}>
          {(field) => (
            <TextField
              ref={nameInputRef}
              label={t('catalog.editor.name')}
              placeholder={t('catalog.editor.namePlaceholder')}
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChangeText={field.handleChange}
              autoCapitalize="words"
              enterKeyHint="done"
            />
          )}
        </form.Field>
        <form.Field name="trackingType">
          {({ state, handleChange }) => (
            <TrackingTypeField value={state.value} isLocked={isInUse} onChange={handleChange} />
          )}
        </form.Field>
        <SectionLabel title={t('catalog.editor.muscle')} />
        <form.Field name="primaryMuscle">
          {({ state, handleChange }) => (
            <OptionChips
              role="radio"
              options={zMuscle.options}
              selected={state.value ? [state.value] : []}
              getLabel={(muscle) => t(`common.muscles.${muscle}`)}
              onPress={(muscle) => handleChange(muscle === state.value ? null : muscle)}
            />
          )}
        </form.Field>
        <SectionLabel title={t('catalog.detail.equipment')} />
        <form.Field name="equipment">
          {({ state, handleChange }) => (
            <OptionChips
              options={zEquipment.options}
              selected={state.value}
              getLabel={(item) => t(`common.equipment.${item}`)}
              onPress={(item) => handleChange(toggleValue(state.value, item))}
            />
          )}
        </form.Field>
        {!isNew && (
          <ArchiveButton
            exerciseId={exerciseId}
            onArchived={() => {
              allowLeaving();
              navigation.goBack();
            }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
