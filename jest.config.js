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
  testPathIgnorePatterns,
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiledPackages}|`),
  ),
  resolver: '<rootDir>/dev/testing/jest-resolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.js'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

module.exports = { projects: [nodeProject, nativeProject], testTimeout: 60_000 };
