import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import { getCurrentSet } from '@/lib/domain/session/current-set';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getRemainingSec } from '@/lib/domain/session/session-time';

import { UpNextCard } from './rest/up-next-card';
import { SessionBody, SessionFooter } from './session-layout';
import { useSessionRunner } from './use-session';

export function PausedView({ state }: { state: SessionState }) {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const { dispatch } = useSessionRunner();
  const nextSet = getCurrentSet(state);
  const time = formatClock(getRemainingSec(state, state.pausedAtMs ?? 0));
  useAnnouncement(t('session.paused'));

  return (
    <>
      <SessionBody>
        <EmptyState
          picture={{ icon: 'pause' }}
          title={t('session.paused')}
          message={state.timer ? t('session.pausedRestHint', { time }) : t('session.pausedHint')}
        />
        {nextSet && <UpNextCard set={nextSet} />}
      </SessionBody>
      <SessionFooter>
        <Button
          label={t('session.resumeWorkout')}
          icon="play"
          onPress={() => dispatch({ type: 'resume' })}
        />
      </SessionFooter>
    </>
  );
}
