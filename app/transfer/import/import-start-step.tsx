import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { Tag } from '@/components/ui/tag';

import { LastImportCard } from './last-import-card';

const FILE_TYPES = [
  ['strong', 'csv'],
  ['hevy', 'csv'],
  ['fitnotes', 'csv'],
  ['heftwell', 'json'],
] as const;

export function ImportStartStep({ onPickFile }: { onPickFile: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenBody>
        <EmptyState
          picture={{ illustration: 'deadlift' }}
          title={t('transfer.import.heading')}
          message={t('transfer.import.introduction')}
        />
        <LastImportCard />
        <ListGroup title={t('transfer.import.instructionsTitle')}>
          {FILE_TYPES.map(([source, fileType]) => (
            <ListRow
              key={source}
              title={t(`transfer.sources.${source}`)}
              subtitle={t(`transfer.import.instructions.${source}`)}
              endAccessory={<Tag label={t(`transfer.export.${fileType}`)} />}
            />
          ))}
        </ListGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('transfer.import.chooseFile')}
          icon="folder-open-outline"
          onPress={onPickFile}
        />
      </ScreenFooter>
    </>
  );
}
