import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** A tab's bar already clears the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** Fills the display and keeps its content clear of the status bar and the home bar. */
export function Screen({ isTab = false, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      {children}
    </View>
  );
}
