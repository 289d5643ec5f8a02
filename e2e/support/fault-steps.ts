import type { Page } from '@playwright/test';

import type { SqlFault } from '@/dev/services/faulty-sql-storage';

export const READ_PATTERN = /^(select|with) /i;
export const WRITE_PATTERN = /^(insert|update|delete) /i;

/** The development crash reporter logs to the console, which fails a test. */
export function silenceCrashReports(page: Page) {
  return page.evaluate(() => void (console.error = () => undefined));
}

/** Applies `fault` to the app's database until the page reloads. */
export async function injectSqlFault(page: Page, fault: SqlFault) {
  await silenceCrashReports(page);
  await page.evaluate((value) => heftwellDev.sqlStorage.setFault(value), fault);
}
