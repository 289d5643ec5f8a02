import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import { REST_EXTENSION_SEC } from '@/lib/domain/session/timer-transitions';

import { LastSetCard } from '../last-set-card';
import { SessionBody, SessionFooter } from '../session-layout';
import type { SessionViewProps } from '../session-view-props';
import { useSessionRunner } from '../use-session';
import { AlertPrompt } from './alert-prompt';
import { Countdown } from './countdown';
import { UpNextCard } from './up-next-card';

export function RestView({ nextSet, ...props }: SessionViewProps & { nextSet: CurrentSet | null }) {
  const { t } = useTranslation();
  const { formatHold } = useFormatters();
  const { dispatch } = useSessionRunner();
  const [initialDurationSec] = useState(props.state.timer?.durationSec ?? 0);
  useAnnouncement(t('session.rest.started', { time: formatHold(initialDurationSec) }));

  return (
    <>
      <SessionBody>
        <AlertPrompt />
        <Countdown state={props.state} label={t('session.rest.title')} color="warning" />
        <LastSetCard {...props} />
        {nextSet && <UpNextCard set={nextSet} />}
      </SessionBody>
      <SessionFooter>
        <View className="flex-row gap-3">
          <Button
            label={t('session.rest.extend', { seconds: REST_EXTENSION_SEC })}
            variant="secondary"
            onPress={() => dispatch({ type: 'extend_rest' })}
            className="flex-1"
          />
          <Button
            label={t('session.rest.skip')}
            onPress={() => dispatch({ type: 'skip_rest' })}
            className="flex-[2]"
          />
        </View>
      </SessionFooter>
    </>
  );
}
