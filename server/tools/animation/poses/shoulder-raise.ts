import { createFlatBench } from '../equipment/benches.ts';
import { attachBar, attachLeftHandle } from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import { createPlate, holdDumbbells } from '../equipment/free-weights.ts';
import { createLateralRaiseMachine } from '../equipment/lateral-raise-machine.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose, Pose } from '../rig/pose.ts';
import { HANDS_ON_HIPS, OVERHAND, sit, stand } from '../rig/stances.ts';
import { createArmArc, type ArmArc } from './shared/arm-path.ts';

const LATERAL_HIGHLIGHT = {
  primary: ['side_deltoid'],
  secondary: ['front_deltoid', 'traps'],
} as const;
const LATERAL_RAISE_TOP: ArmPose = { flexion: 20, abduction: 84, rotation: -14, elbow: 22 };

function createDumbbellLateralRaise(stance: Pose): Animation {
  return {
    camera: { yaw: 16 },
    motion: [
      { ...stance, arms: { flexion: 6, abduction: 11, elbow: 14 } },
      { arms: LATERAL_RAISE_TOP },
    ],
    highlight: LATERAL_HIGHLIGHT,
    equipment: holdDumbbells,
  };
}

function createFrontRaise(
  grip: Pick<ArmArc, 'gripX' | 'thumb'>,
  equipment: Animation['equipment'],
): Animation {
  return {
    camera: { yaw: 48, pitch: 16 },
    motion: createArmArc(stand({ footX: 0.17 }), { ...grip, flexion: [10, 84], elbow: 14 }),
    highlight: { primary: ['front_deltoid'], secondary: ['side_deltoid', 'chest'] },
    equipment,
  };
}

export const animations: AnimationSet = {
  'dumbbell-lateral-raise': createDumbbellLateralRaise(stand({ pitch: 3 })),
  'seated-dumbbell-lateral-raise': {
    ...createDumbbellLateralRaise({ ...sit(), pitch: 3, legs: { foot: [0.13, 0, 0.44] } }),
    camera: { yaw: 24 },
    equipment: (skeleton) => [
      holdDumbbells(skeleton),
      createFlatBench([0, 0, -0.85], [0, 0, 0.16]),
    ],
  },
  'cable-lateral-raise': {
    camera: { yaw: 12 },
    motion: [
      {
        ...stand({ pitch: 3 }),
        rightArm: HANDS_ON_HIPS,
        leftArm: { flexion: 18, abduction: -6, rotation: -20, elbow: 14 },
      },
      { leftArm: LATERAL_RAISE_TOP },
    ],
    highlight: { ...LATERAL_HIGHLIGHT, side: 'left' },
    equipment: (skeleton, start) =>
      createCableStation(skeleton, start, {
        pulley: [-0.55, 0.2, 0.24],
        base: [-0.73, 0, 0.24],
        attach: attachLeftHandle,
      }),
  },
  'machine-lateral-raise': {
    camera: { yaw: 12, pitch: 16 },
    motion: [{ ...sit(), arms: { abduction: 12, elbow: 88 } }, { arms: { abduction: 86 } }],
    thumbnailProgress: 0.8,
    highlight: LATERAL_HIGHLIGHT,
    equipment: createLateralRaiseMachine,
  },
  'dumbbell-front-raise': createFrontRaise({ gripX: 0.22, thumb: OVERHAND }, holdDumbbells),
  'plate-front-raise': createFrontRaise({ gripX: 0.175 }, ({ center }) =>
    createPlate(center.grip, { axis: [0, 0, 1] }),
  ),
  'cable-front-raise': createFrontRaise({ gripX: 0.16, thumb: OVERHAND }, (skeleton, start) =>
    createCableStation(skeleton, start, {
      pulley: [0, 0.14, -0.45],
      base: [0, 0, -0.65],
      attach: attachBar,
    }),
  ),
};
