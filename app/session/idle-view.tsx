import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { canAddExercise } from '@/lib/domain/session/plan-transitions';
import { findEntry } from '@/lib/domain/session/session-plan';
import { findPendingPosition } from '@/lib/domain/session/set-order';

import { LastSetCard } from './last-set-card';
import { SessionBody, SessionFooter } from './session-layout';
import type { SessionViewProps } from './session-view-props';
import { ExerciseStage } from './set/exercise-stage';
import { ExerciseTitle } from './set/exercise-title';
import { SetStrip } from './set/set-strip';
import { useExerciseChanges } from './use-exercise-changes';
import { useSessionRunner } from './use-session';

/** Shown when the exercise on screen has no set left, or the session has no exercise yet. */
export function IdleView(props: SessionViewProps) {
  const { state } = props;
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const { addExercises } = useExerciseChanges(state);
  const entry = findEntry(state, state.currentPosition);
  const pendingPosition = findPendingPosition(state, state.currentPosition);

  return (
    <>
      <SessionBody>
        {entry ? (
          <>
            <ExerciseStage {...props} entry={entry} />
            <ExerciseTitle state={state} entry={entry} subtitle={t('session.idle.exerciseDone')} />
            <SetStrip {...props} entry={entry} />
          </>
        ) : (
          <EmptyState
            picture={{ illustration: 'deadlift' }}
            title={t('session.idle.emptyTitle')}
            message={t('session.idle.emptyMessage')}
          />
        )}
      </SessionBody>
      <SessionFooter>
        {pendingPosition === null && <LastSetCard {...props} />}
        {pendingPosition === null && state.setLogs.length > 0 && (
          <Button
            label={t('session.end.finish')}
            icon="flag-checkered"
            variant="secondary"
            onPress={() => dispatch({ type: 'finish' })}
          />
        )}
        {pendingPosition === null ? (
          <Button
            label={t('session.overview.addExercise')}
            icon="plus"
            isDisabled={!canAddExercise(state)}
            onPress={addExercises}
          />
        ) : (
          <Button
            label={t('session.idle.continue')}
            icon="arrow-right"
            onPress={() => dispatch({ type: 'go_to_exercise', position: pendingPosition })}
          />
        )}
      </SessionFooter>
    </>
  );
}
