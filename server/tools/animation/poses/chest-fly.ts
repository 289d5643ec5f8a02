import { createBench } from '../equipment/benches.ts';
import { createDualCables } from '../equipment/cable-stations.ts';
import { createPecDeck } from '../equipment/fly-machines.ts';
import { holdDumbbells } from '../equipment/free-weights.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose } from '../rig/pose.ts';
import { lieOnBench, sit } from '../rig/stances.ts';
import { createHorizontalSweep } from './shared/hand-path.ts';
import { STAGGERED_STANCE } from './shared/standing-stances.ts';

const FLY_HIGHLIGHT = { secondary: ['front_deltoid'] } as const;
/** Soft elbows that point outward, and palms that face each other at `abduction` 0. */
const FLY_ARMS: ArmPose = { rotation: -90, elbow: 20, pronation: -90 };

function createDumbbellFly(incline: number): Animation {
  return {
    camera: { yaw: 26, pitch: 34 - incline / 2 },
    motion: [
      {
        ...lieOnBench(incline),
        arms: { ...FLY_ARMS, elbow: 32, flexion: 86 + incline, abduction: 7 },
      },
      { arms: { abduction: 100 } },
    ],
    durationMs: 1200,
    thumbnailProgress: 0.75,
    highlight: FLY_HIGHLIGHT,
    equipment: (skeleton) => [holdDumbbells(skeleton), createBench(incline)],
  };
}

export const animations: AnimationSet = {
  'dumbbell-fly': createDumbbellFly(0),
  'incline-dumbbell-fly': createDumbbellFly(30),
  'pec-deck': {
    camera: { yaw: 24, pitch: 12 },
    motion: createHorizontalSweep(
      { ...sit(), arms: { thumb: [0, 1, 0] } },
      { radius: 0.595, drop: 0.08, degrees: [86, -14] },
    ),
    thumbnailProgress: 0.3,
    highlight: FLY_HIGHLIGHT,
    equipment: createPecDeck,
  },
  'cable-crossover': {
    camera: { yaw: 14 },
    motion: [
      {
        ...STAGGERED_STANCE,
        pitch: 16,
        neckFlexion: -8,
        arms: { ...FLY_ARMS, flexion: 64, abduction: 88 },
      },
      { arms: { abduction: -4 } },
    ],
    thumbnailProgress: 0.4,
    highlight: FLY_HIGHLIGHT,
    equipment: createDualCables([0.92, 1.9, -0.3], [1.08, 0, -0.3]),
  },
  'low-to-high-cable-fly': {
    camera: { yaw: 16 },
    motion: [
      {
        ...STAGGERED_STANCE,
        pitch: 5,
        arms: { flexion: -10, abduction: 26, rotation: 0, elbow: 16, pronation: -85 },
      },
      { arms: { flexion: 38, abduction: 22, rotation: -20 } },
      { arms: { flexion: 84, abduction: -5, rotation: -45, pronation: -90 } },
    ],
    thumbnailProgress: 0.5,
    highlight: FLY_HIGHLIGHT,
    equipment: createDualCables([0.8, 0.2, -0.5], [0.98, 0, -0.5]),
  },
};
