import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ApiErrorCode } from '@/lib/api/generated/types.gen';

import type { AppPage } from './app-page';
import { API_URL } from './environment';
import type { TestAccount } from './test-account';

/** Finds a row of Profile by its title, which a subtitle or a value can follow. */
export function getProfileRow(app: AppPage, title: string) {
  return app.getButton(new RegExp(`^${title.replace(/[^\p{L}\s]/gu, '.')}(,|،|$)`, 'u'));
}

/** Starts the app on Profile and waits for its first sync. */
export async function openProfile(app: AppPage, account: TestAccount, t: TFunction) {
  await app.open(account);
  await app.getTab('Profile').tap();
  await expect(app.getText(t('profile.sync.states.synced'))).toBeVisible();
}

export async function signOut(app: AppPage, t: TFunction) {
  await app.getButton(t('profile.signOut.action')).tap();
  await app.getDialogButton(t('profile.signOut.action')).tap();
  await expect(app.getButton(t('auth.signIn'))).toBeVisible();
}

/** Answers each `method` request to `path` with an API error. Returns a function that stops this. */
export async function failRequests(
  app: AppPage,
  {
    method,
    path,
    status,
    code,
  }: { method: string; path: string; status: number; code: ApiErrorCode },
) {
  await app.page.route(API_URL + path, (route) =>
    route.request().method() === method
      ? route.fulfill({ status, json: { code, message: 'Injected failure' } })
      : route.fallback(),
  );
  return () => app.page.unroute(API_URL + path);
}

export function refuseReminderPushes(app: AppPage) {
  return failRequests(app, {
    method: 'PUT',
    path: '/v1/sync/reminders',
    status: 400,
    code: 'validation_failed',
  });
}
