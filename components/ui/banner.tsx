import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Button } from './button';
import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ icon, message, title, tone = 'neutral', action, className }: BannerProps) {
  const { fill, border, color } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role="alert"
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-field border px-3 py-2.5',
        (title || action) && 'items-start',
        fill,
        border,
        className,
      )}
    >
      <Icon name={icon} size={title ? 24 : 18} color={color} />
      <View className="flex-1">
        {title && <Text variant="row">{title}</Text>}
        <Text variant="secondary" color="secondary">
          {message}
        </Text>
        {action && (
          <Button {...action} variant="text" size="small" className="-mb-2 -ms-2 self-start" />
        )}
      </View>
    </View>
  );
}
