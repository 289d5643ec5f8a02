export interface SoundPlayer {
  /** Plays the rest-end tone over other audio, unless the device is muted. */
  playTone(): Promise<void>;
}
