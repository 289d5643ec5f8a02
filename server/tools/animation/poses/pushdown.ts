import { createAnchoredBand } from '../equipment/bands.ts';
import {
  attachBar,
  attachLeftHandle,
  attachRope,
  type CreateAttachment,
} from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { Pose } from '../rig/pose.ts';
import { HANDS_ON_HIPS, hinge, OVERHAND } from '../rig/stances.ts';
import { createArmArc, type ArmArc } from './shared/arm-path.ts';

const STANCE = hinge(12);
const PUSHDOWN: ArmArc = { gripX: 0.15, flexion: [13, 18], elbow: [112, 5], elbowFlare: 11 };

function createPushdown(arc: ArmArc, yaw: number, stance: Pose = STANCE): Animation {
  return {
    camera: { yaw },
    closeUp: { joints: ['shoulder', 'grip'], radius: 0.5 },
    motion: createArmArc(stance, arc),
    thumbnailProgress: 0.6,
  };
}

function createHighPulley(attach: CreateAttachment, x = 0): Animation['equipment'] {
  return (skeleton, start) =>
    createCableStation(skeleton, start, { pulley: [x, 1.98, 0.5], base: [x, 0, 0.8], attach });
}

export const animations: AnimationSet = {
  'cable-triceps-pushdown': {
    ...createPushdown({ ...PUSHDOWN, thumb: OVERHAND }, 72),
    equipment: createHighPulley(attachBar),
  },
  'rope-triceps-pushdown': {
    ...createPushdown({ ...PUSHDOWN, gripX: [0.06, 0.25], flexion: 14, elbowFlare: 16 }, 74),
    equipment: createHighPulley(attachRope),
  },
  'single-arm-triceps-pushdown': {
    ...createPushdown(
      { ...PUSHDOWN, gripX: 0.22, flexion: 10, elbowFlare: 3, thumb: OVERHAND },
      114,
      { ...STANCE, rightArm: HANDS_ON_HIPS },
    ),
    highlight: { side: 'left' },
    equipment: createHighPulley(attachLeftHandle, 0.2),
  },
  'band-triceps-pushdown': {
    ...createPushdown({ ...PUSHDOWN, gripX: [0.13, 0.21] }, 110),
    equipment: (skeleton) => createAnchoredBand(skeleton, [0, 1.92, 0.6]),
  },
};
