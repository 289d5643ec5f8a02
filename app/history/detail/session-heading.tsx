import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useExercises } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import type { Session } from '@/lib/api/generated/types.gen';
import type { SessionEntry } from '@/lib/domain/history/session-entries';
import { toLocalDate } from '@/lib/domain/local-date';
import { getVolumeKg, isWorkingSet } from '@/lib/domain/set/volume';
import { capitalizeDate } from '@/lib/i18n/date-formatters';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { StatusTag } from '../status-tag';

const NO_VALUE = '–';

interface SessionHeadingProps {
  session: Session;
  entries: readonly SessionEntry[];
}

function SessionTiles({ session: { status, totalSec }, entries }: SessionHeadingProps) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const { formatClock, formatNumber, formatVolumeValue, unitLabel } = useFormatters();
  const setCount = entries.flatMap(({ sets }) => sets).filter(isWorkingSet).length;
  const volumeKg = entries.reduce(
    (sum, { sets, exerciseId }) => sum + getVolumeKg(sets, getExercise(exerciseId).trackingType),
    0,
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile
        label={t('history.detail.duration')}
        value={totalSec > 0 && status !== 'in_progress' ? formatClock(totalSec) : NO_VALUE}
        className="flex-auto"
      />
      <StatTile
        label={t('history.detail.sets')}
        value={formatNumber(setCount)}
        className="flex-auto"
      />
      <StatTile
        label={t('history.detail.volume')}
        value={formatVolumeValue(volumeKg)}
        unit={unitLabel}
        className="flex-auto"
      />
    </View>
  );
}

/** A session's name, date, totals and note. */
export function SessionHeading({ session, entries }: SessionHeadingProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const startedAt = new Date(session.startedAt);
  // After travel, the start in this time zone can fall on another date than the session's own.
  const isStartOnLocalDate = toLocalDate(startedAt) === session.localDate;
  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {session.workoutName ?? t('common.freeWorkout')}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text color="secondary">
            {joinDetails(
              capitalizeDate(formatDate(session.localDate, 'fullDate')),
              isStartOnLocalDate && formatTime(startedAt),
            )}
          </Text>
          <StatusTag status={session.status} />
        </View>
      </View>
      <SessionTiles session={session} entries={entries} />
      {session.note && (
        <Card className="flex-row gap-3">
          <Icon name="note-text-outline" color="muted" />
          <Text color="secondary" className="flex-1">
            {session.note}
          </Text>
        </Card>
      )}
    </>
  );
}
