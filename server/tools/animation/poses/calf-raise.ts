import {
  createCalfStep,
  createSeatedCalfMachine,
  createStandingCalfMachine,
} from '../equipment/calf-machines.ts';
import { holdDumbbells } from '../equipment/free-weights.ts';
import { HANDS_ON_SHOULDER_PADS } from '../equipment/machine-parts.ts';
import { createSmithMachine } from '../equipment/racks.ts';
import { createWall } from '../equipment/surfaces.ts';
import { mix, type Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { HIP_IN_PELVIS } from '../rig/dimensions.ts';
import type { Pose } from '../rig/pose.ts';
import { BACK_RACK, HANDS_ON_HIPS, sit } from '../rig/stances.ts';
import { DUMBBELLS_AT_SIDES } from './shared/arm-positions.ts';
import { getPlantedAnkle, getStraightLegTravel } from './shared/placement.ts';

const STEP_HEIGHT = 0.13;
const HEEL_DROP = -20;
const HEEL_TOP = 47;
const HIP_Z = 0.06;
const WALL_Z = 0.55;

/** The hips rise on a vertical line over straight knees. On a step, the heels start below the toes. */
function createStandingRaise(pose: Pose, { surfaceHeight = 0, footX = 0.11 } = {}): Animation {
  const foot: Vector = [footX, surfaceHeight, 0];
  return {
    camera: { yaw: 116, pitch: 6 },
    motion: (progress) => {
      const heelRaise = mix(surfaceHeight > 0 ? HEEL_DROP : 0, HEEL_TOP, progress);
      const ankle = getPlantedAnkle(foot, heelRaise);
      const hipHeight = getStraightLegTravel(ankle, [HIP_IN_PELVIS[0], 0, HIP_Z], [0, 1, 0]);
      return { position: [0, hipHeight, HIP_Z], legs: { foot, heelRaise }, ...pose };
    },
    durationMs: 800,
    holdMs: 550,
  };
}

export const animations: AnimationSet = {
  'bodyweight-calf-raise': createStandingRaise({ arms: HANDS_ON_HIPS }),
  'dumbbell-standing-calf-raise': {
    ...createStandingRaise({ arms: DUMBBELLS_AT_SIDES }),
    equipment: holdDumbbells,
  },
  'single-leg-calf-raise': {
    ...createStandingRaise(
      {
        leftArm: HANDS_ON_HIPS,
        rightArm: {
          hand: [0.2, 1.4, WALL_Z - 0.03],
          thumb: [-1, 0, 0],
          wristFlexion: -55,
          isHandOpen: true,
        },
        rightLeg: { flexion: 10, knee: 85, pointToes: 20 },
      },
      { footX: 0.04 },
    ),
    camera: { yaw: 112, pitch: 6 },
    highlight: { side: 'left' },
    equipment: () => createWall([-0.1, 0, WALL_Z], [0, 0, -1]),
  },
  'machine-standing-calf-raise': {
    ...createStandingRaise({ arms: HANDS_ON_SHOULDER_PADS }, { surfaceHeight: STEP_HEIGHT }),
    equipment: createStandingCalfMachine,
  },
  'smith-machine-calf-raise': {
    ...createStandingRaise({ arms: BACK_RACK, pitch: 9 }, { surfaceHeight: STEP_HEIGHT }),
    camera: { yaw: 136, pitch: 6 },
    equipment: (skeleton, start) => [createSmithMachine(skeleton, start), createCalfStep(start)],
  },
  'seated-calf-raise': {
    camera: { yaw: 84, pitch: 8 },
    motion: [
      {
        ...sit(0.5),
        pitch: 4,
        arms: { hand: [0.13, 0.82, 0.38], thumb: [0, 1, 0] },
        legs: { foot: [0.12, STEP_HEIGHT, 0.42], heelRaise: HEEL_DROP },
      },
      { arms: { hand: [0.13, 0.92, 0.35] }, legs: { heelRaise: HEEL_TOP } },
    ],
    durationMs: 800,
    holdMs: 550,
    equipment: createSeatedCalfMachine,
  },
};
