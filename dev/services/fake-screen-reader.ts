import type { View } from 'react-native';

import type { ScreenReader } from '@/lib/services/screen-reader';

interface FakeScreenReader extends ScreenReader {
  getFocusedView(): View | null;
}

export function createFakeScreenReader(): FakeScreenReader {
  let focusedView: View | null = null;
  return {
    focusView(view) {
      focusedView = view;
    },
    getFocusedView: () => focusedView,
  };
}
