import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { askConfirmation } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import type { Program } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import { listExclusiveWorkouts } from '@/lib/domain/program/program-copy';
import { truncateText } from '@/lib/domain/truncate-text';
import { STORED_TEXT_OPTIONS } from '@/lib/i18n/create-i18n';
import { deleteProgramWithWorkouts, duplicateProgram } from '@/lib/programs/program-commands';

import type { Library } from '../use-program-library';

export function ProgramMenu({ program, library }: { program: Program; library: Library }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const duplication = useDatabaseMutation(duplicateProgram);
  const deletion = useDatabaseMutation(deleteProgramWithWorkouts);

  function openCopy({ id }: Program) {
    navigation.dispatch(StackActions.replace('ProgramDetail', { programId: id }));
    showToast(t('programs.duplicated'));
  }

  function saveCopy() {
    const name = truncateText(
      t('programs.copyName', { name: program.name, ...STORED_TEXT_OPTIONS }),
      limits.program.nameLength.max,
    );
    duplication.mutate({ program, name }, { onSuccess: openCopy });
  }

  async function confirmDelete() {
    const count = listExclusiveWorkouts(program.id, library.workouts, library.programs).length;
    const isConfirmed = await askConfirmation({
      title: t('programs.delete.title', { name: program.name }),
      message:
        count > 0 ? t('programs.delete.withWorkouts', { count }) : t('programs.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(program.id, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={program.name}
        actions={[
          {
            label: t('programs.editProgram'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('ProgramEditor', { programId: program.id }),
          },
          { label: t('programs.duplicate'), icon: 'content-copy', onPress: saveCopy },
          {
            label: t('programs.delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
    </>
  );
}
