import type { Parts } from '../body/primitive.ts';
import { add, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { PULL_UP_BAR_HEIGHT } from '../rig/stances.ts';
import { createBarbell } from './free-weights.ts';
import { createDisc, createPair, createPost, createRod, createTube } from './parts.ts';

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

/** Handles along z, `gripX` from the midline, that project from a pull-up bar in front of the figure. */
export function createParallelHandles(gripX: number): Parts {
  const barZ = 0.2;
  return [
    createPullUpBar(PULL_UP_BAR_HEIGHT, barZ),
    createPair((mirror) =>
      createRod(
        mirror([gripX, PULL_UP_BAR_HEIGHT, barZ]),
        mirror([gripX, PULL_UP_BAR_HEIGHT, -0.12]),
        0.018,
        'accent',
      ),
    ),
  ];
}

/** Two uprights with safety pins under the bar of the first frame. */
export function createSafetyPins({ center: { grip } }: Skeleton): Parts {
  const pinY = grip[1] - 0.035;
  const uprightZ = grip[2] + 0.3;
  return createPair((mirror) => [
    createTube([mirror([0.54, 1.35, uprightZ]), mirror([0.54, 0.026, uprightZ])]),
    createTube([mirror([0.54, 0.026, uprightZ + 0.15]), mirror([0.54, 0.026, grip[2] - 0.35])]),
    createRod(mirror([0.54, pinY, uprightZ]), mirror([0.54, pinY, grip[2] - 0.28]), 0.02, 'steel'),
  ]);
}

/** Two uprights at `z`, with hooks for a bar at `hookHeight`. */
export function createPressRack(z: number, hookHeight: number): Parts {
  return createPair((mirror) => [
    createPost(mirror([0.54, hookHeight + 0.2, z]), { footLength: 0.6, footAxis: [0, 0, 1] }),
    createTube(
      [
        mirror([0.54, hookHeight, z]),
        mirror([0.54, hookHeight, z + 0.09]),
        mirror([0.54, hookHeight + 0.05, z + 0.11]),
      ],
      0.014,
      'steel',
    ),
    createTube([[0, 0.026, z], mirror([0.54, 0.026, z])]),
  ]);
}
