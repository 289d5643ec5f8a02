import {
  createSeatedLegPress,
  createSledLegPress,
  SEATED_PLATE_TILT,
  SLED_DIRECTION,
  SLED_PLATE_TILT,
} from '../equipment/leg-press.ts';
import { mix, moveAlong, type Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { LegPose, Pose } from '../rig/pose.ts';
import { sit } from '../rig/stances.ts';
import { getPlantedAnkle, getStraightLegTravel } from './shared/placement.ts';

const HIP_HEIGHT = 0.45;
const IN_SLED_PRESS: Pose = {
  position: [0, HIP_HEIGHT, 0],
  pitch: -60,
  neckFlexion: 10,
  arms: { hand: [0.29, 0.42, 0.03], thumb: [0, 0.6, 1] },
};

/** `travel` is metres along the rails from the hips. */
function placeOnSled(footX: number, travel: number): LegPose {
  const foot = moveAlong([footX, HIP_HEIGHT + 0.06, -0.06], SLED_DIRECTION, travel);
  return { foot, surfaceTilt: SLED_PLATE_TILT };
}

function createSledPress(motion: Animation['motion'], toeOffset = 0.06): Animation {
  return {
    camera: { yaw: 112, pitch: 14 },
    motion,
    thumbnailProgress: 0.6,
    equipment: (skeleton, start) => createSledLegPress(skeleton, start, toeOffset),
  };
}

/** The knees stay straight, so the ankles alone move the sled. */
function pressWithCalves(progress: number): Pose {
  const heelRaise = mix(-12, 42, progress);
  const railPoint: Vector = [0.11, HIP_HEIGHT - 0.09, 0.09];
  const ankle = getPlantedAnkle(railPoint, heelRaise, SLED_PLATE_TILT);
  const travel = getStraightLegTravel([0.09, HIP_HEIGHT, 0], ankle, SLED_DIRECTION);
  const foot = moveAlong(railPoint, SLED_DIRECTION, travel);
  return { ...IN_SLED_PRESS, legs: { foot, heelRaise, surfaceTilt: SLED_PLATE_TILT } };
}

export const animations: AnimationSet = {
  'leg-press': createSledPress([
    { ...IN_SLED_PRESS, legs: { ...placeOnSled(0.19, 0.915), toeOut: 14 } },
    { legs: placeOnSled(0.19, 0.6) },
  ]),
  'single-leg-press': {
    ...createSledPress([
      { ...IN_SLED_PRESS, leftLeg: placeOnSled(0.1, 0.92), rightLeg: { foot: [0.17, 0, 0.52] } },
      { leftLeg: placeOnSled(0.1, 0.66) },
    ]),
    highlight: { side: 'left' },
  },
  'leg-press-calf-raise': {
    ...createSledPress(pressWithCalves, -0.215),
    camera: { yaw: 112, pitch: 12 },
    closeUp: { joints: ['knee', 'toe'], radius: 0.34 },
    durationMs: 850,
  },
  'seated-leg-press': {
    camera: { yaw: 100, pitch: 16 },
    motion: [
      {
        ...sit(0.48),
        pitch: -24,
        neckFlexion: 12,
        arms: { hand: [0.28, 0.52, 0.03], thumb: [0, 0.3, 1] },
        legs: { foot: [0.17, 0.66, 0.66], toeOut: 10, surfaceTilt: SEATED_PLATE_TILT },
      },
      { legs: { foot: [0.17, 0.66, 0.92] } },
    ],
    thumbnailProgress: 0.3,
    equipment: createSeatedLegPress,
  },
};
