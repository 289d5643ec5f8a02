import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundPlayer } from '../sound-player';

export function createExpoSoundPlayer(): SoundPlayer {
  // Created ahead of use, so that the tone is loaded when the first rest ends.
  const player = createAudioPlayer(require('@/assets/sounds/rest_end.wav'));
  return {
    async playTone() {
      // Without this mode Android ignores the ringer switch and pauses other apps' music.
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
      // A finished player stays at the end of its source.
      await player.seekTo(0);
      player.play();
    },
  };
}
