import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { cancelDialog } from '@/components/ui/dialog';
import { OverlayBackground } from '@/components/ui/overlay';
import { useActiveColorScheme } from '@/components/ui/theme';
import { useIsRightToLeft } from '@/hooks/use-preferences';
import { palettes } from '@/theme.config';

/** Hosts a navigator, and above it the sheets, which can read every context around this. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const colorScheme = useActiveColorScheme();
  const theme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background } = palettes[colorScheme];
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [colorScheme]);

  // A dialog is drawn outside this tree, and must not outlive its screen when a sign-in ends.
  useEffect(() => cancelDialog, []);

  return (
    <NavigationContainer
      theme={theme}
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      // Android keeps the keyboard open over the next screen.
      onStateChange={() => Keyboard.dismiss()}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <OverlayBackground>{children}</OverlayBackground>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
