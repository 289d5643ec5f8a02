import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { createExpoSoundPlayer } from './sound-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

test('sets a mode that respects mute and keeps music playing, rewinds, then plays', async () => {
  const calls: unknown[][] = [];
  jest
    .mocked(setAudioModeAsync)
    .mockImplementation(async (mode) => void calls.push(['mode', mode]));
  jest.mocked(createAudioPlayer).mockReturnValue({
    seekTo: async (seconds: number) => void calls.push(['seekTo', seconds]),
    play: () => void calls.push(['play']),
  } as AudioPlayer);

  await createExpoSoundPlayer().playTone();

  expect(calls).toEqual([
    ['mode', { playsInSilentMode: false, interruptionMode: 'mixWithOthers' }],
    ['seekTo', 0],
    ['play'],
  ]);
});
