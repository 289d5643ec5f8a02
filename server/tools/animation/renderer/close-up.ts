import type { Primitive } from '../body/primitive.ts';
import type { Scene } from '../body/scene.ts';
import type { CameraAngles, CloseUp } from '../rig/animation.ts';
import { fitCamera, type Camera } from './camera.ts';
import type { Picture } from './render-picture.ts';

/** Fraction of the picture's size. */
const FADE_WIDTH = 0.09;

export function fitCloseUpCamera(
  scenes: readonly Scene[],
  angles: CameraAngles,
  { joints, radius }: CloseUp,
): Camera {
  const spheres = scenes
    .flatMap(({ skeleton }) => skeleton.sides)
    .flatMap((side) => joints.map((joint) => side[joint]))
    .map((center): Primitive => ({
      shape: 'capsule',
      material: 'skin',
      start: center,
      end: [center[0], center[1] + 0.001, center[2]],
      radiusA: radius,
      radiusB: radius,
    }));
  return fitCamera(spheres, angles);
}

/** The app's card is larger than the picture, so a cropped limb would otherwise end at a hard edge inside it. */
export function fadeEdges({ size, pixels }: Picture): Picture {
  const getOpacity = (index: number) =>
    Math.min(1, Math.min(index, size - 1 - index) / (size * FADE_WIDTH));
  const fadedPixels = pixels.slice();
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const alphaOffset = (row * size + column) * 4 + 3;
      fadedPixels[alphaOffset] = (pixels[alphaOffset] ?? 0) * getOpacity(row) * getOpacity(column);
    }
  }
  return { size, pixels: fadedPixels };
}
