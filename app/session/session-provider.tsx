import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useWriteErrorHandler } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import { useServices } from '@/hooks/use-services';
import { useUser } from '@/hooks/use-user';
import type { SessionAlert } from '@/lib/domain/session/session-effects';
import { createSessionRunner, type SessionRunner } from '@/lib/session/session-runner';

import { SessionRunnerContext } from './use-session';

/** Restores the device's session and runs it for as long as the account is signed in. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const services = useServices();
  const { database } = useAccount();
  const { soundOn, weightUnit, plateSettings } = useUser();
  const [runner, setRunner] = useState<SessionRunner | null>(null);

  const getExercise = useEffectEvent(useExercises().getExercise);
  const handleWriteError = useEffectEvent(useWriteErrorHandler());
  const isSoundOn = useEffectEvent(() => soundOn);
  const describeAlert = useEffectEvent(({ kind, exerciseId }: SessionAlert) => ({
    title: t(`session.alerts.${kind}.title`),
    body: exerciseId
      ? t(`session.alerts.${kind}.body`, { name: getExercise(exerciseId).name })
      : '',
  }));

  useEffect(() => {
    const newRunner = createSessionRunner({
      services,
      database,
      getExercise: (exerciseId) => getExercise(exerciseId),
      isSoundOn: () => isSoundOn(),
      describeAlert: (alert) => describeAlert(alert),
      onStorageError: (error) => handleWriteError(error),
    });
    void newRunner.restore().then(() => setRunner(newRunner));
    return newRunner.dispose;
  }, [services, database]);

  useEffect(() => {
    void runner?.dispatch({ type: 'change_settings', settings: { weightUnit, plateSettings } });
  }, [runner, weightUnit, plateSettings]);

  return runner && <SessionRunnerContext value={runner}>{children}</SessionRunnerContext>;
}
