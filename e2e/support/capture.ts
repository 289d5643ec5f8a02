import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { durationsMs } from '@/theme.config';

const SCREENSHOT_DIRECTORY = 'screenshots';

/** The rules that also hold for a phone; the others are about web documents and keyboards. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
];

/** Playwright can scroll a clipped container to reach a control that is still sliding in. */
function resetClippedScroll(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }
  });
}

async function expectNoAccessibilityViolations(page: Page, sceneName: string) {
  const { violations } = await new AxeBuilder({ page })
    .withRules(ACCESSIBILITY_RULES)
    .exclude('[aria-hidden="true"]')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect.soft(findings, `accessibility of ${sceneName}`).toEqual([]);
}

interface CaptureOptions {
  variant: string;
  sceneName: string;
}

export async function captureScene(page: Page, { variant, sceneName }: CaptureOptions) {
  await page.waitForTimeout(durationsMs.slow);
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      // A lazy image on a covered screen would never load.
      image.loading = 'eager';
      return image.complete;
    }),
  );
  await page.waitForTimeout(durationsMs.slow);
  await resetClippedScroll(page);
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${variant}/${sceneName}.png` });
  if (variant === 'dark' || variant === 'light') {
    await expectNoAccessibilityViolations(page, sceneName);
  }
}
