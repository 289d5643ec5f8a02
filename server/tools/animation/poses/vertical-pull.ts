import { createSeat } from '../equipment/benches.ts';
import { attachBar, createCableStation } from '../equipment/cables.ts';
import { createRoller, createTube } from '../equipment/parts.ts';
import { createPullUpBar } from '../equipment/stations.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { hang, OVERHAND, sit } from '../rig/stances.ts';

export const animations: AnimationSet = {
  'pull-up': {
    camera: { yaw: 158 },
    motion: [
      { ...hang(0.34), arms: { ...hang(0.34).arms, elbowDirection: [1, -0.7, 0.5] } },
      { position: [0, 1.42, -0.07], pitch: -8, legs: { flexion: 5 } },
      {
        position: [0, 1.68, -0.04],
        pitch: -13,
        neckFlexion: -6,
        arms: { shrug: -0.01 },
        legs: { flexion: 3 },
      },
    ],
    thumbnailProgress: 0.7,
    equipment: () => createPullUpBar(),
  },
  'cable-lat-pulldown': {
    camera: { yaw: 142 },
    motion: [
      {
        ...sit(),
        pitch: -4,
        legs: { foot: [0.15, 0, 0.42] },
        arms: {
          hand: [0.4, 1.645, 0.08],
          shrug: 0.04,
          elbowDirection: [1, -0.9, 0.2],
          thumb: OVERHAND,
        },
      },
      {
        pitch: -17,
        neckFlexion: -4,
        arms: { hand: [0.4, 1.08, 0.03], shrug: -0.01, elbowDirection: [0.6, -1, -0.3] },
      },
    ],
    thumbnailProgress: 0.7,
    equipment: (skeleton, start) => [
      createCableStation(skeleton, start, {
        pulley: [0, 1.98, 0.14],
        base: [0, 0, 0.85],
        attach: attachBar,
      }),
      createSeat(start.pelvis),
      createRoller([0, 0.65, 0.32]),
      createTube([
        [0, 0.65, 0.32],
        [0, 0.026, 0.4],
      ]),
      createTube([
        [0, 0.026, 0.05],
        [0, 0.026, 0.85],
      ]),
    ],
  },
};
