import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    exclude: [...configDefaults.exclude, 'dist/**', 'fault-tests/**'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
