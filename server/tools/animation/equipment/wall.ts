import type { Parts } from '../body/primitive.ts';
import { projectToFloor, type Vector } from '../math/vector.ts';
import { createPad } from './parts.ts';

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
