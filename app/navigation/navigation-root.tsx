import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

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

  return (
    <NavigationContainer
      theme={theme}
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <OverlayBackground>{children}</OverlayBackground>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
