import { createFlatBench } from '../equipment/benches.ts';
import { createBarbell } from '../equipment/free-weights.ts';
import { createHipThrustMachine } from '../equipment/hip-extension-stations.ts';
import { createRoller } from '../equipment/parts.ts';
import { createMat } from '../equipment/surfaces.ts';
import { mix, type Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { Pose } from '../rig/pose.ts';
import { OVERHAND } from '../rig/stances.ts';
import { anchorChestPoint } from './shared/placement.ts';

/** Points in the chest frame on which the torso pivots. */
const SHOULDER_BLADES: Vector = [0, 0.15, -0.115];
const UPPER_BACK: Vector = [0, 0.2, -0.108];
const BEHIND_BACK_PAD: Vector = [0, 0.15, -0.19];

const BENCH_EDGE: Vector = [0, 0.4, 0];
const MACHINE_PIVOT: Vector = [0, 0.42, 0];
const HIP_THRUST = {
  durationMs: 900,
  holdMs: 600,
  thumbnailProgress: 0.9,
};

function createGluteBridge(legs: Pose): Animation {
  return {
    ...HIP_THRUST,
    camera: { yaw: 80, pitch: 8 },
    motion: (progress) => ({
      ...anchorChestPoint(UPPER_BACK, [0, 0.005, -0.46], mix(-90, -116, progress)),
      neckFlexion: mix(-4, 44, progress),
      arms: {
        palm: [0.33, 0, 0.005],
        elbowDirection: [1, 0, -0.2],
        fingersOut: 10,
        protraction: -0.04,
      },
      legs: { foot: [0.12, 0, 0.4], toeOut: 6 },
      ...legs,
    }),
    equipment: () => createMat([0, 0, -0.9], [0, 0, 0.7], 0.85),
  };
}

export const animations: AnimationSet = {
  'barbell-hip-thrust': {
    ...HIP_THRUST,
    camera: { yaw: 52, pitch: 20 },
    motion: (progress) => ({
      ...anchorChestPoint(SHOULDER_BLADES, BENCH_EDGE, mix(-48, -90, progress)),
      neckFlexion: mix(8, 36, progress),
      arms: {
        space: 'pelvis',
        hand: [0.34, mix(0.125, 0.01, progress), mix(0.14, 0.125, progress)],
        elbowFlare: 45,
        thumb: OVERHAND,
      },
      legs: { foot: [0.19, 0, 0.84], toeOut: 12 },
    }),
    equipment: ({ center }) => [
      createFlatBench([-0.55, 0, -0.135], [0.55, 0, -0.135], BENCH_EDGE[1]),
      createBarbell(center.grip, 0.17),
      createRoller(center.grip, { length: 0.42, radius: 0.042 }),
    ],
  },
  'machine-hip-thrust': {
    ...HIP_THRUST,
    camera: { yaw: 76, pitch: 8 },
    motion: (progress) => ({
      ...anchorChestPoint(BEHIND_BACK_PAD, MACHINE_PIVOT, mix(-52, -90, progress)),
      neckFlexion: mix(8, 30, progress),
      arms: {
        space: 'pelvis',
        hand: [0.3, mix(0.125, 0.02, progress), 0.15],
        elbowFlare: 50,
        thumb: OVERHAND,
      },
      legs: { foot: [0.18, 0.1, 0.85], toeOut: 10 },
    }),
    equipment: (skeleton, start) => createHipThrustMachine(skeleton, start, MACHINE_PIVOT),
  },
  'glute-bridge': createGluteBridge({}),
  'single-leg-glute-bridge': {
    ...createGluteBridge({ rightLeg: { space: 'world', flexion: 136, knee: 4, pointToes: 10 } }),
    highlight: { side: 'left' },
  },
};
