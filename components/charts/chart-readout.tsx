import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface ChartReadoutProps {
  value: string;
  unit?: string;
  /** Names the selected point or bar. */
  caption: string;
  trend?: { text: string; isImprovement: boolean };
}

/** The selected value of a chart, shown above it where the finger does not cover it. */
export function ChartReadout({ value, unit, caption, trend }: ChartReadoutProps) {
  return (
    <View accessible aria-live="polite">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="numberLarge">{value}</Text>
        {unit && (
          <Text variant="secondary" color="muted">
            {unit}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" color="muted">
          {caption}
        </Text>
        {trend && (
          <Text variant="secondary" color={trend.isImprovement ? 'success' : 'muted'}>
            {trend.text}
          </Text>
        )}
      </View>
    </View>
  );
}
