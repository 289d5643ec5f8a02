import type { SoundPlayer } from '@/lib/services/sound-player';

export interface FakeSoundPlayer extends SoundPlayer {
  getToneCount(): number;
}

/** Counts tones, and also plays them through `audiblePlayer` if one is given. */
export function createFakeSoundPlayer(audiblePlayer?: SoundPlayer): FakeSoundPlayer {
  let toneCount = 0;
  return {
    async playTone() {
      toneCount += 1;
      await audiblePlayer?.playTone();
    },
    getToneCount: () => toneCount,
  };
}
