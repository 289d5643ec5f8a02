import type { Parts } from '../body/primitive.ts';
import { add, projectToFloor, type Vector } from '../math/vector.ts';
import { createPad } from './parts.ts';

/** A box or a step that stands on the floor; `top` is the centre of its top face. */
export function createBox(top: Vector, { width = 0.55, depth = 0.42 } = {}): Parts {
  return createPad(add(top, [0, 0, -depth / 2]), add(top, [0, 0, depth / 2]), {
    width,
    thickness: top[1],
  });
}

/** A mat between two floor points. Its top is level with the floor, so it changes no height in a pose. */
export function createMat(start: Vector, end: Vector, width = 0.7): Parts {
  return createPad(projectToFloor(start), projectToFloor(end), {
    width,
    thickness: 0.02,
    material: 'mat',
  });
}

/** A wall panel whose face rises from the floor point `base` and points along `normal`. */
export function createWall(
  base: Vector,
  normal: Vector,
  { width = 0.9, height = 1.85 } = {},
): Parts {
  return createPad(projectToFloor(base), projectToFloor(base, height), {
    normal,
    width,
    material: 'mat',
  });
}
