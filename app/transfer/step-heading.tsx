import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';

interface StepHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepHeading({ icon, tone = 'accent', title, message }: StepHeadingProps) {
  return (
    <View className="items-center gap-1.5 px-3 pb-2">
      <IconBadge icon={icon} size={72} tone={tone} className="mb-2" />
      <Text role="heading" aria-live="polite" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
