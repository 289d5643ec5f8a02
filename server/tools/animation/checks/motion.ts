import { getAngle, getDistance, type Vector } from '../math/vector.ts';
import { TOE_HEIGHT, WRIST_HEIGHT } from '../rig/dimensions.ts';
import { SIDES } from '../rig/pose.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { formatLength, type Fault } from './fault.ts';

const CONTACT_TOLERANCE = 0.006;
const SLIDE_TOLERANCE = 0.004;
/** A contact that rises or falls this steeply is lifting off or landing. */
const MIN_STEP_SLOPE = 0.1;
const MAX_BONE_TURN = 70;
const MIN_TRAVEL = 0.03;

/** Each point that can rest on the floor, with its height when it does. */
function getContacts({ toe, bones }: BodySide): [name: string, point: Vector, height: number][] {
  return [
    ['foot', toe, TOE_HEIGHT],
    ['hand', bones.hand.origin, WRIST_HEIGHT],
  ];
}

export function checkSliding(previous: Skeleton, current: Skeleton): Fault[] {
  return SIDES.flatMap((side) => {
    const previousContacts = getContacts(previous[side]);
    return getContacts(current[side]).flatMap(([name, point, height], index) => {
      const previousPoint = previousContacts[index]?.[1] ?? point;
      const isOnFloor = Math.max(point[1], previousPoint[1]) < height + CONTACT_TOLERANCE;
      const distance = getDistance(point, previousPoint);
      const isStepping = Math.abs(point[1] - previousPoint[1]) > distance * MIN_STEP_SLOPE;
      if (!isOnFloor || isStepping || distance <= SLIDE_TOLERANCE) return [];
      const message = `${side} ${name} slides ${formatLength(distance)} on the floor in one frame; fix it with a target or the anchor, or lift it`;
      return [{ subject: `${side} ${name} slide`, severity: distance, message }];
    });
  });
}

export function checkContinuity(previous: Skeleton, current: Skeleton): Fault[] {
  return SIDES.flatMap((side) =>
    (['upperArm', 'thigh'] as const).flatMap((bone) => {
      const turn = getAngle(previous[side].bones[bone].x, current[side].bones[bone].x);
      if (turn <= MAX_BONE_TURN) return [];
      const message = `${side} ${bone} flips ${turn.toFixed(0)}° in one frame; set an elbowDirection or kneeDirection that is not along the limb, or raise durationMs`;
      return [{ subject: `${side} ${bone} flip`, severity: turn, message }];
    }),
  );
}

const getLandmarks = ({ head, sides }: Skeleton) => [
  head.origin,
  ...sides.flatMap(({ shoulder, elbow, grip, knee, toe }) => [shoulder, elbow, grip, knee, toe]),
];

export function checkTravel(skeletons: readonly Skeleton[]): string[] {
  const [first = [], ...others] = skeletons.map(getLandmarks);
  const travel = Math.max(
    ...others.flatMap((points) =>
      points.map((point, index) => getDistance(point, first[index] ?? point)),
    ),
  );
  return travel >= MIN_TRAVEL
    ? []
    : [`no joint moves more than ${formatLength(travel)}; a hold must show getting into position`];
}
