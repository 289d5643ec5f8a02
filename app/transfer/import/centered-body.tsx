import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenBody } from '@/components/ui/screen-body';

export function CenteredBody({ children }: { children: ReactNode }) {
  return (
    <ScreenBody>
      <View className="grow justify-center gap-3">{children}</View>
    </ScreenBody>
  );
}
