import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { useServices } from './use-services';

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

function subscribeToDimensions(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribeToDimensions, useServices().getFontScale);
}

/** Returns whether text is so large that it needs the room of the pictures and controls beside it. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_FONT_SCALE;
}
