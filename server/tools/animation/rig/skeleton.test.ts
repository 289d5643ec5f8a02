import { expect, it } from 'vitest';
import { getDistance, mirrorX, type Vector } from '../math/vector.ts';
import type { Pose } from './pose.ts';
import { plank, stand } from './stances.ts';
import { solveSample } from './timeline.ts';

function solveMotion(motion: Pose[], progress: number, isMirrored = false) {
  return solveSample({ camera: { yaw: 0 }, motion }, { progress, isMirrored });
}

const solvePose = (pose: Pose) => solveMotion([pose, pose], 0);
const expectNear = (actual: Vector, expected: Vector) =>
  expect(getDistance(actual, expected)).toBeLessThan(0.002);

it('mirrors a hand target for the right arm', () => {
  expectNear(
    solvePose({ ...stand(), arms: { hand: [0.3, 1.2, 0.4] } }).right.grip,
    [-0.3, 1.2, 0.4],
  );
});

it('reaches a hand target with a bent wrist', () => {
  expectNear(
    solvePose({ ...stand(), arms: { hand: [0.3, 1.2, 0.4], wristFlexion: -60 } }).left.grip,
    [0.3, 1.2, 0.4],
  );
});

it('keeps a limb posed by angles on an arc between keyframes', () => {
  const { left } = solveMotion(
    [{ ...stand(), arms: { abduction: 0 } }, { arms: { abduction: 90 } }],
    0.5,
  );

  expect(getDistance(left.shoulder, left.grip)).toBeCloseTo(0.62);
});

it('pivots a raised heel on the toe joint', () => {
  const motion = [stand({ thighLean: 20 }), { legs: { heelRaise: 40 } }];

  expectNear(solveMotion(motion, 1).left.toe, solveMotion(motion, 0).left.toe);
});

it('holds the anchor joint in position while the body turns', () => {
  expectNear(solveMotion([plank(70), { pitch: 88 }], 0.5).center.toe, [0, 0.027, 0]);
});

it('blends from angles to a target without a jump', () => {
  const motion: Pose[] = [{ ...stand(), arms: { elbow: 10 } }, { arms: { hand: [0.2, 1.4, 0.4] } }];

  expectNear(solveMotion(motion, 0.999).left.elbow, solveMotion(motion, 1).left.elbow);
});

it('swaps the sides of a mirrored sample', () => {
  const motion = [stand(), { spineTwist: 30, leftArm: { flexion: 90 } }];

  expectNear(
    solveMotion(motion, 1, true).right.grip,
    mirrorX(solveMotion(motion, 1).left.grip, -1),
  );
});

it('rejects a limb with both a target and angles', () => {
  expect(() => solvePose({ ...stand(), arms: { hand: [0, 1, 0], elbow: 20 } })).toThrow(
    'hand and angles',
  );
});

it('rejects an anchor on a limb with a world target', () => {
  expect(() => solvePose({ ...stand(), anchor: 'toe' })).toThrow("anchor 'toe'");
});
