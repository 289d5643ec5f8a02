import type { View } from 'react-native';

export interface ScreenReader {
  /** Moves VoiceOver's or TalkBack's focus to `view`, which must be on screen and `accessible`. */
  focusView(view: View): void;
}
