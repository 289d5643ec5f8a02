import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Drawn before the label, in place of an icon. */
  children?: ReactNode;
}

export function Tag({ label, tone = 'neutral', icon, children }: TagProps) {
  const { fill, color } = TONES[tone];
  return (
    <View className={mergeClassNames('flex-row items-center gap-1 rounded-lg px-2 py-1', fill)}>
      {icon && <Icon name={icon} size={14} color={color} />}
      {children}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
