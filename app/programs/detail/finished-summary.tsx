import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ProgramProgress } from '@/lib/domain/program/program-progress';

import { OutcomeIcon, useProgressText } from '../program-progress-summary';
import { useSessionTotals } from '../use-session-totals';

export function FinishedSummary({ progress }: { progress: ProgramProgress }) {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatVolumeValue, unitLabel } = useFormatters();
  const slots = progress.weeks.flatMap((week) => week.slots);
  const sessions = slots.flatMap(({ session }) => session ?? []);
  const totalSec = sessions.reduce((sum, session) => sum + session.totalSec, 0);
  const totals = useSessionTotals(sessions);
  const title = useProgressText(progress);

  return (
    <>
      <Card
        className={mergeClassNames(
          'flex-row items-center gap-3',
          progress.outcome === 'complete' && 'border-warning/edge bg-warning-fill/tint',
        )}
      >
        <OutcomeIcon progress={progress} size={36} />
        <View className="flex-1">
          <Text role="heading" variant="subheading">
            {title}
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
