import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { type Tone, TONES } from './tones';

interface IconBadgeProps {
  icon: IconName;
  /** The circle's diameter. */
  size: number;
  tone?: Tone;
  className?: string;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, size, tone = 'accent', className }: IconBadgeProps) {
  const { fill, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames('items-center justify-center rounded-full', fill, className)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
