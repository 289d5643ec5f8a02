import type { Parts } from '../body/primitive.ts';
import { pitchFrame, toWorldPoint, translateFrame, WORLD, type Frame } from '../math/frame.ts';
import {
  add,
  getDistance,
  moveAlong,
  normalize,
  projectToFloor,
  type Vector,
} from '../math/vector.ts';
import { TOE_HEIGHT } from '../rig/dimensions.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createBackPad, createSeatWithBack } from './benches.ts';
import { createPlate } from './free-weights.ts';
import { createSideHandles } from './machine-parts.ts';
import { createDisc, createPad, createPair, createPost, createRod, createTube } from './parts.ts';
import { createWeightStack } from './weight-stack.ts';

export const SLED_DIRECTION = normalize([0, 1, 1]);
/** The `surfaceTilt` of each machine's foot plate. */
export const SLED_PLATE_TILT = 125;
export const SEATED_PLATE_TILT = 82;
const PLATE_HALF_LENGTH = 0.25;
const RAIL_X = 0.3;

/** The plate's centre, with +y toward the lifter. `toeOffset` is metres from there up to the left toe joint. */
function getPlateFrame({ left: { toe } }: Skeleton, tilt: number, toeOffset: number): Frame {
  const toeFrame = pitchFrame(translateFrame(WORLD, [0, toe[1], toe[2]]), -tilt);
  return translateFrame(toeFrame, [0, -TOE_HEIGHT, -toeOffset]);
}

function createPressPlate(plate: Frame): Parts {
  return createPad(
    toWorldPoint(plate, [0, 0, -PLATE_HALF_LENGTH]),
    toWorldPoint(plate, [0, 0, PLATE_HALF_LENGTH]),
    {
      normal: plate.y,
      width: 0.66,
      thickness: 0.035,
      material: 'frame',
    },
  );
}

const getCarriagePoint = (plate: Frame) =>
  toWorldPoint(plate, [RAIL_X, -0.04, -PLATE_HALF_LENGTH - 0.13]);

function createSled(plate: Frame): Parts {
  const front = getCarriagePoint(plate);
  const rear = moveAlong(front, SLED_DIRECTION, 0.36);
  const horn = toWorldPoint(plate, [0, -0.3, -0.06]);
  return [
    createPressPlate(plate),
    createPair((mirror) => [
      createRod(mirror(front), mirror(rear), 0.038, 'frame'),
      createTube([front, toWorldPoint(plate, [RAIL_X, -0.05, 0.16])].map(mirror), 0.02),
      createTube(
        [toWorldPoint(plate, [RAIL_X, -0.05, -0.06]), add(horn, [RAIL_X, 0, 0]), rear].map(mirror),
        0.02,
      ),
      createRod(horn, mirror(add(horn, [0.5, 0, 0])), 0.022, 'steel'),
      createPlate(mirror(add(horn, [0.38, 0, 0]))),
    ]),
  ];
}

/** Rails through the carriage's position in `startPlate`. */
function createSledFrame(startPlate: Frame, pelvis: Frame): Parts {
  const carriage = getCarriagePoint(startPlate);
  const getRailPoint = (height: number) =>
    moveAlong(carriage, SLED_DIRECTION, (height - carriage[1]) / SLED_DIRECTION[1]);
  const [bottom, top] = [getRailPoint(0.026), getRailPoint(1.2)];
  const backSupport = toWorldPoint(pelvis, [0, 0.55, -0.19]);
  const rearCorner: Vector = [RAIL_X, 0.026, backSupport[2]];
  return [
    createPost(backSupport, { footLength: 2 * RAIL_X }),
    createPost(toWorldPoint(pelvis, [0, -0.05, -0.19]), { footLength: 2 * RAIL_X }),
    createPost([0, top[1], top[2]], { footLength: 2 * RAIL_X }),
    createPair((mirror) => [
      createRod(mirror(bottom), mirror(top), 0.02, 'steel'),
      createTube([[0, top[1], top[2]], mirror(top)]),
      createTube([rearCorner, projectToFloor(top, 0.026)].map(mirror)),
    ]),
  ];
}

/** A plate-loaded 45° press whose sled follows the left foot. */
export function createSledLegPress(skeleton: Skeleton, start: Skeleton, toeOffset: number): Parts {
  const { pelvis } = start;
  const seatRear = toWorldPoint(pelvis, [0, -0.11, -0.14]);
  const seat = pitchFrame(translateFrame(WORLD, seatRear), -30);
  return [
    createBackPad(pelvis, { from: -0.1, to: 0.82 }),
    createPad(seatRear, toWorldPoint(seat, [0, 0, 0.3]), { normal: seat.y, width: 0.34 }),
    createSideHandles(start),
    createSledFrame(getPlateFrame(start, SLED_PLATE_TILT, toeOffset), pelvis),
    createSled(getPlateFrame(skeleton, SLED_PLATE_TILT, toeOffset)),
  ];
}

/** A weight-stack press whose plate slides on level rails. */
export function createSeatedLegPress(skeleton: Skeleton, start: Skeleton): Parts {
  const plate = getPlateFrame(skeleton, SEATED_PLATE_TILT, 0.06);
  const railHeight = 0.2;
  const mount = toWorldPoint(plate, [0.16, -0.06, 0.08]);
  const slider = projectToFloor(mount, railHeight);
  const railEnds = [0.05, 1.3].map((z): Vector => [0.16, railHeight, z]);
  return [
    createSeatWithBack(start.pelvis, { backLength: 0.72 }),
    createSideHandles(start),
    createPressPlate(plate),
    createPair((mirror) => [
      createTube(railEnds.map(mirror), 0.018, 'steel'),
      railEnds.map((end) => createPost(mirror(end), { footLength: 0.32 })),
      createTube([slider, mount, add(slider, [0, 0, 0.18])].map(mirror), 0.022),
      createDisc(mirror(add(slider, [0, 0, 0.09])), {
        radius: 0.036,
        thickness: 0.26,
        axis: [0, 0, 1],
        material: 'accent',
      }),
    ]),
    createWeightStack([-0.6, 0, 0.35], {
      lift: 0.04 + getDistance(skeleton.left.toe, start.left.toe),
      height: 1.45,
      yaw: 90,
    }),
  ];
}
