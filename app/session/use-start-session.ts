import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showDialog } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';
import { getFinishCommand } from '@/lib/domain/session/finish-command';
import type { SessionState } from '@/lib/domain/session/session-state';
import { isInProgress } from '@/lib/domain/session/session-time';
import type { StartRequest } from '@/lib/session/session-sources';

import { useSessionRunner } from './use-session';

/** Returns a function that starts and opens a session, after asking about one that is running. */
export function useStartSession(): (request: StartRequest) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const runner = useSessionRunner();
  const openSession = () => navigation.navigate('GuidedSession', undefined, { pop: true });

  function askAboutRunningSession({ session, setLogs }: SessionState) {
    const endLabel = t(setLogs.length > 0 ? 'session.running.finish' : 'session.running.discard');
    return showDialog({
      title: t('session.running.title'),
      message: t('session.running.message', {
        name: session.workoutName ?? t('common.freeWorkout'),
      }),
      choices: [
        { value: 'resume', label: t('session.resumeWorkout') },
        { value: 'end', label: endLabel, variant: 'secondary' },
      ],
    });
  }

  return async (request) => {
    const state = runner.store.getState();
    if (state && isInProgress(state)) {
      const isSameWorkout = 'workoutId' in request && request.workoutId === state.session.workoutId;
      const choice = isSameWorkout ? 'resume' : await askAboutRunningSession(state);
      if (choice === 'resume') openSession();
      if (choice !== 'end') return;
      if (!(await runner.dispatch(getFinishCommand(state, clock.getNow().getTime())))) return;
    }
    if (!(await runner.closeSummary()) || !(await runner.start(request))) return;
    if (runner.store.getState()) openSession();
    else showToast(t('session.sourceDeleted'), 'error');
  };
}
