import { useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from './use-services';

/** Returns a ref for an `accessible` view, and a function that moves a screen reader to it. */
export function useScreenReaderFocus() {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);

  function focusView() {
    if (viewRef.current) screenReader.focusView(viewRef.current);
  }

  return [viewRef, focusView] as const;
}
