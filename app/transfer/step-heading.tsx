import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type Tone, TONES } from '@/components/ui/tones';

interface StepHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepHeading({ icon, tone = 'accent', title, message }: StepHeadingProps) {
  const { fill, color } = TONES[tone];
  return (
    <View className="items-center gap-1.5 px-3 pb-2">
      <View
        className={mergeClassNames(
          'mb-2 h-[72px] w-[72px] items-center justify-center rounded-full',
          fill,
        )}
      >
        <Icon name={icon} size={34} color={color} />
      </View>
      <Text role="heading" aria-live="polite" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
