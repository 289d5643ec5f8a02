import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StepperProps } from '@/components/ui/stepper';
import { usePreference } from '@/hooks/use-preferences';
import type { Equipment } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import { isInRange } from '@/lib/domain/number-input';
import type { SetAmounts } from '@/lib/domain/set-values';
import { getLoadStep, toDisplayLoad, toLoadKg } from '@/lib/domain/units';

const HOLD_STEP_SEC = 5;
const HOLD_RANGE = { min: 1, max: limits.setLog.durationSec.max };

interface AmountInputOptions {
  amounts: SetAmounts;
  equipment: readonly Equipment[];
  isTimed: boolean;
  /** Receives each edit that is in range. */
  onChange?: (amounts: Partial<SetAmounts>) => void;
}

/**
 * Returns the stepper props of a set's load and effort (reps or seconds). `changes` holds only the
 * edited fields, so that a load rounded for display is never written back. It is null while a
 * field is out of range.
 */
export function useAmountInputs({ amounts, equipment, isTimed, onChange }: AmountInputOptions) {
  const { t } = useTranslation();
  const unit = usePreference('weightUnit');
  const [editedLoad, setEditedLoad] = useState<number | null>();
  const [editedEffort, setEditedEffort] = useState<number | null>();

  const effortField = isTimed ? 'actualSec' : 'actualReps';
  const effortRange = isTimed ? HOLD_RANGE : limits.setLog.reps;
  const maxLoad = toDisplayLoad(limits.setLog.loadKg.max, unit);
  const loadRange = { min: 0, max: maxLoad, allowsFraction: true, isOptional: true };
  const toLoadChange = (load: number | null) => ({ loadKg: load && toLoadKg(load, unit) });
  const storedLoad = amounts.loadKg && toDisplayLoad(amounts.loadKg, unit);

  const load: StepperProps = {
    label: t('session.load'),
    value: editedLoad === undefined ? storedLoad : editedLoad,
    range: loadRange,
    step: getLoadStep(unit, equipment),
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
