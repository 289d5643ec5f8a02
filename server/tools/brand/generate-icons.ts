/** Writes the app's assets/brand/*.png. Run in server/ with `npx tsx tools/brand/generate-icons.ts`. */
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

interface Theme {
  palettes: { dark: { brand: string; onBrand: string } };
}

interface Icon {
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  markColor: string;
  /** The corner radius of the brand-coloured tile as a fraction of its width. No tile if omitted. */
  tileRadius?: number;
}

const OUTPUT_DIRECTORY = new URL('../../../assets/brand/', import.meta.url);
const theme = createRequire(import.meta.url)('../../../theme.config.js') as Theme;
const { brand, onBrand } = theme.palettes.dark;

/** An H drawn as a loaded dumbbell, one unit wide and centred on the origin. */
const MARK_SHAPES = `
  <rect x="-0.2" y="-0.065" width="0.4" height="0.13" />
  <rect x="-0.335" y="-0.37" width="0.19" height="0.74" rx="0.075" />
  <rect x="0.145" y="-0.37" width="0.19" height="0.74" rx="0.075" />
  <rect x="-0.5" y="-0.205" width="0.115" height="0.41" rx="0.0575" />
  <rect x="0.385" y="-0.205" width="0.115" height="0.41" rx="0.0575" />`;

/** Android's launchers show only the central circle of an adaptive icon, 61% of its width. */
const ADAPTIVE_MARK_SCALE = 0.46;

const ICONS: Record<string, Icon> = {
  'icon.png': { sizePx: 1024, markScale: 0.7, markColor: onBrand, tileRadius: 0 },
  'adaptive-icon.png': { sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, markColor: onBrand },
  'monochrome-icon.png': { sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, markColor: 'white' },
  'notification-icon.png': { sizePx: 96, markScale: 0.92, markColor: 'white' },
  'splash.png': { sizePx: 1024, markScale: 0.72, markColor: onBrand, tileRadius: 0.26 },
  'favicon.png': { sizePx: 96, markScale: 0.78, markColor: onBrand, tileRadius: 0.22 },
};

function buildSvg({ sizePx, markScale, markColor, tileRadius }: Icon): string {
  const tile =
    tileRadius === undefined
      ? ''
      : `<rect x="-0.5" y="-0.5" width="1" height="1" rx="${tileRadius}" fill="${brand}" />`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-0.5 -0.5 1 1">
    ${tile}<g fill="${markColor}" transform="scale(${markScale})">${MARK_SHAPES}</g></svg>`;
}

for (const [fileName, icon] of Object.entries(ICONS)) {
  const image = sharp(Buffer.from(buildSvg(icon)));
  // The App Store refuses an icon that has an alpha channel.
  if (icon.tileRadius === 0) image.removeAlpha();
  await image
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
}
