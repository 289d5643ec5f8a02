import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { useSyncStatus } from '@/hooks/use-account';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import { listFailedRowDetails, type FailedRowDetails } from '@/lib/db/sync/failed-row-repository';

/** A refused import can fail thousands of rows at once. */
const MAX_LISTED_ROW_COUNT = 20;
const EXPLAINED_ERROR_CODES = [
  'validation_failed',
  'payload_too_large',
  'row_limit_exceeded',
] as const;

function FailedRow({ row }: { row: FailedRowDetails }) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const { formatDate, formatWeekday } = useFormatters();
  const title = t(`profile.sync.rows.${row.resource}`, {
    name: row.exerciseId ? getExercise(row.exerciseId).name : (row.name ?? t('common.freeWorkout')),
    date: formatDate(new Date(row.occurredAt), 'dayMonthYear'),
    weekday: row.weekday && formatWeekday(row.weekday, 'long'),
  });
  const reason = EXPLAINED_ERROR_CODES.find((code) => code === row.errorCode) ?? 'unknown';
  return (
    <ListRow
      startAccessory={<Icon name="alert-circle-outline" color="error" />}
      title={title}
      subtitle={t(`profile.sync.reasons.${reason}`)}
    />
  );
}

export function FailedRowList() {
  const { t } = useTranslation();
  const unlistedCount = useSyncStatus('failedCount') - MAX_LISTED_ROW_COUNT;
  const query = useDatabaseQuery({
    key: ['failed-rows'],
    tables: ['unsynced_rows'],
    read: (db) => listFailedRowDetails(db, MAX_LISTED_ROW_COUNT),
  });
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
      {(rows) => (
        <ListGroup title={t('profile.sync.failedTitle')}>
          {rows.map((row) => (
            <FailedRow key={`${row.resource} ${row.rowId}`} row={row} />
          ))}
          {unlistedCount > 0 && (
            <ListRow title={t('profile.sync.moreFailed', { count: unlistedCount })} />
          )}
        </ListGroup>
      )}
    </QueryView>
  );
}
