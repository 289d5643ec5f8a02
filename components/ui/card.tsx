import { Pressable, View, type ViewProps } from 'react-native';

import { mergeClassNames } from './class-names';

const CARD_CLASS_NAME = 'rounded-card border border-border bg-card p-4';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClassNames(CARD_CLASS_NAME, className)} {...props} />;
}

interface PressableCardProps extends ViewProps {
  label: string;
  onPress: () => void;
}

export function PressableCard({ label, onPress, className, ...props }: PressableCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClassNames(CARD_CLASS_NAME, 'active:opacity-70', className)}
      {...props}
    />
  );
}
