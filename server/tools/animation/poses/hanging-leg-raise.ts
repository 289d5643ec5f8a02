import { createCaptainsChair } from '../equipment/core-stations.ts';
import { createPullUpBar } from '../equipment/racks.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { LegPose, Pose } from '../rig/pose.ts';
import { hang, PULL_UP_BAR_HEIGHT } from '../rig/stances.ts';

const HANGING_LEGS: LegPose = { flexion: 3, abduction: -2, knee: 5, pointToes: 30 };
const RAISED_KNEES: LegPose = { flexion: 106, knee: 105 };
const HANGING: Pose = {
  ...hang(0.28),
  anchor: 'shoulder',
  position: [0, PULL_UP_BAR_HEIGHT - 0.612, -0.01],
  legs: HANGING_LEGS,
};

/** The pelvis tilts back and the shoulders move behind the bar to balance `raisedLegs`. */
function createHangingRaise(raisedLegs: LegPose): Animation {
  return {
    camera: { yaw: 50, pitch: 12 },
    motion: [
      HANGING,
      {
        position: [0, PULL_UP_BAR_HEIGHT - 0.604, -0.1],
        pitch: -26,
        spineFlexion: 22,
        legs: raisedLegs,
      },
    ],
    durationMs: 1100,
    thumbnailProgress: 0.75,
    equipment: () => createPullUpBar(),
  };
}

export const animations: AnimationSet = {
  'hanging-knee-raise': createHangingRaise(RAISED_KNEES),
  'hanging-leg-raise': createHangingRaise({ flexion: 76 }),
  'captains-chair-knee-raise': {
    camera: { yaw: 46, pitch: 14 },
    motion: [
      {
        anchor: 'shoulder',
        position: [0, 1.66, 0],
        arms: { space: 'world', abduction: 14, elbow: 90, thumb: [0, 1, 0] },
        legs: HANGING_LEGS,
      },
      { pitch: -14, spineFlexion: 16, legs: RAISED_KNEES },
    ],
    thumbnailProgress: 0.75,
    equipment: (_, start) => createCaptainsChair(start),
  },
};
