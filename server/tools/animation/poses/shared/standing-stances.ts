import type { Pose } from '../../rig/pose.ts';
import { ARMS_HANGING, OVERHAND, stand } from '../../rig/stances.ts';

export const SQUAT_STANCE = { footX: 0.2, toeOut: 22 };

/** Standing with a bar against the thighs. */
export const LOCKOUT: Pose = {
  ...stand(),
  neckFlexion: 0,
  arms: { ...ARMS_HANGING, flexion: 11, thumb: OVERHAND },
};

/** The right foot is in front and the left heel is raised. */
export const STAGGERED_STANCE: Pose = {
  position: [0, 0.895, 0],
  leftLeg: { foot: [0.12, 0, -0.36], toeOut: 6, heelRaise: 20 },
  rightLeg: { foot: [0.12, 0, 0.22], toeOut: 6 },
};
