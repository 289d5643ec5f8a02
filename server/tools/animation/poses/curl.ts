import { createBandUnderFeet } from '../equipment/bands.ts';
import {
  attachBar,
  attachLeftHandle,
  attachRope,
  type CreateAttachment,
} from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import { createBarbell, createEzBar, holdDumbbells } from '../equipment/free-weights.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { HANDS_ON_HIPS, OVERHAND, stand, UNDERHAND } from '../rig/stances.ts';
import { createArmArc, type ArmArc } from './shared/arm-path.ts';
import { STAGGERED_STANCE } from './shared/standing-stances.ts';

const UNDERHAND_CURL: ArmArc = {
  gripX: 0.23,
  flexion: [7, 14],
  elbow: [10, 130],
  thumb: UNDERHAND,
};
const OVERHAND_CURL: ArmArc = {
  ...UNDERHAND_CURL,
  gripX: 0.21,
  elbow: [10, 122],
  thumb: OVERHAND,
  elbowFlare: 5,
};

function createCurl(arc: ArmArc, yaw: number, equipment: Animation['equipment']): Animation {
  return { camera: { yaw }, motion: createArmArc(stand(), arc), thumbnailProgress: 0.6, equipment };
}

function createCableCurl(arc: ArmArc, attach: CreateAttachment): Animation {
  return createCurl(arc, 58, (skeleton, start) =>
    createCableStation(skeleton, start, {
      pulley: [0, 0.14, 0.72],
      base: [0, 0, 0.9],
      attach,
      height: 1.7,
    }),
  );
}

const holdBarbell = ({ center }: Skeleton) => createBarbell(center.grip, 0.14);

export const animations: AnimationSet = {
  'dumbbell-curl': {
    camera: { yaw: 34 },
    motion: [
      { ...stand(), arms: { flexion: 3, abduction: 9, rotation: 8, elbow: 10, pronation: -80 } },
      { arms: { flexion: 10, elbow: 132 } },
    ],
    thumbnailProgress: 0.6,
    equipment: holdDumbbells,
  },
  'hammer-curl': {
    camera: { yaw: 42 },
    motion: [
      { ...stand(), arms: { flexion: 2, abduction: 8, elbow: 8 } },
      { arms: { flexion: 10, elbow: 124 } },
    ],
    thumbnailProgress: 0.7,
    equipment: holdDumbbells,
  },
  'cross-body-hammer-curl': {
    camera: { yaw: 14 },
    motion: [
      { ...stand(), arms: { flexion: 2, abduction: 8, elbow: 8 } },
      { leftArm: { flexion: 14, abduction: 5, rotation: -28, elbow: 68 } },
      { leftArm: { flexion: 26, abduction: -2, rotation: -48, elbow: 116 } },
    ],
    playback: 'alternate',
    thumbnailProgress: 0.9,
    equipment: holdDumbbells,
  },
  'barbell-curl': createCurl(UNDERHAND_CURL, 32, holdBarbell),
  'reverse-barbell-curl': createCurl(OVERHAND_CURL, 38, holdBarbell),
  'ez-bar-curl': createCurl(
    { ...UNDERHAND_CURL, gripX: 0.16, flexion: [9, 15], elbowFlare: 10 },
    30,
    ({ center }) => createEzBar(center.grip),
  ),
  'band-curl': createCurl(
    { ...UNDERHAND_CURL, gripX: [0.27, 0.23], flexion: [4, 12] },
    36,
    createBandUnderFeet,
  ),
  'cable-curl': createCableCurl(UNDERHAND_CURL, attachBar),
  'reverse-cable-curl': createCableCurl(OVERHAND_CURL, attachBar),
  'cable-hammer-curl': createCableCurl(
    { gripX: [0.11, 0.13], flexion: [10, 16], elbow: [18, 124], elbowFlare: 14 },
    attachRope,
  ),
  'behind-the-body-cable-curl': {
    camera: { yaw: 52, pitch: 10 },
    motion: [
      {
        ...STAGGERED_STANCE,
        pitch: 8,
        rightArm: HANDS_ON_HIPS,
        leftArm: { flexion: -28, abduction: 9, rotation: 10, elbow: 6, pronation: -85 },
      },
      { leftArm: { flexion: -14, elbow: 128 } },
    ],
    thumbnailProgress: 0.7,
    highlight: { side: 'left' },
    equipment: (skeleton, start) =>
      createCableStation(skeleton, start, {
        pulley: [0.42, 0.16, -0.78],
        base: [0.42, 0, -0.96],
        attach: attachLeftHandle,
        height: 1.7,
      }),
  },
};
