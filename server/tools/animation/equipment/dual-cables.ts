import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, mirrorX, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { attachLeftHandle, attachRightHandle, createBand, createCableStation } from './cables.ts';
import { createDisc, createPost } from './parts.ts';

/** Two mirrored towers. `pulley` and `base` belong to the left hand; a negative x crosses the cables. */
export function createDualCables(pulley: Vector, base: Vector) {
  return (skeleton: Skeleton, start: Skeleton): Parts => [
    createCableStation(skeleton, start, { pulley, base, attach: attachLeftHandle }),
    createCableStation(skeleton, start, {
      pulley: mirrorX(pulley, -1),
      base: mirrorX(base, -1),
      attach: attachRightHandle,
    }),
  ];
}

/** A band from a post behind the figure that passes under each arm to the hand. */
export function createRearAnchoredBand({ sides }: Skeleton, anchor: Vector): Parts {
  return [
    createPost(add(anchor, [0, 0.15, 0]), { footLength: 0.5 }),
    createDisc(anchor, { radius: 0.036, thickness: 0.04, axis: [0, 1, 0], material: 'accent' }),
    sides.map(({ bones, grip }) =>
      createBand([anchor, toWorldPoint(bones.chest, [0.19, 0.1, -0.04]), grip]),
    ),
  ];
}
