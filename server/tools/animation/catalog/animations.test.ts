import { describe, expect, it } from 'vitest';
import { findFaults } from '../checks/find-faults.ts';
import { createStoryboard, hashStoryboard } from '../renderer/storyboard.ts';
import { loadExercises } from './load-exercises.ts';
import { MediaStore } from './media-store.ts';

const exercises = await loadExercises();
const store = new MediaStore();
const nameKeysByGeometry = new Map<string, string>();

describe.each(exercises.map((exercise) => [exercise.nameKey, exercise] as const))(
  '%s',
  (nameKey, exercise) => {
    it('passes the geometry checks in every frame', () => {
      expect(findFaults(createStoryboard(exercise), exercise.animation)).toEqual([]);
    });

    it('differs from every earlier exercise in more than its camera and highlight', () => {
      const animation = { ...exercise.animation, camera: { yaw: 0 } };
      const geometry = hashStoryboard(
        createStoryboard({ ...exercise, animation, highlight: { primary: [], secondary: [] } }),
      );
      const duplicate = nameKeysByGeometry.get(geometry);
      nameKeysByGeometry.set(geometry, nameKey);

      expect(duplicate, 'change the grip, stance or equipment of one of them').toBeUndefined();
    });

    it('has media rendered from its current pose', () => {
      const isCurrent = store.isCurrent(nameKey, hashStoryboard(createStoryboard(exercise)));

      expect(isCurrent, `run: npm run animation:render -- ${nameKey}`).toBe(true);
    });
  },
);
