import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionTotals } from '@/app/programs/use-session-totals';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { Session } from '@/lib/api/generated/types.gen';
import { joinDetails } from '@/lib/i18n/set-formatters';

/** `date` is the day on screen, which for a program slot may differ from the session's. */
export function DoneCard({ session, date }: { session: Session; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatDate, formatVolume } = useFormatters();
  const totals = useSessionTotals([session]);
  const name = session.workoutName ?? t('common.freeWorkout');
  const status =
    session.localDate === date
      ? t('today.completed')
      : t('today.completedOn', { date: formatDate(session.localDate, 'shortWeekdayDayMonth') });
  const details = joinDetails(
    session.totalSec > 0 && formatDuration(session.totalSec),
    totals && t('common.setCount', { count: totals.setCount }),
    totals && totals.volumeKg > 0 && formatVolume(totals.volumeKg),
  );

  return (
    <PressableCard
      label={joinDetails(status, name, details)}
      className="flex-row items-center gap-3 border-success/edge"
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <IconBadge icon="check-bold" size={48} tone="success" />
      <View className="flex-1">
        <Text variant="label" color="success">
          {status}
        </Text>
        <Text variant="subheading">{name}</Text>
        <Text variant="secondary" color="muted">
          {details}
        </Text>
      </View>
      <Icon name="chevron-right" color="muted" />
    </PressableCard>
  );
}
