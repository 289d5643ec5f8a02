import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, projectToFloor, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createDisc, createPost, createTube } from './parts.ts';

export const createBand = (points: readonly Vector[]) => createTube(points, 0.011, 'accent');

function createAnchorPost(collar: Vector): Parts {
  return [
    createPost(add(collar, [0, 0.15, 0]), { footLength: 0.5 }),
    createDisc(collar, { radius: 0.036, thickness: 0.04, axis: [0, 1, 0], material: 'accent' }),
  ];
}

/** A band from both hands to `anchor`, on a post that stands just beyond it in +z. */
export function createAnchoredBand({ left, right }: Skeleton, anchor: Vector): Parts {
  return [createAnchorPost(add(anchor, [0, 0, 0.03])), createBand([left.grip, anchor, right.grip])];
}

/** A band from a post behind the figure that passes under each arm to the hand. */
export function createRearAnchoredBand({ sides }: Skeleton, anchor: Vector): Parts {
  return [
    createAnchorPost(anchor),
    sides.map(({ bones, grip }) =>
      createBand([anchor, toWorldPoint(bones.chest, [0.19, 0.075, -0.04]), grip]),
    ),
  ];
}

/** The band passes under both arches and comes up outside the feet. */
export function createBandUnderFeet({ left, right }: Skeleton) {
  const arches = [left, right].map(({ ankle, sign }) =>
    add(projectToFloor(ankle, 0.008), [0.065 * sign, 0, 0.07]),
  );
  return createBand([left.grip, ...arches, right.grip]);
}
