import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { OptionRow } from '@/components/ui/option-row';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { usePreference } from '@/hooks/use-preferences';
import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { zWeightUnit } from '@/lib/api/generated/zod.gen';

import { StepHeading } from '../step-heading';
import { CenteredBody } from './centered-body';

interface ImportUnitStepProps {
  initialUnit?: WeightUnit;
  onConfirm: (unit: WeightUnit) => void;
}

export function ImportUnitStep({ initialUnit, onConfirm }: ImportUnitStepProps) {
  const { t } = useTranslation();
  const preferredUnit = usePreference('weightUnit');
  const [unit, setUnit] = useState(initialUnit ?? preferredUnit);
  return (
    <>
      <CenteredBody>
        <StepHeading
          icon="scale-balance"
          title={t('transfer.unit.title')}
          message={t('transfer.unit.message')}
        />
        <ListGroup>
          {zWeightUnit.options.map((option) => (
            <OptionRow
              key={option}
              title={t(`transfer.unit.${option}`)}
              subtitle={t(`transfer.unit.${option}Hint`)}
              isSelected={option === unit}
              onPress={() => setUnit(option)}
            />
          ))}
        </ListGroup>
      </CenteredBody>
      <ScreenFooter>
        <Button label={t('transfer.unit.continue')} onPress={() => onConfirm(unit)} />
      </ScreenFooter>
    </>
  );
}
