import { TextInput } from 'react-native';

import { ExpoAnimatedImage } from '@/lib/services/adapters/animated-image';
import type { Services } from '@/lib/services/services';

import { FakeTimePicker } from './fake-time-picker';

/** The components for the browser and for screen tests. */
export const fakeInputs = {
  AnimatedImage: ExpoAnimatedImage,
  SheetTextInput: TextInput,
  TimePicker: FakeTimePicker,
  timePickerPresentation: 'inline',
} satisfies Partial<Services>;
