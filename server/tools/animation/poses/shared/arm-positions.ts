import type { Vector } from '../../math/vector.ts';
import type { ArmPose } from '../../rig/pose.ts';
import { ARMS_HANGING, OVERHAND } from '../../rig/stances.ts';

/** The centre of the bar that `BACK_RACK` holds, in the chest frame. */
export const BACK_RACK_BAR: Vector = [0, 0.285, -0.095];

/** Holds a bar on the front of the shoulders, with high elbows. */
export const FRONT_RACK: ArmPose = {
  space: 'chest',
  hand: [0.29, 0.288, 0.09],
  elbowDirection: [0, 0, 1],
  protraction: 0.06,
  thumb: OVERHAND,
  wristFlexion: -85,
};

/** Hanging arms, abducted so that dumbbells clear the thighs. */
export const DUMBBELLS_AT_SIDES: ArmPose = { ...ARMS_HANGING, abduction: 9, elbow: 4 };

/** Straight arms with both hands on the midline, as on one kettlebell handle. */
export const HANDS_TOGETHER: ArmPose = {
  ...ARMS_HANGING,
  abduction: -14,
  protraction: 0.04,
  thumb: OVERHAND,
};
