import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Drawn before the text, in place of an icon. */
  startAccessory?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  endAccessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  icon,
  startAccessory,
  value,
  onPress,
  endAccessory = onPress && <Icon name="chevron-right" color="muted" />,
  isDestructive = false,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />}
      {startAccessory}
      <View className="flex-1">
        <Text variant="row" color={isDestructive ? 'error' : 'foreground'}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text color="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {endAccessory}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
