import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TabParams } from '@/app/navigation/routes';
import type { Preferences } from '@/lib/preferences';

import { API_URL } from './environment';
import type { TestAccount } from './test-account';

/** Chromium logs these for every failed or refused request, which some tests bring about. */
const EXPECTED_CONSOLE_MESSAGE = /^Failed to load resource/;

/** One device: a page that runs the exported dev entry against the real server. */
export class AppPage {
  readonly consoleProblems: string[] = [];

  constructor(
    readonly page: Page,
    private readonly t: TFunction,
    private readonly preferences: Preferences,
  ) {
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !EXPECTED_CONSOLE_MESSAGE.test(message.text())) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  /** Starts the app for the first time: signed in to `account`, or else on Sign in. */
  async open(account?: TestAccount) {
    const credentials = account && {
      userId: account.userId,
      token: account.token,
      refreshedAt: new Date().toISOString(),
    };
    await this.page.addInitScript(
      ({ apiUrl, storedValues }) => {
        globalThis.heftwellApiUrl = apiUrl;
        if (localStorage.length > 0) return;
        for (const [key, value] of Object.entries(storedValues)) {
          if (value) localStorage.setItem(key, JSON.stringify(value));
        }
      },
      {
        apiUrl: API_URL,
        storedValues: { 'heftwell.credentials': credentials, preferences: this.preferences },
      },
    );
    await this.page.goto('/');
    if (account) await expect(this.getTab('Today')).toBeVisible();
  }

  /** Makes the API and its media unreachable, while the app itself can still be reloaded. */
  async disconnect() {
    await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  }

  async reconnect() {
    await this.page.unroute(`${API_URL}/**`);
    await this.requestSync();
  }

  /** Leaves the app and returns to it, which starts a sync. */
  async requestSync() {
    await this.page.evaluate(() => {
      heftwellDev.appLifecycle.setInForeground(false);
      heftwellDev.appLifecycle.setInForeground(true);
    });
  }

  getTab(name: keyof TabParams) {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`), exact: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds a visible card or row, whose label continues after `text`. */
  getButtonStartingWith(text: string) {
    const escapedText = text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    return this.getButton(new RegExp(`^${escapedText}`)).filter({ visible: true });
  }

  getDialogButton(name: string | RegExp) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Covered screens stay in the page, so this finds visible text only. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }
}
