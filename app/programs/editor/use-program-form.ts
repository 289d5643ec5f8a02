import { StackActions, useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/components/ui/dialog';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Program } from '@/lib/api/generated/types.gen';
import { truncateGrid, type GridSlot } from '@/lib/domain/program/program-grid';
import { saveProgramEdits, type ProgramEdits } from '@/lib/programs/program-commands';

const DEFAULT_WEEK_COUNT = 4;

function getInitialEdits(program: Program | null): ProgramEdits {
  return {
    name: program?.name ?? '',
    description: program?.description ?? '',
    weeks: program?.weeks ?? DEFAULT_WEEK_COUNT,
    slots:
      program?.slots.map(({ week, weekday, workoutId }): GridSlot => ({
        week,
        weekday,
        workoutId,
      })) ?? [],
  };
}

/** `currentWeek` is null unless `program` is running. */
export function useProgramForm(program: Program | null, currentWeek: number | null) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useDatabaseMutation(saveProgramEdits);
  const [defaultValues] = useState(() => getInitialEdits(program));

  function leaveEditor({ id }: Program) {
    allowLeaving();
    if (program) navigation.goBack();
    else navigation.dispatch(StackActions.replace('ProgramDetail', { programId: id }));
  }

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) =>
      save.mutate({ programId: program?.id ?? null, edits: value }, { onSuccess: leaveEditor }),
  });
  const allowLeaving = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));

  /** Asks first when the shorter program would lose slots, or would already be over. */
  async function changeWeekCount(weeks: number) {
    const { slots, weeks: previousWeeks } = form.state.values;
    const keptSlots = truncateGrid(slots, weeks);
    const count = slots.length - keptSlots.length;
    const endsProgram = weeks < previousWeeks && previousWeeks === currentWeek;
    if (count > 0 || endsProgram) {
      const isConfirmed = await askConfirmation({
        title: t('programs.editor.shortenTitle', { week: previousWeeks }),
        message: endsProgram
          ? t('programs.editor.shortenEnds')
          : t('programs.editor.shortenMessage', { count }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      form.setFieldValue('slots', keptSlots);
    }
    form.setFieldValue('weeks', weeks);
  }

  return { form, changeWeekCount, isSaving: save.isPending };
}
