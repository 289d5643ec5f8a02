import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRunningSessionId, useSessionRunner } from '@/app/session/use-session';
import { askConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/use-account';
import { useAuth } from '@/hooks/use-auth';
import { useServices } from '@/hooks/use-services';
import { getFinishCommand } from '@/lib/domain/session/finish-command';

export function useSignOut() {
  const { t } = useTranslation();
  const auth = useAuth();
  const { sync } = useAccount();
  const { clock, crashReporter } = useServices();
  const runner = useSessionRunner();
  const hasRunningSession = useRunningSessionId() !== null;

  /** No other device can end this device's session, so it would stay in progress for ever. */
  async function finishSessionAndSignOut() {
    const state = runner.store.getState();
    if (state) await runner.dispatch(getFinishCommand(state, clock.getNow().getTime()));
    return auth.signOut();
  }

  const signOut = useMutation({
    mutationFn: finishSessionAndSignOut,
    onSuccess: ({ hasKeptUnsyncedRows }) => {
      if (hasKeptUnsyncedRows) showToast(t('profile.signOut.keptRows'));
    },
    onError: (error) => {
      crashReporter.captureError(error);
      showToast(t('profile.signOut.failed'), 'error');
    },
  });

  function describeConsequences(): string {
    const { pendingCount, failedCount } = sync.store.getState();
    const count = pendingCount + failedCount;
    const warnings = [
      ...(hasRunningSession ? [t('profile.signOut.running')] : []),
      ...(count > 0 ? [t('profile.signOut.unsynced', { count })] : []),
    ];
    return warnings.length > 0 ? warnings.join('\n\n') : t('profile.signOut.synced');
  }

  async function confirmSignOut() {
    if (signOut.isPending) return;
    const isConfirmed = await askConfirmation({
      title: t('profile.signOut.title'),
      message: describeConsequences(),
      confirmLabel: t('profile.signOut.action'),
      isDestructive: hasRunningSession,
    });
    if (isConfirmed) signOut.mutate();
  }

  return { confirmSignOut, isSigningOut: signOut.isPending };
}
