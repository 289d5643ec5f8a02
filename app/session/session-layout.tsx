import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenFooter } from '@/components/ui/screen-footer';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Fits the screen at the default font size, and scrolls when larger text does not. */
export function SessionBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      className="flex-1"
      contentContainerClassName={useIsShortScreen() ? 'grow gap-2 px-4' : 'grow gap-3 px-4 pb-1'}
    >
      {children}
    </ScrollView>
  );
}

/**
 * Ignores touches for a moment after it mounts. Every view has its main button in the same spot,
 * where the second tap of a double tap would otherwise press it.
 */
export function SessionFooter({ children }: { children: ReactNode }) {
  const isShortScreen = useIsShortScreen();
  const [isTouchable, setIsTouchable] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <ScreenFooter>
      <View
        // Otherwise the view is removed when it becomes touchable, and its inputs are reattached.
        collapsable={false}
        pointerEvents={isTouchable ? 'auto' : 'none'}
        className={isShortScreen ? 'gap-2' : 'gap-3'}
      >
        {children}
      </View>
    </ScreenFooter>
  );
}
