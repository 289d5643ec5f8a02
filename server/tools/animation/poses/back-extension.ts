import { createBackExtensionBench } from '../equipment/hip-extension-stations.ts';
import { createMat } from '../equipment/surfaces.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { lieOnFront } from '../rig/stances.ts';

export const animations: AnimationSet = {
  'back-extension': {
    camera: { yaw: 102, pitch: 24 },
    motion: [
      {
        position: [0, 0.92, 0],
        pitch: 45,
        neckFlexion: 6,
        legs: { space: 'world', flexion: -45, knee: 0 },
        leftArm: {
          space: 'chest',
          hand: [-0.09, 0.2, 0.15],
          elbowDirection: [0.5, -1, 0.7],
          protraction: 0.03,
        },
        rightArm: {
          space: 'chest',
          hand: [-0.09, 0.17, 0.21],
          elbowDirection: [0.5, -1, 0.7],
          protraction: 0.03,
        },
      },
      { pitch: 122, spineFlexion: 10 },
    ],
    durationMs: 1100,
    thumbnailProgress: 0.1,
    equipment: (_, start) => createBackExtensionBench(start),
  },
  superman: {
    camera: { yaw: 110, pitch: 17 },
    motion: [
      {
        ...lieOnFront(),
        arms: { flexion: 172, abduction: 10, pronation: 90, isHandOpen: true },
        legs: { flexion: 3, abduction: 3, knee: 0, pointToes: 62 },
      },
      {
        pitch: 87,
        spineFlexion: -18,
        neckFlexion: 12,
        arms: { flexion: 171 },
        legs: { flexion: -19 },
      },
    ],
    holdMs: 700,
    equipment: () => createMat([0, 0, -0.95], [0, 0, 1.1]),
  },
};
