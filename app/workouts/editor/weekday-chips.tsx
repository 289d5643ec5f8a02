import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useFormatters } from '@/hooks/use-formatters';
import { toggleValue } from '@/lib/collections';
import { WEEKDAYS } from '@/lib/domain/local-date';

interface WeekdayChipsProps {
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ weekdays, onChange }: WeekdayChipsProps) {
  const { formatWeekday } = useFormatters();
  const toggleWeekday = (toggled: number) => onChange(toggleValue(weekdays, toggled).sort());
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
