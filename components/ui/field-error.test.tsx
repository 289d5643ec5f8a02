import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '@/dev/testing/render-app';

it('announces its message to a screen reader', async () => {
  await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Bar and plates' }));

  await userEvent.clear(await screen.findByLabelText('Bar weight'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a number from 0 to 100',
  );
});
