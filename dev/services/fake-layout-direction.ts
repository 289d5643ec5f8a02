import type { Direction, LayoutDirection } from '@/lib/services/layout-direction';

export interface FakeLayoutDirection extends LayoutDirection {
  getDirection(): Direction;
}

export function createFakeLayoutDirection(): FakeLayoutDirection {
  let currentDirection: Direction = 'ltr';
  return {
    async apply(direction) {
      currentDirection = direction;
    },
    getDirection: () => currentDirection,
  };
}
