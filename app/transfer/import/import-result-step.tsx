import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import type { ImportCounts } from '@/lib/import/import-rows';

import { CountSummary } from '../count-summary';
import { StepHeading } from '../step-heading';
import { CenteredBody } from './centered-body';
import { useUndoImport } from './use-undo-import';

interface ImportResultStepProps {
  counts: ImportCounts;
  onUndone: () => void;
}

export function ImportResultStep({ counts, onUndone }: ImportResultStepProps) {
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
