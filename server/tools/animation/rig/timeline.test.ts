import { expect, it } from 'vitest';
import type { Animation } from './animation.ts';
import { createTimeline } from './timeline.ts';

const SHORT: Animation = { camera: { yaw: 0 }, motion: [{}, {}], durationMs: 240 };
const getOrder = (animation: Animation) =>
  createTimeline(animation).frames.map(({ sampleIndex }) => sampleIndex);

it('plays forward and back without repeating either end', () => {
  expect(getOrder(SHORT)).toEqual([0, 1, 2, 3, 4, 3, 2, 1]);
});

it('plays a cycle in one direction', () => {
  expect(getOrder({ ...SHORT, playback: 'cycle' })).toEqual([0, 1, 2, 3]);
});

it('follows an alternating pass with the mirrored samples', () => {
  expect(getOrder({ ...SHORT, playback: 'alternate' })).toEqual([
    0, 1, 2, 3, 2, 1, 4, 5, 6, 7, 6, 5,
  ]);
});

it('pauses at the last keyframe for holdMs', () => {
  expect(createTimeline({ ...SHORT, holdMs: 2500 }).frames[4]).toEqual({
    sampleIndex: 4,
    delayMs: 2500,
  });
});

it('plays back and then forward with startsAtEnd', () => {
  expect(getOrder({ ...SHORT, startsAtEnd: true })).toEqual([4, 3, 2, 1, 0, 1, 2, 3]);
});
