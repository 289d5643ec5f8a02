import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Locale } from '@/lib/api/generated/types.gen';
import { createI18n } from '@/lib/i18n/create-i18n';
import type { Preferences } from '@/lib/preferences';

import { AppPage } from './app-page';
import { captureScene } from './capture';
import { emulateFontScale } from './font-scale';
import { createTestAccount, type TestAccount } from './test-account';
import { loadTestCatalog, type TestCatalog } from './test-catalog';

export interface AppOptions {
  appLocale: Locale;
  theme: Preferences['theme'];
  fontScale: number;
}

interface TestFixtures extends AppOptions {
  /** Translates into `appLocale`, so that one scene runs in every language. */
  t: TFunction;
  account: TestAccount;
  /** The test fails if this device, or one from `createDevice`, logs an error or a warning. */
  app: AppPage;
  createDevice: (page?: Page) => Promise<AppPage>;
  capture: (sceneName: string) => Promise<void>;
}

export const test = base.extend<TestFixtures, { catalog: TestCatalog }>({
  appLocale: ['en', { option: true }],
  theme: ['dark', { option: true }],
  fontScale: [1, { option: true }],
  locale: ({ appLocale }, provide) => provide(appLocale === 'en' ? 'en-GB' : appLocale),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  catalog: [async ({}, provide) => provide(await loadTestCatalog()), { scope: 'worker' }],
  t: ({ appLocale }, provide) => provide(createI18n(appLocale).t),
  account: async ({ appLocale }, provide) => provide(await createTestAccount(appLocale)),

  createDevice: async ({ browser, t, appLocale, theme, fontScale }, provide) => {
    const preferences = { locale: appLocale, theme, weightUnit: 'kg', soundOn: true } as const;
    const devices: AppPage[] = [];
    const ownPages: Page[] = [];
    await provide(async (givenPage) => {
      const page = givenPage ?? (await browser.newPage());
      if (!givenPage) ownPages.push(page);
      if (fontScale > 1) await emulateFontScale(page, fontScale);
      const device = new AppPage(page, t, preferences);
      devices.push(device);
      return device;
    });
    const consoleProblems = devices.flatMap((device) => device.consoleProblems);
    await Promise.all(ownPages.map((page) => page.close()));
    expect(consoleProblems).toEqual([]);
  },
  app: async ({ page, createDevice }, provide) => provide(await createDevice(page)),

  capture: ({ page }, provide, testInfo) => {
    const variant = testInfo.project.name.replace('screenshots-', '');
    return provide((sceneName) => captureScene(page, { variant, sceneName }));
  },
});

export { expect };
