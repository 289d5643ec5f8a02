import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { formatTimeOfDay, parseTimeOfDay } from '@/lib/services/time-of-day';
import type { TimePickerProps } from '@/lib/services/time-picker';

const MINUTE_STEP = 5;
const PERIOD_OPTIONS = [
  { value: 'am', label: 'AM' },
  { value: 'pm', label: 'PM' },
] as const;

interface TimeColumnProps {
  unit: 'hour' | 'minute';
  value: number;
  onStep: (step: 1 | -1) => void;
}

function TimeColumn({ unit, value, onStep }: TimeColumnProps) {
  return (
    <View className="items-center gap-2">
      <IconButton icon="chevron-up" label={`Increase ${unit}`} onPress={() => onStep(1)} />
      <View className="w-24 items-center rounded-field border border-border bg-raised py-3">
        <Text variant="numberLarge">{String(value).padStart(2, '0')}</Text>
      </View>
      <IconButton icon="chevron-down" label={`Decrease ${unit}`} onPress={() => onStep(-1)} />
    </View>
  );
}

/** An inline picker for the browser, where DateTimePicker renders nothing. */
export function FakeTimePicker({ time, is24Hour, onChange }: TimePickerProps) {
  const { hour, minute } = parseTimeOfDay(time);
  const setHour = (value: number) => onChange(formatTimeOfDay({ hour: (value + 24) % 24, minute }));
  const setMinute = (value: number) =>
    onChange(formatTimeOfDay({ hour, minute: (value + 60) % 60 }));

  return (
    <View className="gap-4 self-center py-2">
      {/* Hours precede minutes in right-to-left languages too. */}
      <View className="flex-row items-center gap-3" style={{ direction: 'ltr' }}>
        <TimeColumn
          unit="hour"
          value={is24Hour ? hour : hour % 12 || 12}
          onStep={(step) => setHour(hour + step)}
        />
        <Text variant="numberLarge" color="muted">
          :
        </Text>
        <TimeColumn
          unit="minute"
          value={minute}
          onStep={(step) => setMinute(minute + step * MINUTE_STEP)}
        />
      </View>
      {!is24Hour && (
        <SegmentedControl
          role="radio"
          options={PERIOD_OPTIONS}
          value={hour < 12 ? 'am' : 'pm'}
          onChange={(period) => setHour((hour % 12) + (period === 'pm' ? 12 : 0))}
        />
      )}
    </View>
  );
}
