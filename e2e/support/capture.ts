import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { durationsMs, textStyles } from '@/theme.config';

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

/** A browser has no system font size, so this applies one with each text style's own limit. */
function enlargeText(page: Page, fontScale: number) {
  const limits = Object.values(textStyles).map(
    (style) => [style.fontSize, style.maxScale] as const,
  );
  return page.evaluate(
    ([scale, maxScaleBySize]) => {
      const maxScales = new Map<number, number>(maxScaleBySize);
      for (const { style } of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
        const maxScale = maxScales.get(parseFloat(style.fontSize));
        const isIcon = style.fontFamily.includes('material');
        if (!maxScale || isIcon || style.fontSize.startsWith('calc')) continue;
        const factor = `var(--font-scale, ${Math.min(scale, maxScale)})`;
        style.fontSize = `calc(${style.fontSize} * ${factor})`;
        if (style.lineHeight) style.lineHeight = `calc(${style.lineHeight} * ${factor})`;
      }
    },
    [fontScale, limits] as const,
  );
}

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
  fontScale: number;
}

export async function captureScene(page: Page, { variant, sceneName, fontScale }: CaptureOptions) {
  await page.waitForTimeout(durationsMs.slow);
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      // A lazy image on a covered screen would never load.
      image.loading = 'eager';
      return image.complete;
    }),
  );
  if (fontScale > 1) await enlargeText(page, fontScale);
  await page.waitForTimeout(durationsMs.slow);
  await resetClippedScroll(page);
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${variant}/${sceneName}.png` });
  if (variant === 'dark' || variant === 'light') {
    await expectNoAccessibilityViolations(page, sceneName);
  }
}
