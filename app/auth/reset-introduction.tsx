import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';

export function ResetIntroduction({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View className="items-center gap-4 px-4 py-3">
      <IconBadge icon={icon} size={64} />
      <Text color="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
