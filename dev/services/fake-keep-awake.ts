import type { KeepAwake } from '@/lib/services/keep-awake';

export interface FakeKeepAwake extends KeepAwake {
  isActive(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isActive = false;
  return {
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },
    isActive: () => isActive,
  };
}
