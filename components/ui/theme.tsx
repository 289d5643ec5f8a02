import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { palettes } from '@/theme.config';

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorName = keyof Palette;

const ColorSchemeContext = createContext<ColorScheme>('dark');

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([name, hexColor]) => [
    `--color-${name}`,
    toRgbChannels(hexColor),
  ]);
  return vars(Object.fromEntries(entries));
}

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Supplies the palette both to `usePalette` and to the colour classes of its descendants. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  const colorVariables = useMemo(() => createColorVariables(palettes[colorScheme]), [colorScheme]);
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1 bg-background" style={colorVariables}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Returns the colours for props that take no class name, such as those of SVG elements. */
export function usePalette(): Palette {
  return palettes[useActiveColorScheme()];
}
