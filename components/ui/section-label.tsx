import { View } from 'react-native';

import { Text } from './text';

export function SectionLabel({ title, detail }: { title: string; detail?: string }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {detail && (
        <Text variant="secondaryCompact" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}
