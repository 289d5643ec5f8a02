import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { OptionRow } from '@/components/ui/option-row';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SectionLabel } from '@/components/ui/section-label';
import { useSyncStatus } from '@/hooks/use-account';
import { useDatabaseQuery } from '@/hooks/use-database';
import { countUserData } from '@/lib/db/account/user-data-repository';
import type { ExportFileType } from '@/lib/export/export-file';

import { CountSummary } from './count-summary';
import { StepHeading } from './step-heading';
import { useExport } from './use-export';

const FILE_TYPES = [
  { type: 'json', icon: 'code-json' },
  { type: 'csv', icon: 'table-large' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState<ExportFileType>('json');
  const { mutate: exportData, isPending, isError } = useExport();
  const hasSynced = useSyncStatus('lastSyncedAt') !== null;
  const countsQuery = useDatabaseQuery({
    key: ['user-data-counts'],
    tables: ['sessions', 'set_logs', 'workouts', 'programs'],
    read: countUserData,
  });

  return (
    <Screen>
      <Header title={t('transfer.export.title')} />
      <ScreenBody>
        <StepHeading
          icon="tray-arrow-up"
          title={t('transfer.export.heading')}
          message={t('transfer.export.introduction')}
        />
        {!hasSynced && (
          <Banner
            icon="cloud-sync-outline"
            tone="warning"
            message={t('transfer.export.incomplete')}
          />
        )}
        <ListGroup title={t('transfer.export.format')}>
          {FILE_TYPES.map(({ type, icon }) => (
            <OptionRow
              key={type}
              title={t(`transfer.export.${type}`)}
              subtitle={t(`transfer.export.${type}Hint`)}
              startAccessory={<Icon name={icon} color="accent" />}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ListGroup>
        <SectionLabel title={t('transfer.export.contents')} />
        <QueryView query={countsQuery}>{(counts) => <CountSummary counts={counts} />}</QueryView>
      </ScreenBody>
      <ScreenFooter>
        {isError && (
          <Banner icon="alert-circle-outline" tone="error" message={t('transfer.export.failed')} />
        )}
        <Button
          label={t(
            selectedType === 'json' ? 'transfer.export.shareJson' : 'transfer.export.shareCsv',
          )}
          icon="export-variant"
          isLoading={isPending}
          onPress={() => exportData(selectedType)}
        />
      </ScreenFooter>
    </Screen>
  );
}
