import { render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { cssInterop } from 'nativewind';
import { View } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { ThemeProvider } from './theme';

// Metro does this in the app: it compiles the classes for the phone and hands them to the runtime.
beforeAll(() => {
  const env = { ...process.env, NATIVEWIND_OS: 'ios' };
  const css = execFileSync('npx', ['tailwindcss', '-i', 'global.css'], { env, stdio: 'pipe' });
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  cssInterop(View, { className: 'style' });
});

it.each([
  ['dark', 'bg-card', 'rgba(17, 29, 56, 1)'],
  ['light', 'bg-card', 'rgba(255, 255, 255, 1)'],
  ['dark', 'bg-accent/tint', 'rgba(46, 191, 191, 0.14'],
])('resolves the %s colour of %s on a phone', (colorScheme, className, expectedColor) => {
  render(
    <ThemeProvider colorScheme={colorScheme}>
      <View testID="sample" className={className} />
    </ThemeProvider>,
  );

  expect(screen.getByTestId('sample').props.style.backgroundColor).toContain(expectedColor);
});
