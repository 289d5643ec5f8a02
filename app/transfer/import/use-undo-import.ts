import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import { undoLastImport } from '@/lib/import/last-import';

export function useUndoImport(onUndone?: () => void) {
  const { t } = useTranslation();
  const { mutate, isPending } = useDatabaseMutation(undoLastImport);

  function handleUndone() {
    showToast(t('transfer.import.undone'));
    onUndone?.();
  }

  async function confirmUndo() {
    const isConfirmed = await askConfirmation({
      title: t('transfer.import.undoTitle'),
      message: t('transfer.import.undoMessage'),
      confirmLabel: t('transfer.import.undo'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(undefined, { onSuccess: handleUndone });
  }

  return { confirmUndo, isUndoing: isPending };
}
