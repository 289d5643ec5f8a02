import { expect, it } from 'vitest';
import { createBarbell } from '../equipment/free-weights.ts';
import { createStoryboard } from '../renderer/storyboard.ts';
import type { Animation } from '../rig/animation.ts';
import type { Pose } from '../rig/pose.ts';
import { stand } from '../rig/stances.ts';
import { findFaults } from './find-faults.ts';

function checkMotion(end: Pose, equipment?: Animation['equipment']): string {
  const animation = {
    camera: { yaw: 0 },
    motion: [stand({ shinLean: 15, thighLean: 25 }), end],
    equipment,
  };
  const storyboard = createStoryboard({
    nameKey: 'test',
    pattern: 'test',
    animation,
    highlight: { primary: [], secondary: [] },
  });
  return findFaults(storyboard, animation).join('\n');
}

it('accepts a sound movement', () => {
  expect(checkMotion({ arms: { elbow: 90 } })).toBe('');
});

it.each<[string, Pose, string]>([
  ['an unreachable target', { arms: { hand: [0.2, 1.4, 0.9] } }, 'left arm misses its target'],
  ['a joint beyond its range', { arms: { elbow: 175 } }, 'left elbow flexion is 175°'],
  ['a joint bent backward', { arms: { elbow: -30 } }, 'left elbow extension is 30°'],
  ['a sliding foot', { leftLeg: { foot: [0.13, 0, 0.15] } }, 'left foot slides'],
  [
    'a foot under the floor',
    { position: [0, 0.8, 0], legs: { foot: [0.13, -0.05, 0] } },
    'below the floor',
  ],
  ['a motionless figure', {}, 'no joint moves'],
])('reports %s', (_description, end, expectedMessage) => {
  expect(checkMotion(end)).toContain(expectedMessage);
});

it('reports equipment inside the body', () => {
  expect(checkMotion({ pitch: 20 }, ({ pelvis }) => createBarbell(pelvis.origin))).toContain(
    'too deep in the pelvis',
  );
});

it('reports equipment inside an arm', () => {
  expect(checkMotion({ pitch: 20 }, ({ left }) => createBarbell(left.elbow))).toContain(
    'too deep in the left forearm',
  );
});
