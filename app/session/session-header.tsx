import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getSetProgress } from '@/lib/domain/session/session-selectors';

import { ElapsedTime } from './elapsed-time';
import { SessionProgressBar } from './session-progress-bar';
import type { SessionViewProps } from './session-view-props';
import { formatSetProgress } from './set-labels';
import { useEndSession } from './use-end-session';
import { useSessionRunner } from './use-session';

export function SessionHeader({ state, onOpenSheet }: SessionViewProps) {
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const endSession = useEndSession(state);
  const progressText = formatSetProgress(t, getSetProgress(state));
  const isPaused = state.pausedAtMs !== null;

  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-2">
        <IconButton icon="close" label={t('session.end.open')} onPress={endSession} />
        <Pressable
          role="button"
          aria-label={t('session.overview.title')}
          aria-valuetext={progressText}
          onPress={() => onOpenSheet({ type: 'overview' })}
          className="flex-1 items-center active:opacity-60"
        >
          <ElapsedTime state={state} variant="number" />
          <View className="-mt-0.5 flex-row items-center ps-4">
            <Text variant="caption" color="muted" className="shrink">
              {progressText}
            </Text>
            <Icon name="chevron-down" size={16} color="muted" />
          </View>
        </Pressable>
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'session.resume' : 'session.pause')}
          onPress={() => dispatch({ type: isPaused ? 'resume' : 'pause' })}
        />
      </View>
      <SessionProgressBar state={state} />
    </View>
  );
}
