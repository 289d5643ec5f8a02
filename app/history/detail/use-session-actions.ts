import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import type { Session } from '@/lib/api/generated/types.gen';
import { deleteSession } from '@/lib/db/history/session-repository';
import type { SessionEntry } from '@/lib/domain/history/session-entries';
import { getTrainedEntries } from '@/lib/domain/history/session-to-workout';

import { useSaveAsWorkout } from '../use-save-as-workout';

export function useSessionActions(session: Session, entries: readonly SessionEntry[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveAsWorkout } = useSaveAsWorkout(session);
  const trainedCount = getTrainedEntries(entries).length;
  const deletion = useDatabaseMutation((tx) => deleteSession(tx, session.id));

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: t('history.detail.deleteTitle'),
      message: t('history.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess: () => {
        navigation.goBack();
        showToast(t('history.detail.deleted'));
      },
    });
  }

  return { canSaveAsWorkout: trainedCount > 0, saveAsWorkout, confirmAndDelete };
}
