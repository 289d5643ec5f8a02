import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useFormatters } from '@/hooks/use-formatters';
import { WEEKDAYS } from '@/lib/domain/local-date';

interface WeekdayChipsProps {
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ weekdays, onChange }: WeekdayChipsProps) {
  const { formatWeekday } = useFormatters();
  const toggleWeekday = (toggled: number) =>
    onChange(WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggled)));
  return (
    <View className="flex-row gap-[3px]">
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          label={formatWeekday(weekday, 'compact')}
          accessibilityLabel={formatWeekday(weekday, 'long')}
          isSelected={weekdays.includes(weekday)}
          className="flex-1 px-0"
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </View>
  );
}
