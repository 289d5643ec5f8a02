import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function ResetIntroduction({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View className="items-center gap-4 px-4 py-3">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-accent/tint">
        <Icon name={icon} size={32} color="accent" />
      </View>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
