import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';

import { CountSummary } from '../count-summary';
import { StepHeading } from '../step-heading';
import { CenteredBody } from './centered-body';
import type { ResultState } from './import-state';
import { RoutineList } from './routine-list';
import { UnitBanner } from './unit-banner';
import { useUndoImport } from './use-undo-import';

interface ImportResultStepProps {
  state: ResultState;
  onUndone: () => void;
}

export function ImportResultStep({ state: { preview, counts }, onUndone }: ImportResultStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmUndo, isUndoing } = useUndoImport(onUndone);
  return (
    <>
      <CenteredBody>
        <StepHeading
          icon="check-bold"
          tone="success"
          title={t('transfer.result.title')}
          message={t('transfer.result.message')}
        />
        <UnitBanner preview={preview} />
        {preview.content.kind === 'log' && <RoutineList />}
        <CountSummary counts={counts} />
      </CenteredBody>
      <ScreenFooter>
        <Button
          label={t('transfer.result.viewHistory')}
          onPress={() => navigation.dispatch(StackActions.replace('History'))}
        />
        <Button
          label={t('transfer.import.undo')}
          variant="text"
          isLoading={isUndoing}
          onPress={confirmUndo}
        />
      </ScreenFooter>
    </>
  );
}
