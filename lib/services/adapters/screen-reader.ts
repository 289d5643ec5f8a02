import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../screen-reader';

export const nativeScreenReader: ScreenReader = {
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
