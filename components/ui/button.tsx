import { ActivityIndicator, Pressable } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { usePalette, type ColorName } from './theme';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'border border-border-strong bg-raised', color: 'foreground' },
  destructive: { className: 'border border-border-strong bg-raised', color: 'error' },
  inverse: { className: 'bg-foreground', color: 'background' },
  dashed: { className: 'border border-dashed border-border-strong', color: 'accent' },
  text: { className: '', color: 'accent' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const { color } = VARIANTS[variant];
  const isLarge = size === 'large';
  const isLargePrimary = isLarge && variant === 'primary';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={
        isLargePrimary && !isDisabled ? { boxShadow: `0 4px 16px ${palette.accent}40` } : undefined
      }
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 py-1.5 active:opacity-70',
        isLarge ? 'min-h-[54px] rounded-button px-4' : 'min-h-11 min-w-11 rounded-field px-3.5',
        VARIANTS[variant].className,
        variant === 'text' && 'min-h-11 px-2',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isLoading && icon && <Icon name={icon} size={isLarge ? 22 : 18} color={color} />}
      <Text
        variant={isLarge ? 'rowCompact' : 'control'}
        weight={variant === 'primary' ? 'bold' : 'semiBold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
