import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ProgramProgress } from '@/lib/domain/program/program-progress';

import { useSessionTotals } from '../use-session-totals';

export function FinishedSummary({ progress }: { progress: ProgramProgress }) {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatVolumeValue, unitLabel } = useFormatters();
  const slots = progress.weeks.flatMap((week) => week.slots);
  const sessions = slots.flatMap(({ session }) => session ?? []);
  const totalSec = sessions.reduce((sum, session) => sum + session.totalSec, 0);
  const totals = useSessionTotals(sessions);

  return (
    <>
      <Card className="flex-row items-center gap-3 border-warning/edge bg-warning-fill/tint">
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
          value={formatNumber(sessions.length)}
          unit={t('programs.finished.ofTotal', { total: slots.length })}
          note={formatDuration(totalSec)}
        />
        <StatTile
          label={t('programs.finished.volume')}
          value={totals ? formatVolumeValue(totals.volumeKg) : '–'}
          unit={unitLabel}
          note={totals ? t('common.setCount', { count: totals.setCount }) : undefined}
        />
      </View>
    </>
  );
}
