import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useFormatters } from '@/hooks/use-formatters';
import { listSetLogsOfSessions } from '@/lib/db/set-log-repository';
import type { ProgramProgress } from '@/lib/domain/program/program-progress';
import { getProgramTotals } from '@/lib/domain/program/program-totals';

export function FinishedSummary({ progress }: { progress: ProgramProgress }) {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatVolumeValue, unitLabel } = useFormatters();
  const sessionIds = progress.sessions.map(({ id }) => id);
  const { data: setLogs = [] } = useDatabaseQuery({
    key: ['program-set-logs', sessionIds],
    tables: ['set_logs'],
    read: (db) => listSetLogsOfSessions(db, sessionIds),
  });
  const totals = getProgramTotals(progress, setLogs);

  return (
    <>
      <Card className="flex-row items-center gap-3 border-warning/edge bg-warning/tint">
        <Icon name="trophy" size={36} color="warning" />
        <View className="flex-1">
          <Text role="heading" variant="subheading">
            {t('programs.finished.title')}
          </Text>
          <Text variant="secondary" color="secondary">
            {t('programs.finished.message')}
          </Text>
        </View>
      </Card>
      <View className="flex-row gap-3">
        <StatTile
          label={t('programs.finished.sessions')}
          value={formatNumber(totals.doneCount)}
          unit={t('programs.finished.ofTotal', { total: totals.slotCount })}
          note={formatDuration(totals.totalSec)}
        />
        <StatTile
          label={t('programs.finished.volume')}
          value={formatVolumeValue(totals.volumeKg)}
          unit={unitLabel}
          note={t('common.setCount', { count: totals.setCount })}
        />
      </View>
    </>
  );
}
