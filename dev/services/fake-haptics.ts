import type { HapticKind, Haptics } from '@/lib/services/haptics';

export interface FakeHaptics extends Haptics {
  getPlayedKinds(): HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return {
    play: (kind) => void playedKinds.push(kind),
    getPlayedKinds: () => [...playedKinds],
  };
}
