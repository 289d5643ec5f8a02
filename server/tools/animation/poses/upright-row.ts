import { attachBar } from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import { createBarbell } from '../equipment/free-weights.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { OVERHAND, stand } from '../rig/stances.ts';
import { placeArm } from './shared/arm-path.ts';

function createUprightRow(
  gripX: number,
  yaw: number,
  equipment: Animation['equipment'],
): Animation {
  return {
    camera: { yaw },
    motion: [
      {
        ...stand({ footX: 0.15 }),
        arms: placeArm({ gripX, flexion: 9, thumb: OVERHAND, elbowDirection: [1, 0.2, -0.5] }),
      },
      { arms: { hand: [gripX, 0.08, 0.165], elbowDirection: [1, 0.3, 0], shrug: 0.015 } },
    ],
    highlight: { primary: ['side_deltoid', 'front_deltoid'] },
    equipment,
  };
}

export const animations: AnimationSet = {
  'barbell-upright-row': createUprightRow(0.26, 24, ({ center }) =>
    createBarbell(center.grip, 0.15),
  ),
  'cable-upright-row': createUprightRow(0.21, 56, (skeleton, start) =>
    createCableStation(skeleton, start, {
      pulley: [0, 0.16, 0.55],
      base: [0, 0, 0.8],
      attach: attachBar,
    }),
  ),
};
