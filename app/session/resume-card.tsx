import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getSetProgress } from '@/lib/domain/session/session-selectors';
import { isInProgress } from '@/lib/domain/session/session-time';

import { ElapsedTime } from './elapsed-time';
import { SessionProgressBar } from './session-progress-bar';
import { formatSetProgress } from './set-labels';
import { useSessionState } from './use-session';

/** Leads back to the running session. Draws nothing without one. */
export function ResumeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useSessionState();
  if (!state || !isInProgress(state)) return null;

  const progress = getSetProgress(state);
  return (
    <Card className="gap-3 border-accent/edge">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label" color="accent">
            {t(state.pausedAtMs === null ? 'session.inProgress' : 'session.paused')}
          </Text>
          <Text role="heading" variant="subheading">
            {state.session.workoutName ?? t('common.freeWorkout')}
          </Text>
          <Text variant="secondary" color="muted">
            {formatSetProgress(t, progress)}
          </Text>
        </View>
        <ElapsedTime state={state} variant="number" />
      </View>
      {progress.plannedSetCount > 0 && <SessionProgressBar state={state} />}
      <Button
        label={t('session.resumeWorkout')}
        icon="play"
        onPress={() => navigation.navigate('GuidedSession')}
      />
    </Card>
  );
}
