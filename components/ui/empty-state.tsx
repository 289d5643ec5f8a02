import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks/use-font-scale';

import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import type { Tone } from './tones';

const ILLUSTRATIONS = {
  deadlift: require('@/assets/illustrations/deadlift.webp'),
  squat: require('@/assets/illustrations/squat.webp'),
  curl: require('@/assets/illustrations/curl.webp'),
  press: require('@/assets/illustrations/press.webp'),
};

const MAX_PICTURE_SIZE = 200;
const PICTURE_SHARE_OF_HEIGHT = 0.22;

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;

interface EmptyStateProps {
  picture: { illustration: keyof typeof ILLUSTRATIONS } | { icon: IconName; tone?: Tone };
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

function Picture({ picture }: Pick<EmptyStateProps, 'picture'>) {
  const size = Math.min(MAX_PICTURE_SIZE, useWindowDimensions().height * PICTURE_SHARE_OF_HEIGHT);
  if ('icon' in picture) {
    return <IconBadge {...picture} size={96} />;
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-stage"
      style={{ width: size, height: size }}
    >
      <Image
        source={ILLUSTRATIONS[picture.illustration]}
        contentFit="contain"
        style={{ width: size * 0.78, height: size * 0.78 }}
      />
    </View>
  );
}

export function EmptyState({ picture, title, message, action, secondaryAction }: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="grow items-center justify-center gap-4 px-5 py-3">
      {!isLargeText && <Picture picture={picture} />}
      <View className="gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      <View className="gap-1 self-stretch">
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </View>
    </View>
  );
}
