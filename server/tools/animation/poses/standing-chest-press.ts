import { createRearAnchoredBand } from '../equipment/bands.ts';
import { createDualCables } from '../equipment/cable-stations.ts';
import type { Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { OVERHAND } from '../rig/stances.ts';
import { PRESS_HIGHLIGHT } from './shared/highlights.ts';
import { STAGGERED_STANCE } from './shared/standing-stances.ts';

/** `startHand` and `elbowDirection` are in the chest frame. */
function createStandingPress(
  startHand: Vector,
  elbowDirection: Vector,
  equipment: Animation['equipment'],
): Animation {
  return {
    camera: { yaw: 54, pitch: 12 },
    motion: [
      {
        ...STAGGERED_STANCE,
        pitch: 10,
        neckFlexion: -6,
        arms: { space: 'chest', hand: startHand, elbowDirection, thumb: OVERHAND },
      },
      { arms: { hand: [0.14, 0.23, 0.63], protraction: 0.02 } },
    ],
    thumbnailProgress: 0.6,
    highlight: PRESS_HIGHLIGHT,
    equipment,
  };
}

export const animations: AnimationSet = {
  'standing-cable-chest-press': createStandingPress(
    [0.34, 0.17, 0.17],
    [0.7, -1, -0.6],
    createDualCables([0.62, 1.38, -0.35], [0.62, 0, -0.53]),
  ),
  'band-chest-press': createStandingPress([0.27, 0.11, 0.17], [1, -0.6, -0.8], (skeleton) =>
    createRearAnchoredBand(skeleton, [0, 1.25, -0.95]),
  ),
};
