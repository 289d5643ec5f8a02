import { createBarbell } from '../equipment/free-weights.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { Pose } from '../rig/pose.ts';
import { OVERHAND, stand } from '../rig/stances.ts';
import { OVERHEAD_PRESS_HIGHLIGHT } from './shared/highlights.ts';

// The torso leans back to let the bar pass the face, then comes under it.
const BAR_ON_SHOULDERS: Pose = {
  ...stand({ footX: 0.15, shinLean: 2, thighLean: -2, pitch: -5 }),
  neckFlexion: -6,
  arms: { hand: [0.3, 1.47, 0.11], elbowDirection: [0.35, -1, 0.45], thumb: OVERHAND },
};
const BAR_AT_FOREHEAD: Pose = {
  pitch: -6,
  neckFlexion: -10,
  arms: { hand: [0.3, 1.77, 0.09], elbowDirection: [0.8, -0.6, 0.8], shrug: 0.015 },
};
const BAR_OVERHEAD: Pose = {
  ...stand({ footX: 0.15, pitch: 2 }),
  neckFlexion: 2,
  arms: { hand: [0.3, 2.075, 0.01], elbowDirection: [1, -0.2, 0.4], shrug: 0.04 },
};
const DIP: Pose = {
  ...stand({ footX: 0.15, shinLean: 31, thighLean: 27, pitch: -3 }),
  arms: { hand: [0.3, 1.363, 0.114] },
};

const OVERHEAD_PRESS: Animation = {
  camera: { yaw: 32 },
  motion: [BAR_ON_SHOULDERS, BAR_AT_FOREHEAD, BAR_OVERHEAD],
  thumbnailProgress: 0.6,
  highlight: OVERHEAD_PRESS_HIGHLIGHT,
  equipment: ({ center }) => createBarbell(center.grip, 0.17),
};

export const animations: AnimationSet = {
  'barbell-overhead-press': OVERHEAD_PRESS,
  'push-press': {
    ...OVERHEAD_PRESS,
    camera: { yaw: 40 },
    motion: [BAR_ON_SHOULDERS, DIP, BAR_ON_SHOULDERS, BAR_AT_FOREHEAD, BAR_OVERHEAD],
    durationMs: 1400,
    thumbnailProgress: 0.25,
  },
};
