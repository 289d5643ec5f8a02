import { Pressable, StyleSheet, Text, View } from 'react-native';

import { formatTimeOfDay, parseTimeOfDay } from '@/lib/services/time-of-day';
import type { TimePickerProps } from '@/lib/services/time-picker';
import { palettes, radii, spacing } from '@/theme.config';

const MINUTE_STEP = 5;

interface ColumnProps {
  unit: string;
  text: string;
  isDark: boolean;
  onStep: (direction: 1 | -1) => void;
}

function Column({ unit, text, isDark, onStep }: ColumnProps) {
  const colors = palettes[isDark ? 'dark' : 'light'];
  const renderButton = (direction: 1 | -1) => (
    <Pressable
      role="button"
      aria-label={`${direction === 1 ? 'Next' : 'Previous'} ${unit}`}
      onPress={() => onStep(direction)}
      style={[styles.button, { backgroundColor: colors.raised }]}
    >
      <Text style={{ color: colors.foreground }}>{direction === 1 ? '+' : '−'}</Text>
    </Pressable>
  );
  return (
    <View style={styles.column}>
      {renderButton(1)}
      <Text style={{ color: colors.foreground }}>{text}</Text>
      {renderButton(-1)}
    </View>
  );
}

/** An inline picker for the browser, where DateTimePicker renders nothing. */
export function FakeTimePicker({ time, isDark, onChange }: TimePickerProps) {
  const { hour, minute } = parseTimeOfDay(time);
  const stepHour = (step: number) =>
    onChange(formatTimeOfDay({ hour: (hour + step + 24) % 24, minute }));
  const stepMinute = (step: number) =>
    onChange(formatTimeOfDay({ hour, minute: (minute + step * MINUTE_STEP + 60) % 60 }));
  return (
    <View style={styles.row}>
      <Column unit="hour" text={time.slice(0, 2)} isDark={isDark} onStep={stepHour} />
      <Column unit="minute" text={time.slice(3)} isDark={isDark} onStep={stepMinute} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.gap },
  column: { alignItems: 'center', gap: spacing.gap },
  button: { padding: spacing.screen, borderRadius: radii.button },
});
