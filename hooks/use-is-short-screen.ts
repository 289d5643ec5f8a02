import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_MAX_HEIGHT = 720;

/** Returns whether a screen must tighten its layout to keep its main action in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= SHORT_SCREEN_MAX_HEIGHT;
}
