import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderApp } from '@/dev/testing/render-app';

// Jest has no layout, so these check what the native keyboard handling is given.

const SMALL_PHONE = { width: 360, height: 640, scale: 2, fontScale: 1 };
const KEYBOARD_HEIGHT = 280;

type Element = ReturnType<typeof screen.getByText>;

function hasAncestorWithProp({ parent }: Element, propName: string): boolean {
  return parent !== null && (propName in parent.props || hasAncestorWithProp(parent, propName));
}

async function openFromProfile(name: RegExp) {
  Dimensions.set({ window: SMALL_PHONE });
  const keyboard = { isVisible: true, height: KEYBOARD_HEIGHT };
  jest.mocked(useKeyboardState).mockImplementation((select) => select(keyboard));
  await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await userEvent.press(await screen.findByRole('button', { name }));
}

it("keeps a screen's last field and its button above the keyboard", async () => {
  await openFromProfile(/^Contact us/);

  expect(hasAncestorWithProp(await screen.findByLabelText('Message'), 'bottomOffset')).toBe(true);
  expect(hasAncestorWithProp(screen.getByRole('button', { name: 'Send' }), 'offset')).toBe(true);
});

it('limits a sheet to the height above the keyboard', async () => {
  await openFromProfile(/Add your name|Edit name/);

  const sheet = await screen.findByLabelText('Edit name', { includeHiddenElements: true });

  expect(sheet.props.style.maxHeight).toBeLessThan(SMALL_PHONE.height - KEYBOARD_HEIGHT);
});
