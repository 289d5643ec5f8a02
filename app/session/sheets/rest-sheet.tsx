import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseLine } from '@/components/exercise-line';
import { Button } from '@/components/ui/button';
import { Sheet, SheetBody, SheetFooter } from '@/components/ui/sheet';
import { StepperRow } from '@/components/ui/stepper-row';
import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import { isInRange } from '@/lib/domain/number-input';
import { findEntry } from '@/lib/domain/session/session-plan';
import { REST_STEP_SEC } from '@/lib/domain/set/set-values';

import { useSessionRunner } from '../use-session';
import type { SheetsProps } from './use-sheet-stack';

const REST_RANGE = limits.workoutExercise.restSec;

/** Saves each value that is in range. */
function RestForm({ entry, onDone }: { entry: SessionPlanEntry; onDone: () => void }) {
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const [fieldValue, setFieldValue] = useState<number | null>(entry.restSec);

  function changeRest(restSec: number | null) {
    setFieldValue(restSec);
    if (restSec === null || !isInRange(restSec, REST_RANGE)) return;
    void dispatch({ type: 'edit_rest', position: entry.position, restSec });
  }

  return (
    <>
      <SheetBody>
        <StepperRow
          label={t('workouts.settings.rest')}
          hint={t('workouts.settings.seconds')}
          value={fieldValue}
          range={REST_RANGE}
          step={REST_STEP_SEC}
          onChange={changeRest}
        />
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('common.done')}
          isDisabled={!isInRange(fieldValue, REST_RANGE)}
          onPress={onDone}
          className="flex-1"
        />
      </SheetFooter>
    </>
  );
}

export function RestSheet({ state, sheetStack }: SheetsProps) {
  const { t } = useTranslation();
  const entry = findEntry(state, sheetStack.findSheet('exercise_rest')?.position ?? null);
  const close = () => sheetStack.closeSheet('exercise_rest');
  return (
    <Sheet
      isOpen={entry !== null}
      onClose={close}
      title={t('session.rest.title')}
      header={entry && <ExerciseLine exerciseId={entry.exerciseId} isHeading />}
    >
      {entry && <RestForm entry={entry} onDone={close} />}
    </Sheet>
  );
}
