import { useTranslation } from 'react-i18next';

import { askConfirmation, showDialog } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';
import { getFinishCommand } from '@/lib/domain/session/finish-command';
import { isPlanDone } from '@/lib/domain/session/session-plan';
import type { SessionState } from '@/lib/domain/session/session-state';

import { useLeaveSession } from './use-leave-session';
import { useSessionRunner } from './use-session';

/** Returns a function that asks how to end the session, and ends it that way. */
export function useEndSession(state: SessionState): () => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { dispatch, store } = useSessionRunner();
  const leaveSession = useLeaveSession();
  const cancelLabel = t('session.end.keepGoing');

  function confirmDiscard() {
    return askConfirmation({
      title: t('session.end.discardTitle'),
      message: t('session.end.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel,
      isDestructive: true,
    });
  }

  async function finishSession() {
    // A set that was being saved when the dialog opened is in the store, but not in `state`.
    const command = getFinishCommand(store.getState() ?? state, clock.getNow().getTime());
    if (command.type !== 'discard' || (await confirmDiscard())) await dispatch(command);
  }

  return async () => {
    const finishLabel = t(isPlanDone(state) ? 'session.end.finish' : 'session.end.finishEarly');
    const choice = await showDialog({
      title: t('session.end.title'),
      message: t('session.end.message'),
      cancelLabel,
      choices: [
        { value: 'finish', label: finishLabel },
        { value: 'leave', label: t('session.end.leave'), variant: 'secondary' },
        { value: 'quit', label: t('session.end.quit'), variant: 'destructive' },
      ],
    });
    if (choice === 'finish') await finishSession();
    if (choice === 'leave') leaveSession();
    if (choice === 'quit' && (await dispatch({ type: 'quit' }))) {
      showToast(t('session.end.abandoned'));
    }
  };
}
