import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useExercise } from '@/hooks/use-exercises';
import { useServices } from '@/hooks/use-services';
import type { CurrentSet } from '@/lib/domain/session/current-set';

import { SessionFooter } from '../session-layout';
import { useAmountInputs } from '../use-amount-inputs';
import { useSessionRunner } from '../use-session';
import { AmountFields } from './amount-fields';
import { PlatesLine } from './plates-line';

/** The fields and "Set done". They share the footer, so they rise above the keyboard together. */
export function SetForm({ set }: { set: CurrentSet }) {
  const { t } = useTranslation();
  const { createId, haptics } = useServices();
  const { dispatch } = useSessionRunner();
  const exercise = useExercise(set.entry.exerciseId);
  const isTimed = set.entry.trackingType === 'duration';
  const inputs = useAmountInputs({
    amounts: set.values,
    exercise,
    isTimed,
    onChange: (values) => dispatch({ type: 'edit_draft', values }),
  });

  function submitSet(type: 'complete_set' | 'start_timed_set') {
    if (!inputs.changes) return haptics.play('warning');
    Keyboard.dismiss();
    // `values` repeats the edits, in case saving one of them as a draft failed.
    void dispatch({ type, set: set.key, setLogId: createId(), values: inputs.changes });
  }

  return (
    <SessionFooter>
      <AmountFields set={set} inputs={inputs} />
      <PlatesLine set={set} onChangeLoad={inputs.load.onChange} />
      <View className="flex-row gap-3">
        <Button
          label={t('session.setDone')}
          icon={isTimed ? undefined : 'check'}
          variant={isTimed ? 'secondary' : 'primary'}
          onPress={() => submitSet('complete_set')}
          className="shrink grow"
        />
        {isTimed && (
          <Button
            label={t('session.startTimer')}
            icon="timer-outline"
            onPress={() => submitSet('start_timed_set')}
            className="shrink grow-[2]"
          />
        )}
      </View>
    </SessionFooter>
  );
}
