import { holdDumbbells } from '../equipment/free-weights.ts';
import { cosDegrees, mix, sinDegrees } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { LegPose } from '../rig/pose.ts';
import { ARMS_HANGING } from '../rig/stances.ts';

const FOOT_X = 0.1;
const [HEEL_STRIKE_Z, TOE_OFF_Z] = [0.22, -0.32];
const TOE_OFF_HEEL_RAISE = 34;
/** Fraction of the gait cycle in which a foot is on the floor. */
const STANCE_FRACTION = 0.6;

/** `phase` runs from 0 to 1 between two heel strikes of this leg. */
function getWalkingLeg(phase: number): LegPose {
  if (phase < STANCE_FRACTION) {
    const stance = phase / STANCE_FRACTION;
    return {
      foot: [FOOT_X, 0, mix(HEEL_STRIKE_Z, TOE_OFF_Z, stance)],
      heelRaise: TOE_OFF_HEEL_RAISE * stance ** 5,
    };
  }
  const swing = (phase - STANCE_FRACTION) / (1 - STANCE_FRACTION);
  const easedSwing = (1 - cosDegrees(180 * swing)) / 2;
  return {
    foot: [FOOT_X, 0.05 * sinDegrees(180 * swing), mix(TOE_OFF_Z, HEEL_STRIKE_Z, easedSwing)],
    heelRaise: TOE_OFF_HEEL_RAISE * (1 - easedSwing),
  };
}

export const animations: AnimationSet = {
  'farmers-carry': {
    camera: { yaw: 56 },
    motion: (progress) => ({
      position: [0, 0.921 - 0.013 * cosDegrees(720 * progress), 0],
      pitch: 2,
      arms: { ...ARMS_HANGING, abduction: 9, elbow: 3 },
      leftLeg: getWalkingLeg(progress % 1),
      rightLeg: getWalkingLeg((progress + 0.5) % 1),
    }),
    playback: 'cycle',
    easing: 'none',
    durationMs: 1320,
    allowsSliding: true,
    equipment: holdDumbbells,
  },
};
