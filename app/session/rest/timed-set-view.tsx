import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseAnimation } from '@/components/exercise-animation';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useServices } from '@/hooks/use-services';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import type { SessionState } from '@/lib/domain/session/session-state';

import { SessionBody, SessionFooter } from '../session-layout';
import { formatSetOfCount } from '../set-labels';
import { useSessionRunner } from '../use-session';
import { Countdown } from './countdown';

/** The set is logged when its time is up. "Set done" logs the time held so far. */
export function TimedSetView({ state, set }: { state: SessionState; set: CurrentSet }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { dispatch } = useSessionRunner();
  const exercise = useExercise(set.entry.exerciseId);

  return (
    <>
      <SessionBody>
        <ExerciseAnimation exercise={exercise} className={useIsShortScreen() ? 'h-36' : 'h-60'} />
        <View>
          <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
            {exercise.name}
          </Text>
          <Text variant="control" color="accent" className="text-center">
            {formatSetOfCount(t, set)}
          </Text>
        </View>
        <Countdown state={state} label={t('session.timedSet')} color="accent" />
      </SessionBody>
      <SessionFooter>
        <View className="flex-row gap-3">
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => dispatch({ type: 'cancel_timed_set' })}
            className="shrink grow"
          />
          <Button
            label={t('session.setDone')}
            icon="check"
            onPress={() => dispatch({ type: 'complete_set', set: set.key, setLogId: createId() })}
            className="shrink grow-[2]"
          />
        </View>
      </SessionFooter>
    </>
  );
}
