const expoPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/server/node_modules', '<rootDir>/(dev/)?dist'];
const testPathIgnorePatterns = ['/node_modules/', '<rootDir>/server/', '<rootDir>/e2e/'];
const untranspiledPackages = ['@gorhom', 'react-freeze', '@shopify/flash-list', 'uuid'].join('|');

/** Tests named *.test.ts run in plain Node, which starts much faster than React Native. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: [...testPathIgnorePatterns, '\\.native\\.test\\.ts$'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

/** Screens (*.test.tsx) and Expo adapters (*.native.test.ts) run under React Native's mocks. */
const nativeProject = {
  displayName: 'native',
  preset: 'jest-expo/ios',
  testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
  testPathIgnorePatterns: [...testPathIgnorePatterns, '\\.android\\.test\\.tsx$'],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiledPackages}|`),
  ),
  resolver: '<rootDir>/dev/testing/jest-resolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.js'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

/** What only Android has (*.android.test.tsx), such as the back button, runs as Android. */
const androidProject = {
  ...nativeProject,
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: ['**/*.android.test.tsx'],
  testPathIgnorePatterns,
};

module.exports = { projects: [nodeProject, nativeProject, androidProject], testTimeout: 60_000 };
