import type { Primitive } from '../body/primitive.ts';
import type { Camera } from './camera.ts';
import { FloorShadow } from './floor-shadow.ts';
import { SHADOW } from './palette.ts';
import { addSampleColor, createPaint } from './shading.ts';
import { createSolid } from './solid.ts';
import { SurfaceBuffer } from './surface-buffer.ts';

/** Raise this after a change to the renderer or the encoder, so that every exercise renders again. */
export const RENDERER_VERSION = 1;

const SAMPLES_PER_PIXEL = 4;
const surfacesBySize = new Map<number, SurfaceBuffer>();

/** Square RGBA pixels on a transparent background. */
export interface Picture {
  size: number;
  pixels: Uint8ClampedArray;
}

function drawSurface(
  primitives: readonly Primitive[],
  camera: Camera,
  size: number,
): SurfaceBuffer {
  const surface = surfacesBySize.get(size) ?? new SurfaceBuffer(size);
  surfacesBySize.set(size, surface);
  surface.draw(
    primitives.map((primitive) => createSolid(primitive, camera.frame)),
    camera.span,
  );
  return surface;
}

/** Renders with 2 × 2 supersampling. */
export function renderPicture(
  primitives: readonly Primitive[],
  camera: Camera,
  size: number,
  shadowOpacity = 0.72,
): Picture {
  const surface = drawSurface(primitives, camera, size * 2);
  const paints = primitives.map((primitive) => createPaint(primitive, camera.frame));
  const shadow = new FloorShadow(primitives, camera, shadowOpacity);
  const pixels = new Uint8ClampedArray(size * size * 4);
  const sum = { red: 0.5, green: 0.5, blue: 0.5 };
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      sum.red = sum.green = sum.blue = 0;
      let hitCount = 0;
      for (let sample = 0; sample < SAMPLES_PER_PIXEL; sample++) {
        const sampleRow = row * 2 + (sample >> 1);
        const sampleColumn = column * 2 + (sample & 1);
        const solidIndex = surface.solidIndexes[sampleRow * surface.size + sampleColumn] ?? -1;
        const paint = solidIndex < 0 ? undefined : paints[solidIndex];
        if (!paint) continue;
        addSampleColor(sum, surface, paint, sampleRow, sampleColumn);
        hitCount++;
      }
      const shadowWeight =
        (SAMPLES_PER_PIXEL - hitCount) * shadow.getOpacity(column / size, row / size);
      const weight = hitCount + shadowWeight;
      if (weight === 0) continue;
      const offset = (row * size + column) * 4;
      pixels[offset] = (sum.red + SHADOW.red * shadowWeight) / weight;
      pixels[offset + 1] = (sum.green + SHADOW.green * shadowWeight) / weight;
      pixels[offset + 2] = (sum.blue + SHADOW.blue * shadowWeight) / weight;
      pixels[offset + 3] = (255 * weight) / SAMPLES_PER_PIXEL;
    }
  }
  return { size, pixels };
}
