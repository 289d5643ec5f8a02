import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStartWorkout } from '@/app/programs/use-start-workout';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { PlannedWorkout } from '@/lib/domain/program/day-plan';

export function MissedWorkoutCard({ planned }: { planned: PlannedWorkout }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const startWorkout = useStartWorkout();
  const { workout, slot, date } = planned;
  return (
    <Card className="flex-row items-center gap-3 border-warning/edge py-3">
      <Icon name="calendar-clock" size={26} color="warning" />
      <View className="flex-1">
        <Text variant="rowCompact">{workout.name}</Text>
        <Text variant="secondary" color="warning">
          {t('today.missedOn', { weekday: formatDate(date, 'longWeekday') })}
        </Text>
      </View>
      <Button
        label={t('programs.start')}
        accessibilityLabel={t('programs.startNamed', { name: workout.name })}
        variant="secondary"
        size="small"
        onPress={() => startWorkout(workout.id, slot)}
      />
    </Card>
  );
}
