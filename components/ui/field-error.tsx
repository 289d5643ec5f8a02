import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }) {
  // On a phone the "alert" role announces nothing.
  useAnnouncement(message ?? null);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="secondary" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
