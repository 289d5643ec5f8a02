import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { expoHaptics } from './haptics';

jest.mock('expo-haptics');

test.each([
  ['selection', selectionAsync, []],
  ['impact', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
] as const)('plays %s', (kind, nativeFunction, expectedArguments) => {
  jest.mocked(nativeFunction).mockResolvedValue();
  expoHaptics.play(kind);
  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
