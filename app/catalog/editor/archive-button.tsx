import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { askConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useExercise } from '@/hooks/use-exercises';
import { setCustomExerciseArchived } from '@/lib/db/exercise/custom-exercise-edits';

interface ArchiveButtonProps {
  exerciseId: string;
  onArchived: () => void;
}

export function ArchiveButton({ exerciseId, onArchived }: ArchiveButtonProps) {
  const { t } = useTranslation();
  const { name, isListed } = useExercise(exerciseId);
  const archiving = useDatabaseMutation(setCustomExerciseArchived);

  async function archiveExercise() {
    const isConfirmed = await askConfirmation({
      title: t('catalog.editor.archiveTitle', { name }),
      message: t('catalog.editor.archiveMessage'),
      confirmLabel: t('catalog.editor.archiveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const onSuccess = () => {
      showToast(t('catalog.editor.archived'));
      onArchived();
    };
    archiving.mutate({ id: exerciseId, isArchived: true }, { onSuccess });
  }

  if (!isListed) return null;
  return (
    <Button
      variant="destructive"
      icon="archive-outline"
      label={t('catalog.editor.archive')}
      onPress={archiveExercise}
      className="mt-3"
    />
  );
}
