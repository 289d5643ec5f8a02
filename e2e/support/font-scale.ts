import type { Page } from '@playwright/test';

import { textStyles } from '@/theme.config';

type TextVariant = keyof typeof textStyles;

/** An input has no line height to tell its style by, so these are the styles that inputs use. */
const INPUT_VARIANTS = {
  input: ['rowCompact', 'numberSmall', 'number'],
  textarea: ['row'],
} satisfies Record<string, TextVariant[]>;

function buildTextRules(fontScale: number): string[] {
  return Object.values(textStyles).map(({ fontSize, lineHeight, maxScale }) => {
    const scale = Math.min(fontScale, maxScale);
    return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
}

function buildInputRules(fontScale: number): string[] {
  return Object.entries(INPUT_VARIANTS).flatMap(([tagName, variants]) =>
    variants.map((variant) => {
      const { fontSize, maxScale } = textStyles[variant];
      return `${tagName}[style*="font-size: ${fontSize}px"] {
        font-size: ${fontSize * Math.min(fontScale, maxScale)}px !important;
      }`;
    }),
  );
}

/** A browser has no system font size, so this applies one with each text style's own limit. */
export async function emulateFontScale(page: Page, fontScale: number) {
  const css = [...buildTextRules(fontScale), ...buildInputRules(fontScale)].join('\n');
  await page.addInitScript(
    (options) => {
      globalThis.heftwellFontScale = options.fontScale;
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(options.css);
      document.adoptedStyleSheets = [styleSheet];
    },
    { css, fontScale },
  );
}
