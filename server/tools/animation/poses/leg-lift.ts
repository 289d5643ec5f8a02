import { attachLeftAnkleCuff } from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import { createMat } from '../equipment/surfaces.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { HANDS_ON_HIPS, kneel, lieOnSide } from '../rig/stances.ts';

const TOWER_Z = 0.72;

export const animations: AnimationSet = {
  'cable-glute-kickback': {
    camera: { yaw: 112, pitch: 10 },
    motion: [
      {
        position: [0, 0.932, -0.07],
        pitch: 36,
        neckFlexion: -12,
        arms: { hand: [0.22, 1.2, TOWER_Z - 0.02], thumb: [0, 1, 0] },
        leftLeg: { space: 'world', flexion: 34, abduction: 2, knee: 58, pointToes: -15 },
        rightLeg: { foot: [0.07, 0, 0], toeOut: 4 },
      },
      { leftLeg: { flexion: -8, knee: 46 } },
      { leftLeg: { flexion: -48, knee: 8, pointToes: -5 } },
    ],
    highlight: { side: 'left' },
    equipment: (skeleton, start) =>
      createCableStation(skeleton, start, {
        pulley: [0.1, 0.15, 0.52],
        base: [0, 0, TOWER_Z],
        attach: attachLeftAnkleCuff,
        height: 1.7,
      }),
  },
  'donkey-kick': {
    camera: { yaw: 108, pitch: 14 },
    motion: [
      {
        ...kneel({ pitch: 80 }),
        anchorSide: 'right',
        position: [-0.09, 0.055, 0],
        arms: { palm: [0.2, 0, 0.49], protraction: 0.012 },
      },
      { leftLeg: { flexion: -82, knee: 90, pointToes: 0 } },
    ],
    highlight: { side: 'left' },
    equipment: () => createMat([0, 0, -0.65], [0, 0, 0.8]),
  },
  'side-lying-leg-raise': {
    camera: { yaw: 168, pitch: 22 },
    motion: [
      {
        ...lieOnSide(),
        spineSideBend: 14,
        leftArm: HANDS_ON_HIPS,
        rightArm: { space: 'head', hand: [0.1, 0.1, 0.02], elbowDirection: [0.55, 1, 0.3] },
        leftLeg: { flexion: -5, abduction: 1 },
        rightLeg: { flexion: 18, abduction: -9, knee: 45 },
      },
      { leftLeg: { abduction: 48 } },
    ],
    highlight: { side: 'left' },
    equipment: () => createMat([-0.85, 0, 0], [0.95, 0, 0]),
  },
};
