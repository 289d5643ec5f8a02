import {
  createGluteHamDeveloper,
  createNordicAnchor,
} from '../equipment/hip-extension-stations.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { ArmPose, Pose } from '../rig/pose.ts';
import { HANDS_AT_CHEST, kneel } from '../rig/stances.ts';

const HANDS_READY: ArmPose = {
  flexion: 15,
  abduction: 8,
  elbow: 115,
  pronation: 90,
  wristFlexion: -30,
  isHandOpen: true,
};

/** A straight line from the knees to the head, `lean` degrees from vertical. */
const leanFromKnees = (lean: number): Pose => kneel({ pitch: lean, thighLean: lean });

export const animations: AnimationSet = {
  'nordic-hamstring-curl': {
    camera: { yaw: 108, pitch: 16 },
    motion: [
      { ...leanFromKnees(0), arms: HANDS_READY },
      leanFromKnees(20),
      { ...leanFromKnees(40), arms: { flexion: 38, elbow: 75, wristFlexion: -45 } },
      {
        ...leanFromKnees(61),
        neckFlexion: -10,
        arms: { palm: [0.27, 0, 0.92], elbowDirection: [0.6, -1, -0.6] },
      },
      leanFromKnees(76),
    ],
    durationMs: 1500,
    thumbnailProgress: 0.5,
    equipment: (_, start) => createNordicAnchor(start),
  },
  // The knees sink behind the pad as the torso rises, so the body pivots on the ankles.
  'glute-ham-raise': {
    camera: { yaw: 102, pitch: 14 },
    motion: [
      {
        anchor: 'ankle',
        position: [0, 0.95, -0.42],
        arms: HANDS_AT_CHEST,
        legs: { space: 'world', flexion: 0, knee: 108, pointToes: -18 },
      },
      { pitch: 45, legs: { flexion: -45, knee: 56, pointToes: -11 } },
      { pitch: 90, legs: { flexion: -88, knee: 3, pointToes: -1 } },
    ],
    durationMs: 1300,
    thumbnailProgress: 0.6,
    equipment: (_, start) => createGluteHamDeveloper(start),
  },
};
