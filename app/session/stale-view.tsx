import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useFormatters } from '@/hooks/use-formatters';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getLastSetMs } from '@/lib/domain/session/session-time';

import { SessionBody, SessionFooter } from './session-layout';
import { useSessionRunner } from './use-session';

/** Offers to end a session that was left open for hours at the time of its last set. */
export function StaleView({ state }: { state: SessionState }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { dispatch } = useSessionRunner();
  const hasSets = state.setLogs.length > 0;
  const lastSetAt = new Date(getLastSetMs(state));
  const when = { date: formatDate(lastSetAt, 'weekdayDayMonth'), time: formatTime(lastSetAt) };

  return (
    <>
      <SessionBody>
        <EmptyState
          picture={{ icon: 'clock-alert-outline' }}
          title={t('session.stale.title')}
          message={t(hasSets ? 'session.stale.message' : 'session.stale.messageWithoutSets', when)}
        />
      </SessionBody>
      <SessionFooter>
        <Button
          label={t('session.resumeWorkout')}
          variant="secondary"
          onPress={() => dispatch({ type: 'resume_stale' })}
        />
        <Button
          label={hasSets ? t('session.stale.finish', when) : t('common.discard')}
          onPress={() => dispatch({ type: hasSets ? 'finish_stale' : 'discard' })}
        />
      </SessionFooter>
    </>
  );
}
