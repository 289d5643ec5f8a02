import type { Primitive } from '../body/primitive.ts';
import { pitchFrame, translateFrame, WORLD, yawFrame, type Frame } from '../math/frame.ts';
import type { CameraAngles } from '../rig/animation.ts';
import { createSolid, getInterval } from './solid.ts';

const DEFAULT_PITCH = 10;

/** Orthographic. In `frame`, +x is the picture's right, +y its top, and +z points at the viewer. */
export interface Camera {
  frame: Frame;
  /** Metres across the square picture. */
  span: number;
}

export function getBounds(primitives: readonly Primitive[], frame: Frame) {
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const primitive of primitives) {
    const solid = createSolid(primitive, frame);
    const [left, right] = getInterval(solid, 'x');
    const [bottom, top] = getInterval(solid, 'y');
    bounds.left = Math.min(bounds.left, left);
    bounds.right = Math.max(bounds.right, right);
    bounds.bottom = Math.min(bounds.bottom, bottom);
    bounds.top = Math.max(bounds.top, top);
  }
  return bounds;
}

/** Centres the primitives, leaving the fraction `margin` of the picture free on each side. */
export function fitCamera(
  primitives: readonly Primitive[],
  angles: CameraAngles,
  margin = 0.05,
): Camera {
  const frame = pitchFrame(yawFrame(WORLD, angles.yaw), -(angles.pitch ?? DEFAULT_PITCH));
  const { left, right, bottom, top } = getBounds(primitives, frame);
  return {
    frame: translateFrame(frame, [(left + right) / 2, (bottom + top) / 2, 0]),
    span: Math.max(right - left, top - bottom) / (1 - 2 * margin),
  };
}
