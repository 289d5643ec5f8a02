import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { ExerciseLine } from '@/components/exercise-line';
import { Button } from '@/components/ui/button';
import { useSheetDiscardGuard } from '@/components/ui/discard-changes';
import { Sheet, SheetBody, SheetFooter } from '@/components/ui/sheet';
import { StepperRow } from '@/components/ui/stepper-row';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import type { SetValues } from '@/lib/domain/set/set-values';

import { SetDetailFields, type SetDetails } from './set-detail-fields';
import { useAmountInputs } from './use-amount-inputs';

type EditedSet = SetValues & { exerciseId: string };

interface SetEditorProps {
  set: EditedSet;
  /** Receives values that are in range. The caller closes the sheet once they are saved. */
  onSave: (values: SetValues) => void;
  /** A second button beside Save, such as Delete. */
  removal?: { label: string; onPress: () => void };
}

function SetEditor({ set, onSave, removal }: SetEditorProps) {
  const { t } = useTranslation();
  const { formatLoadHint } = useFormatters();
  const exercise = useExercise(set.exerciseId);
  const { loadKg, actualReps, actualSec, setType, rpe } = set;
  const [details, setDetails] = useState<SetDetails>({ setType, rpe });
  const amounts = { loadKg, actualReps, actualSec };
  const { load, effort, changes } = useAmountInputs({
    amounts,
    exercise,
    isTimed: actualReps === null && (actualSec !== null || exercise.trackingType === 'duration'),
  });
  const editedSet = changes && { ...amounts, ...changes, ...details };
  useSheetDiscardGuard(!shallow(editedSet, { ...amounts, setType, rpe }));

  return (
    <>
      <SheetBody>
        <StepperRow {...load} hint={formatLoadHint(exercise)} />
        <StepperRow {...effort} />
        <SetDetailFields
          details={details}
          onChange={(change) => setDetails({ ...details, ...change })}
        />
      </SheetBody>
      <SheetFooter>
        {removal && <Button {...removal} variant="destructive" className="shrink grow" />}
        <Button
          label={t('common.save')}
          isDisabled={!editedSet}
          onPress={() => editedSet && onSave(editedSet)}
          className="shrink grow-[2]"
        />
      </SheetFooter>
    </>
  );
}

interface SetEditorSheetProps extends Omit<SetEditorProps, 'set'> {
  /** The sheet is open while this is not null. */
  set: EditedSet | null;
  /** Names the set under its exercise, such as "Set 2". */
  title: string;
  onClose: () => void;
}

export function SetEditorSheet({ set, title, onClose, ...editorProps }: SetEditorSheetProps) {
  return (
    <Sheet
      isOpen={set !== null}
      onClose={onClose}
      title={title}
      header={set && <ExerciseLine exerciseId={set.exerciseId} detail={title} isHeading />}
    >
      {set && <SetEditor set={set} {...editorProps} />}
    </Sheet>
  );
}
