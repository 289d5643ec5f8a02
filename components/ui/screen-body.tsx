import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme.config';

/** Leaves room between the focused field and the keyboard for the field's error and the footer. */
const KEYBOARD_CLEARANCE = 110;

interface ScreenBodyProps {
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** The scrolling part of a screen. It keeps the focused field above the keyboard. */
export function ScreenBody({ refreshControl, children }: ScreenBodyProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing.gap,
        paddingHorizontal: spacing.screen,
        paddingBottom: spacing.screen,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
