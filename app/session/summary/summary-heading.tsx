import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import type { Session } from '@/lib/api/generated/types.gen';
import { joinDetails } from '@/lib/i18n/set-formatters';
import { durationsMs } from '@/theme.config';

export function SummaryHeading({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatDate, formatClock } = useFormatters();
  useAnnouncement(t('session.summary.title'));
  return (
    <View className="items-center pt-4">
      <Animated.View entering={ZoomIn.duration(durationsMs.slow)}>
        <View className="rounded-full bg-accent/tint p-2.5">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-accent">
            <Icon name="check-bold" size={36} color="onAccent" />
          </View>
        </View>
      </Animated.View>
      <Text role="heading" variant="title" className="pt-2 text-center">
        {t('session.summary.title')}
      </Text>
      <Text variant="secondary" color="muted" className="text-center">
        {joinDetails(
          session.workoutName ?? t('common.freeWorkout'),
          formatDate(session.localDate, 'weekdayDayMonth'),
        )}
      </Text>
      <View accessible className="items-center pt-1">
        <Text variant="numberHero">{formatClock(session.totalSec)}</Text>
        <Text variant="label" color="muted" className="-mt-1">
          {t('session.summary.totalTime')}
        </Text>
      </View>
    </View>
  );
}
