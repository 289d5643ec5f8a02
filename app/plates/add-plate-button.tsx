import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet, SheetBody, SheetFooter } from '@/components/ui/sheet';
import { StepperRow } from '@/components/ui/stepper-row';
import { Text } from '@/components/ui/text';
import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import {
  addPlateSize,
  hasPlateSize,
  PLATE_LOAD_RANGE,
  type PlateSetDraft,
} from '@/lib/domain/load/plate-editing';
import { isInRange } from '@/lib/domain/number-input';

/** The most common plate that a standard set lacks. */
const SUGGESTED_LOADS: Record<WeightUnit, number> = { kg: 0.5, lb: 1.25 };
const LOAD_STEP = 0.25;

interface AddPlateProps {
  unit: WeightUnit;
  draft: PlateSetDraft;
  onChange: (draft: PlateSetDraft) => void;
}

function AddPlateForm({ unit, draft, onChange }: AddPlateProps) {
  const { t } = useTranslation();
  const [load, setLoad] = useState<number | null>(SUGGESTED_LOADS[unit]);
  const isDuplicate = load !== null && hasPlateSize(draft, load);
  const isValid = load !== null && isInRange(load, PLATE_LOAD_RANGE) && !isDuplicate;
  return (
    <>
      <SheetBody>
        <StepperRow
          label={t('profile.plates.plateLoad')}
          hint={t('profile.plates.plateLoadHint', { unit: t(`common.units.${unit}`) })}
          value={load}
          range={PLATE_LOAD_RANGE}
          step={LOAD_STEP}
          error={isDuplicate ? t('profile.plates.duplicate') : undefined}
          onChange={setLoad}
        />
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('profile.plates.addConfirm')}
          className="flex-1"
          isDisabled={!isValid}
          onPress={() => isValid && onChange(addPlateSize(draft, load))}
        />
      </SheetFooter>
    </>
  );
}

export function AddPlateButton({ unit, draft, onChange }: AddPlateProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { max } = limits.plateSet.plateCount;

  function applyDraft(newDraft: PlateSetDraft) {
    setIsOpen(false);
    onChange(newDraft);
  }

  return (
    <>
      {draft.plates.length < max ? (
        <Button
          label={t('profile.plates.add')}
          icon="plus"
          variant="dashed"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Text variant="secondary" color="muted" className="text-center">
          {t('profile.plates.limit', { max })}
        </Text>
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('profile.plates.add')}>
        <AddPlateForm unit={unit} draft={draft} onChange={applyDraft} />
      </Sheet>
    </>
  );
}
