import { Pressable } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import type { ColorName } from './theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondary',
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full bg-raised active:opacity-60',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
