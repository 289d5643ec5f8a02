import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { MAX_BACKUP_SIZE_MB, MAX_FILE_SIZE_MB } from '@/lib/import/file-text';

import { StepHeading } from '../step-heading';
import { CenteredBody } from './centered-body';
import type { RefusalState } from './import-state';
import { RowIssueLine } from './row-issue-line';

interface ImportRefusalStepProps {
  state: RefusalState;
  onPickFile: () => void;
}

export function ImportRefusalStep({ state, onPickFile }: ImportRefusalStepProps) {
  const { t } = useTranslation();
  const { code, line, reason, value } = state;
  const isNotSynced = code === 'notSynced';
  return (
    <>
      <CenteredBody>
        <StepHeading
          icon={isNotSynced ? 'cloud-off-outline' : 'file-alert-outline'}
          tone="warning"
          title={t(`transfer.refusals.${code}.title`)}
          message={t(`transfer.refusals.${code}.message`, {
            maxSize: MAX_FILE_SIZE_MB,
            maxBackupSize: MAX_BACKUP_SIZE_MB,
          })}
        />
        {line !== undefined && (
          <Card className="py-0">
            <RowIssueLine line={line} reason={reason} value={value} />
          </Card>
        )}
      </CenteredBody>
      <ScreenFooter>
        <Button
          label={t(isNotSynced ? 'common.retry' : 'transfer.import.chooseAnotherFile')}
          onPress={onPickFile}
        />
      </ScreenFooter>
    </>
  );
}
