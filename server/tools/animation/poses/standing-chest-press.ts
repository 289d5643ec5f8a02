import { createRearAnchoredBand } from '../equipment/bands.ts';
import { createDualCables } from '../equipment/cable-stations.ts';
import type { Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { OVERHAND } from '../rig/stances.ts';
import { PRESS_HIGHLIGHT } from './shared/highlights.ts';
import { STAGGERED_STANCE } from './shared/standing-stances.ts';

/** `startHand` is in the chest frame. */
function createStandingPress(startHand: Vector, equipment: Animation['equipment']): Animation {
  return {
    camera: { yaw: 56, pitch: 14 },
    motion: [
      {
        ...STAGGERED_STANCE,
        pitch: 10,
        neckFlexion: -6,
        arms: { space: 'chest', hand: startHand, elbowDirection: [1, -0.6, -0.8], thumb: OVERHAND },
      },
      { arms: { hand: [0.13, 0.23, 0.63], protraction: 0.02 } },
    ],
    highlight: PRESS_HIGHLIGHT,
    equipment,
  };
}

export const animations: AnimationSet = {
  'standing-cable-chest-press': createStandingPress(
    [0.33, 0.14, 0.17],
    createDualCables([0.55, 1.15, -0.7], [0.55, 0, -0.9]),
  ),
  'band-chest-press': createStandingPress([0.27, 0.11, 0.17], (skeleton) =>
    createRearAnchoredBand(skeleton, [0, 1.25, -0.95]),
  ),
};
