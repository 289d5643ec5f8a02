import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { CHART_HEIGHT } from './chart-frame';

export function EmptyChart({ message }: { message: string }) {
  return (
    <View
      className="items-center justify-center gap-2 rounded-field border border-dashed border-border-strong p-4"
      style={{ minHeight: CHART_HEIGHT }}
    >
      <Icon name="chart-line" size={32} color="muted" />
      <Text variant="secondary" color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
