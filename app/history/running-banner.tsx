import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useDatabaseMutation } from '@/hooks/use-database';
import { finishRemoteSession } from '@/lib/db/session-correction-repository';

interface RunningBannerProps {
  sessionId: string;
  isRunningHere: boolean;
}

/** Says why a session in progress is read-only, and offers to end one of another device. */
export function RunningBanner({ sessionId, isRunningHere }: RunningBannerProps) {
  const { t } = useTranslation();
  const { mutate } = useDatabaseMutation(finishRemoteSession);
  const finishAction = { label: t('history.detail.finishHere'), onPress: () => mutate(sessionId) };
  return (
    <Banner
      icon="timer-outline"
      tone="accent"
      message={t(`history.detail.${isRunningHere ? 'runningHere' : 'runningElsewhere'}`)}
      action={isRunningHere ? undefined : finishAction}
    />
  );
}
