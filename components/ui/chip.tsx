import { Pressable } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** A "checkbox" is one of several choices, a "radio" the only one; a "button" opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  accessibilityLabel?: string;
  endIcon?: IconName;
  className?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  role = 'checkbox',
  accessibilityLabel = label,
  endIcon,
  className,
}: ChipProps) {
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-11 flex-row items-center justify-center gap-1 rounded-chip border px-3 active:opacity-70',
        isSelected ? 'border-accent bg-accent/tint' : 'border-border-strong bg-card',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Text variant="control" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={16} color={color} />}
    </Pressable>
  );
}
