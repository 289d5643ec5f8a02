import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StepperProps } from '@/components/ui/stepper';
import { useLoadField } from '@/hooks/use-load-field';
import { limits } from '@/lib/api/limits';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import { isInRange } from '@/lib/domain/number-input';
import type { SetAmounts } from '@/lib/domain/set/set-values';
import { HOLD_STEP_SEC } from '@/lib/domain/set/set-values';

const HOLD_RANGE = { min: 1, max: limits.setLog.durationSec.max };

interface AmountInputOptions {
  amounts: SetAmounts;
  exercise: ExerciseInfo;
  isTimed: boolean;
  /** Receives each edit that is in range. */
  onChange?: (amounts: Partial<SetAmounts>) => void;
}

/**
 * Returns the stepper props of a set's load and effort (reps or seconds). `changes` holds only the
 * edited fields, so that a load rounded for display is never written back. It is null while a
 * field is out of range.
 */
export function useAmountInputs({ amounts, exercise, isTimed, onChange }: AmountInputOptions) {
  const { t } = useTranslation();
  const { range: loadRange, step, toFieldValue, toStoredLoad } = useLoadField(exercise);
  const [editedLoad, setEditedLoad] = useState<number | null>();
  const [editedEffort, setEditedEffort] = useState<number | null>();

  const effortField = isTimed ? 'actualSec' : 'actualReps';
  const effortRange = isTimed ? HOLD_RANGE : limits.setLog.reps;
  const toLoadChange = (load: number | null) => ({ loadKg: toStoredLoad(load, amounts.loadKg) });

  const load: StepperProps = {
    label: t('session.load'),
    value: editedLoad === undefined ? toFieldValue(amounts.loadKg) : editedLoad,
    range: loadRange,
    step,
    placeholder: '0',
    onChange(value) {
      setEditedLoad(value);
      if (isInRange(value, loadRange)) onChange?.(toLoadChange(value));
    },
  };
  const effort: StepperProps = {
    label: t(isTimed ? 'session.seconds' : 'session.reps'),
    value: editedEffort === undefined ? amounts[effortField] : editedEffort,
    range: effortRange,
    step: isTimed ? HOLD_STEP_SEC : 1,
    onChange(value) {
      setEditedEffort(value);
      if (isInRange(value, effortRange)) onChange?.({ [effortField]: value });
    },
  };

  const isValid = isInRange(load.value, loadRange) && isInRange(effort.value, effortRange);
  const changes: Partial<SetAmounts> = {
    ...(editedLoad !== undefined && toLoadChange(editedLoad)),
    ...(editedEffort !== undefined && { [effortField]: editedEffort }),
  };
  return { load, effort, changes: isValid ? changes : null };
}

export type AmountInputs = ReturnType<typeof useAmountInputs>;
