import { useTranslation } from 'react-i18next';

import { LoadedBar } from '@/components/loaded-bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StepperRow } from '@/components/ui/stepper-row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { zWeightUnit } from '@/lib/api/generated/zod.gen';
import { BAR_LOAD_RANGE, getMaxLoad, isValidPlateSet } from '@/lib/domain/load/plate-editing';
import { getLoadStep } from '@/lib/domain/units';

import { AddPlateButton } from './add-plate-button';
import { PlateList } from './plate-list';
import { usePlateForm } from './use-plate-form';

export function PlateSettingsScreen() {
  const { t } = useTranslation();
  const { unit, setUnit, draft, setDraft, isStandard, resetDraft, submitForm, isSaving } =
    usePlateForm();
  const { formatDisplayLoad } = useFormatters();
  const unitOptions = zWeightUnit.options.map((value) => ({
    value,
    label: t(`common.units.${value}`),
  }));
  const ownedLoads = draft.plates.filter(({ pairCount }) => pairCount).map(({ load }) => load);
  return (
    <Screen>
      <Header title={t('profile.plates.title')} dismissal="close" />
      <ScreenBody>
        <SegmentedControl options={unitOptions} value={unit} onChange={setUnit} />
        <LoadedBar plates={ownedLoads} unit={unit} />
        <Text variant="secondary" color="muted">
          {t('profile.plates.intro')}
        </Text>
        <Card className="py-0">
          <StepperRow
            label={t('profile.plates.bar')}
            hint={t('profile.plates.barHint', { unit: t(`common.units.${unit}`) })}
            value={draft.barLoad}
            range={BAR_LOAD_RANGE}
            step={getLoadStep(unit, ['barbell'])}
            onChange={(barLoad) => setDraft({ ...draft, barLoad })}
          />
          <ListRow
            title={t('profile.plates.maxLoad')}
            value={isValidPlateSet(draft) ? formatDisplayLoad(getMaxLoad(draft), unit) : '–'}
          />
        </Card>
        <PlateList unit={unit} draft={draft} onChange={setDraft} />
        <AddPlateButton unit={unit} draft={draft} onChange={setDraft} />
        <Button
          label={t('profile.plates.reset')}
          icon="restore"
          variant="text"
          isDisabled={isStandard}
          onPress={resetDraft}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}
