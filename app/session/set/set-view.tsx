import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import { isInSuperset } from '@/lib/domain/workout/supersets';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { SessionBody } from '../session-layout';
import type { SessionViewProps } from '../session-view-props';
import { formatSetOfCount } from '../set-labels';
import { ExerciseStage } from './exercise-stage';
import { ExerciseTitle } from './exercise-title';
import { SetAdvice, useSetAdvice } from './set-advice';
import { SetForm } from './set-form';
import { SetStrip } from './set-strip';

export function SetView({ set, ...props }: SessionViewProps & { set: CurrentSet }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { state } = props;
  const { entry, key, values } = set;
  const { name, formCues } = useExercise(entry.exerciseId);
  const advice = useSetAdvice(state, set);
  const hasRoomForCue = !useIsShortScreen() || !(advice || entry.note);
  const cue = hasRoomForCue ? formCues[key.setIndex % formCues.length] : undefined;
  useAnnouncement(joinDetails(name, formatSetOfCount(t, set)));

  const subtitle = joinDetails(
    formatSetOfCount(t, set),
    isInSuperset(state.session.plan, entry) && t('session.superset'),
    values.setType !== (set.isWarmup ? 'warmup' : 'normal') &&
      t(`common.setTypes.${values.setType}`),
    values.rpe !== null && t('session.rpe', { value: formatNumber(values.rpe) }),
  );
  // The form holds typed text, which belongs to one set and one unit.
  const formKey = [key.position, key.setIndex, set.isWarmup, state.settings.weightUnit].join();
  return (
    <>
      <SessionBody>
        <ExerciseStage {...props} entry={entry} cue={cue} />
        <ExerciseTitle state={state} entry={entry} subtitle={subtitle} />
        <SetStrip {...props} entry={entry} />
        {advice && <SetAdvice {...advice} />}
      </SessionBody>
      <SetForm key={formKey} set={set} />
    </>
  );
}
