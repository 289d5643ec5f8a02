import { expect, it } from 'vitest';
import { createStill } from '../body/scene.ts';
import { stand } from '../rig/stances.ts';
import { fadeEdges, fitCloseUpCamera } from './close-up.ts';

const SIZE = 32;

it('centres the close-up on the listed joints', () => {
  const camera = { yaw: 0, pitch: 0 };
  const animation = { camera, motion: [stand(), stand()] };
  const highlight = { primary: [], secondary: [] };
  const scene = createStill({ nameKey: 'test', pattern: 'test', animation, highlight }, 0);

  const { frame } = fitCloseUpCamera([scene], camera, { joints: ['knee'], radius: 0.1 });

  expect(frame.origin[1]).toBeCloseTo(scene.skeleton.left.knee[1], 2);
});

it('fades a picture from opaque at the centre to transparent at the edge', () => {
  const { pixels } = fadeEdges({
    size: SIZE,
    pixels: new Uint8ClampedArray(SIZE * SIZE * 4).fill(255),
  });
  const getAlpha = (column: number) => pixels[((SIZE / 2) * SIZE + column) * 4 + 3];

  expect([0, SIZE / 2, SIZE - 1].map(getAlpha)).toEqual([0, 255, 0]);
});
