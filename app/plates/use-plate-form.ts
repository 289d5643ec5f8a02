import { useNavigation } from '@react-navigation/native';
import { evaluate, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useUpdateUser, useUser } from '@/hooks/use-user';
import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { isValidPlateSet, type PlateSetDraft } from '@/lib/domain/load/plate-editing';
import { STANDARD_PLATE_SETTINGS } from '@/lib/domain/load/plates';

/** Edits the plate sets of both units, one at a time, and saves them together. */
export function usePlateForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const [unit, setUnit] = useState(user.weightUnit);
  const savedSettings: Record<WeightUnit, PlateSetDraft> =
    user.plateSettings ?? STANDARD_PLATE_SETTINGS;
  const form = useForm({
    defaultValues: savedSettings,
    onSubmit: ({ value }) => savePlateSettings(value),
  });
  const drafts = useStore(form.store, ({ values }) => values);
  const allowLeaving = useDiscardGuard(!evaluate(drafts, savedSettings));

  function handleSaved() {
    allowLeaving();
    showToast(t('profile.plates.saved'));
    navigation.goBack();
  }

  function savePlateSettings({ kg, lb }: typeof savedSettings): void {
    // The invalid field shows its own error once its unit is displayed.
    if (!isValidPlateSet(kg)) return setUnit('kg');
    if (!isValidPlateSet(lb)) return setUnit('lb');
    const plateSettings = evaluate({ kg, lb }, STANDARD_PLATE_SETTINGS) ? null : { kg, lb };
    updateUser.mutate({ plateSettings }, { onSuccess: handleSaved });
  }

  const setDraft = (draft: PlateSetDraft) => form.setFieldValue(unit, draft);

  return {
    unit,
    setUnit,
    draft: drafts[unit],
    setDraft,
    isStandard: evaluate(drafts[unit], STANDARD_PLATE_SETTINGS[unit]),
    resetDraft: () => setDraft(STANDARD_PLATE_SETTINGS[unit]),
    submitForm: () => form.handleSubmit(),
    isSaving: updateUser.isPending,
  };
}
