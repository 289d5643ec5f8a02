import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, getMidpoint, moveAlong, type Vector } from '../math/vector.ts';
import { ANKLE_HEIGHT } from '../rig/dimensions.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { PULL_UP_BAR_HEIGHT } from '../rig/stances.ts';
import { createBarbell } from './free-weights.ts';
import { createDisc, createPad, createPair, createPost, createRod, createTube } from './parts.ts';

const RACK_FOOT = { footLength: 0.7, footAxis: [0, 0, 1] } as const;

/** A bar along x between two uprights; set it low for an inverted row. */
export function createPullUpBar(height = PULL_UP_BAR_HEIGHT, z = 0): Parts {
  return [
    createRod([-0.68, height, z], [0.68, height, z], 0.016, 'steel'),
    createPair((mirror) => createPost(mirror([0.68, height + 0.04, z]), RACK_FOOT)),
  ];
}

/** Parallel bars along z. `grip` is the left hand's position. */
export function createDipBars(grip: Vector): Parts {
  return createPair((mirror) => {
    const ends = [-0.35, 0.35].map((z) => mirror(add(grip, [0, 0, z])));
    return [
      createTube(ends, 0.02, 'steel'),
      ends.map((end) => createPost(end, { footLength: 0.22 })),
    ];
  });
}

/** A barbell on vertical rails. The rails stand at the first frame's grip, and the hands must stay at that z. */
export function createSmithMachine({ center }: Skeleton, start: Skeleton, height = 2.1): Parts {
  const z = start.center.grip[2];
  const barCenter: Vector = [0, center.grip[1], z];
  return [
    createBarbell(barCenter, 0.17),
    createTube([
      [-0.58, height, z],
      [0.58, height, z],
    ]),
    createPair((mirror) => [
      createPost(mirror([0.58, height, z]), RACK_FOOT),
      createDisc(mirror([0.58, barCenter[1], z]), {
        radius: 0.04,
        thickness: 0.16,
        axis: [0, 1, 0],
        material: 'steel',
      }),
    ]),
  ];
}

/** A plate under the left foot's sole, centred on the midline, that moves and tilts with the foot. */
export function createFootPlate({ left }: Skeleton, { width = 0.62, length = 0.46 } = {}): Parts {
  const { foot } = left.bones;
  const sole = toWorldPoint(foot, [0, -ANKLE_HEIGHT, 0.06]);
  const center = getMidpoint(sole, [-sole[0], sole[1], sole[2]]);
  const along: Vector = [0, -foot.y[2], foot.y[1]];
  return createPad(moveAlong(center, along, -length / 2), moveAlong(center, along, length / 2), {
    normal: foot.y,
    width,
    thickness: 0.035,
    material: 'frame',
  });
}
