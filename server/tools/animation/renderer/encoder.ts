import sharp from 'sharp';
import { BACKGROUND } from './palette.ts';
import type { Picture } from './render-picture.ts';

export function toImage({ pixels, size }: Picture) {
  return sharp(pixels, { raw: { width: size, height: size, channels: 4 } });
}

/** Opaque, because an alpha channel nearly doubles the size of an animation. */
export function encodeAnimation(
  frames: readonly { picture: Picture; delayMs: number }[],
  size: number,
): Promise<Buffer> {
  const strip = Buffer.concat(frames.map(({ picture }) => new Uint8Array(picture.pixels.buffer)));
  return sharp(strip, {
    raw: { width: size, height: size * frames.length, channels: 4, pageHeight: size },
  })
    .flatten({ background: BACKGROUND })
    .webp({ quality: 72, effort: 4, loop: 0, delay: frames.map(({ delayMs }) => delayMs) })
    .toBuffer();
}

export function encodeThumbnail(picture: Picture): Promise<Buffer> {
  return toImage(picture)
    .flatten({ background: BACKGROUND })
    .webp({ quality: 88, smartSubsample: true })
    .toBuffer();
}
