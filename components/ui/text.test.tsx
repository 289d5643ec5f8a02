import { render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { PreferencesContext } from '@/hooks/use-preferences';

import { Text } from './text';
import { ThemeProvider } from './theme';

const MIXED_TEXT = 'Push A · دفع';

function renderMixedText(locale) {
  render(
    <PreferencesContext value={createStore(() => ({ locale }))}>
      <ThemeProvider colorScheme="dark">
        <Text>{MIXED_TEXT}</Text>
      </ThemeProvider>
    </PreferencesContext>,
  );
}

it('reads a text that starts with a Latin name from the right in Arabic', () => {
  renderMixedText('ar');

  expect(screen.getByText('\u200f\u2066Push A\u2069 · دفع')).toBeOnTheScreen();
});

it('adds no direction character in English', () => {
  renderMixedText('en');

  expect(screen.getByText(MIXED_TEXT)).toBeOnTheScreen();
});
