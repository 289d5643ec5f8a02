import sharp from 'sharp';
import { expect, it } from 'vitest';
import type { Primitive } from '../body/primitive.ts';
import { WORLD } from '../math/frame.ts';
import { getSignedDistance } from './distance.ts';
import { encodeAnimation } from './encoder.ts';
import { intersectSolid, MISS } from './intersection.ts';
import { renderPicture } from './render-picture.ts';
import { createSolid } from './solid.ts';

const SHAPES = ['ellipsoid', 'capsule', 'cylinder', 'box'] as const;
const TILTED: Primitive = {
  shape: 'capsule',
  material: 'plate',
  start: [-0.2, -0.1, -0.1],
  end: [0.2, 0.1, 0.1],
  radiusA: 0.1,
  radiusB: 0.1,
};
const CAMERA = { frame: WORLD, span: 1 };

it.each(SHAPES)('hits a %s on its surface', (shape) => {
  const solid = createSolid({ ...TILTED, shape }, WORLD);

  expect(getSignedDistance(solid, 0.05, 0.03, intersectSolid(solid, 0.05, 0.03))).toBeCloseTo(0, 3);
});

it.each(SHAPES)('misses a %s beside the ray', (shape) => {
  expect(intersectSolid(createSolid({ ...TILTED, shape }, WORLD), -0.2, 0.25)).toBeLessThan(
    MISS / 2,
  );
});

it('draws an opaque solid on a transparent background', () => {
  const { pixels } = renderPicture([TILTED], CAMERA, 32);

  expect([pixels[3], pixels[(16 * 32 + 16) * 4 + 3]]).toEqual([0, 255]);
});

it('encodes a looping WebP with each frame and its delay', async () => {
  const frames = [
    { picture: renderPicture([TILTED], CAMERA, 32), delayMs: 250 },
    { picture: renderPicture([], CAMERA, 32), delayMs: 66 },
  ];
  const metadata = await sharp(await encodeAnimation(frames, 32)).metadata();

  expect(metadata).toMatchObject({ format: 'webp', pages: 2, loop: 0, delay: [250, 66] });
});
