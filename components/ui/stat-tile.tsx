import { View } from 'react-native';

import { Card } from './card';
import { mergeClassNames } from './class-names';
import { Text } from './text';
import type { ColorName } from './theme';

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  note?: string;
  noteColor?: ColorName;
  className?: string;
}

/** Shares a `flex-row` equally with its siblings. */
export function StatTile({
  label,
  value,
  unit,
  note,
  noteColor = 'muted',
  className,
}: StatTileProps) {
  return (
    <Card accessible className={mergeClassNames('flex-1 gap-0.5 p-3.5', className)}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="number">{value}</Text>
        {unit && (
          <Text variant="secondary" color="muted">
            {unit}
          </Text>
        )}
      </View>
      {note && (
        <Text variant="secondary" color={noteColor}>
          {note}
        </Text>
      )}
    </Card>
  );
}
