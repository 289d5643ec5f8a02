import { TextInput } from 'react-native';

import type { Services } from '@/lib/services/services';

import { FakeTimePicker } from './fake-time-picker';

/** The input components for the browser and for screen tests. */
export const fakeInputs = {
  SheetTextInput: TextInput,
  TimePicker: FakeTimePicker,
  timePickerPresentation: 'inline',
} satisfies Partial<Services>;
