import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useFormatters } from '@/hooks/use-formatters';
import { getLastImport } from '@/lib/import/last-import';

import { useCountOptions } from './use-count-options';
import { useUndoImport } from './use-undo-import';

export function LastImportCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getCountOptions = useCountOptions();
  const { confirmUndo, isUndoing } = useUndoImport();
  const { data: lastImport } = useDatabaseQuery({
    key: ['last-import'],
    tables: ['device_values'],
    read: getLastImport,
  });
  if (!lastImport) return null;

  return (
    <ListGroup title={t('transfer.import.lastImport')}>
      <ListRow
        icon="history"
        title={t('transfer.import.lastImportTitle', {
          source: t(`transfer.sources.${lastImport.source}`),
          date: formatDate(new Date(lastImport.importedAt), 'dayMonth'),
        })}
        subtitle={t('transfer.import.sessionCount', getCountOptions(lastImport.counts.sessions))}
        endAccessory={
          <Button
            label={t('common.undo')}
            variant="destructive"
            size="small"
            isLoading={isUndoing}
            onPress={confirmUndo}
          />
        }
      />
    </ListGroup>
  );
}
