import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/stat-tile';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useFormatters } from '@/hooks/use-formatters';
import type { Session } from '@/lib/api/generated/types.gen';
import type { SessionSummary } from '@/lib/domain/session/session-selectors';
import { roundToDecimals } from '@/lib/domain/units';
import { loadPreviousVolumeKg } from '@/lib/session/previous-volume';

function VolumeTile({ session, volumeKg }: { session: Session; volumeKg: number }) {
  const { t } = useTranslation();
  const { formatVolumeValue, formatPercent, unitLabel } = useFormatters();
  const { data: previousVolumeKg } = useDatabaseQuery({
    key: ['previous-volume', session.id],
    tables: ['sessions', 'set_logs'],
    read: (db) => loadPreviousVolumeKg(db, session),
  });
  const change = previousVolumeKg ? roundToDecimals(volumeKg / previousVolumeKg - 1, 2) : null;

  function describeChange(fraction: number): string {
    if (fraction === 0) return t('session.summary.volumeSame');
    const percent = formatPercent(Math.abs(fraction));
    return t(fraction > 0 ? 'session.summary.volumeUp' : 'session.summary.volumeDown', { percent });
  }

  return (
    <StatTile
      label={t('session.summary.volume')}
      value={formatVolumeValue(volumeKg)}
      unit={unitLabel}
      note={change === null ? undefined : describeChange(change)}
      noteColor={change !== null && change > 0 ? 'success' : 'muted'}
    />
  );
}

export function SummaryTiles({ session, summary }: { session: Session; summary: SessionSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { doneSetCount, plannedSetCount } = summary;
  const skippedSetCount = plannedSetCount - doneSetCount;
  return (
    <View className="flex-row gap-3">
      <StatTile
        label={t('session.summary.sets')}
        value={formatNumber(doneSetCount)}
        unit={t('session.summary.ofPlanned', { total: plannedSetCount })}
        note={
          skippedSetCount > 0
            ? t('session.summary.skippedSets', { count: skippedSetCount })
            : t('session.summary.allSets')
        }
        noteColor={skippedSetCount > 0 ? 'muted' : 'success'}
      />
      <VolumeTile session={session} volumeKg={summary.volumeKg} />
    </View>
  );
}
