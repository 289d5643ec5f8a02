import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getHistoryRows } from '@/dev/testing/builders/logged-sessions';
import type { LoggedSession } from '@/lib/domain/history/session-entries';

import type { AppPage } from './app-page';
import type { TestAccount } from './test-account';

type HistoryTab = 'sessions' | 'progress' | 'records';

const DAY_MS = 86_400_000;

/** Returns the UTC date `dayCount` days ago; the browser's time zone is UTC too. */
export function getPastDate(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

export async function pushHistory(account: TestAccount, loggedSessions: LoggedSession[]) {
  const { sessions, setLogs } = getHistoryRows(loggedSessions);
  await account.pushRows('sessions', sessions);
  await account.pushRows('set-logs', setLogs);
}

export function selectHistoryTab(app: AppPage, t: TFunction, tab: HistoryTab) {
  return app.page.getByRole('tab', { name: t(`history.tabs.${tab}`), exact: true }).tap();
}

export async function openHistory(app: AppPage, t: TFunction, tab: HistoryTab = 'sessions') {
  await app.getTab('Profile').tap();
  await app.getButton(t('profile.history')).tap();
  await selectHistoryTab(app, t, tab);
}

/** Returns the cards of the sessions named `workoutName`, newest first. */
export function getSessionCards(app: AppPage, workoutName: string) {
  return app.getButton(new RegExp(`^${workoutName}[,،] `));
}

export async function chooseSessionAction(app: AppPage, t: TFunction, label: string) {
  await app.getButton(t('common.more')).tap();
  await expect(app.getButton(t('history.detail.delete'))).toBeInViewport({ ratio: 0.99 });
  await app.getButton(label).tap();
}
