import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { createFakePreferenceStore } from '@/dev/services/fake-preference-store';

import { createNativeLayoutDirection } from './layout-direction';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(I18nManager, 'isRTL', false);
});

test.each([
  ['rtl', true],
  ['ltr', false],
] as const)('sets both flags for %s', async (direction, expectedFlag) => {
  await createNativeLayoutDirection(createFakePreferenceStore()).apply(direction);
  expect(allowRtl).toHaveBeenCalledWith(expectedFlag);
  expect(forceRtl).toHaveBeenCalledWith(expectedFlag);
});

test('does not reload when the direction is already in effect', async () => {
  await createNativeLayoutDirection(createFakePreferenceStore()).apply('ltr');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads only once when a reload does not change the direction', async () => {
  const preferenceStore = createFakePreferenceStore();
  await createNativeLayoutDirection(preferenceStore).apply('rtl');
  await createNativeLayoutDirection(preferenceStore).apply('rtl');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('reloads for each change that takes effect', async () => {
  const layoutDirection = createNativeLayoutDirection(createFakePreferenceStore());
  for (const direction of ['rtl', 'ltr', 'rtl'] as const) {
    await layoutDirection.apply(direction);
    jest.replaceProperty(I18nManager, 'isRTL', direction === 'rtl');
  }
  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
