require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// TanStack Query notifies components from a timer, which can fire between a test's steps.
require('@tanstack/react-query').notifyManager.setNotifyFunction((notify) =>
  require('@testing-library/react-native').act(notify),
);

// The first render of a screen loads its modules, which takes seconds with a cold cache.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
