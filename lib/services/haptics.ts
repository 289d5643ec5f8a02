export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  /** Never throws: a device without a haptic engine does nothing. */
  play(kind: HapticKind): void;
}
