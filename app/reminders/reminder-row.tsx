import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeDate } from '@/lib/i18n/date-formatters';
import { convertTimeToDate } from '@/lib/services/time-of-day';

import type { DayReminder } from './use-reminder-week';

interface ReminderRowProps {
  reminder: DayReminder;
  workoutNames: readonly string[];
  isDisabled: boolean;
  onToggle: (enabled: boolean) => void;
  onEditTime: () => void;
}

export function ReminderRow({
  reminder,
  workoutNames,
  isDisabled,
  onToggle,
  onEditTime,
}: ReminderRowProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatTime, formatList } = useFormatters();
  const weekday = formatWeekday(reminder.weekday, 'long');
  const time = formatTime(convertTimeToDate(reminder.time));
  const isActive = reminder.enabled && !isDisabled;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 py-2.5">
      <View className="shrink grow">
        <Text variant="rowCompact" color={isActive ? 'foreground' : 'secondary'}>
          {capitalizeDate(weekday)}
        </Text>
        {workoutNames.length > 0 && (
          <Text variant="secondaryCompact" color="muted" numberOfLines={1} className="max-w-36">
            {formatList(workoutNames)}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <Chip
          role="button"
          label={time}
          accessibilityLabel={t('reminders.editTime', { weekday, time })}
          isSelected={isActive}
          isDisabled={isDisabled}
          className="min-w-[72px]"
          onPress={onEditTime}
        />
        <Switch
          label={weekday}
          isOn={reminder.enabled}
          isDisabled={isDisabled}
          onChange={onToggle}
        />
      </View>
    </View>
  );
}
