import { defineConfig } from '@playwright/test';

import { API_URL, APP_PORT, APP_URL, findChromium } from './e2e/support/environment';
import type { AppOptions } from './e2e/support/fixtures';

const SMALL_PHONE = { width: 360, height: 640 };
const REGULAR_PHONE = { width: 390, height: 844 };
const LARGE_PHONE = { width: 430, height: 932 };

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  // Each new window would otherwise spend a second of CPU on its address bar's popups.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
];

/** Each scene in e2e/screenshots is captured once for each of these. */
const SCREENSHOT_VARIANTS = {
  dark: { viewport: REGULAR_PHONE },
  light: { viewport: LARGE_PHONE, theme: 'light' },
  small: { viewport: SMALL_PHONE },
  german: { viewport: SMALL_PHONE, appLocale: 'de' },
  arabic: { viewport: REGULAR_PHONE, appLocale: 'ar' },
  'large-text': { viewport: REGULAR_PHONE, fontScale: 2 },
} as const;

export default defineConfig<AppOptions>({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: REGULAR_PHONE,
    hasTouch: true,
    isMobile: true,
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testIgnore: '**/screenshots/**', testMatch: '*.spec.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.spec.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      command: 'node --import tsx e2e/support/start-server.ts',
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    { command: `npx sirv dev/dist --quiet --port ${APP_PORT}`, url: APP_URL, timeout: 120_000 },
  ],
});
