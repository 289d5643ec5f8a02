import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { convertTimeToDate, formatTimeOfDay } from '../time-of-day';
import type { TimePickerProps } from '../time-picker';

function convertToTime(date: Date): string {
  return formatTimeOfDay({ hour: date.getHours(), minute: date.getMinutes() });
}

/** For iOS, whose wheel takes the 12- or 24-hour format from the system. */
export function InlineTimePicker({ time, isDark, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={convertTimeToDate(time)}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(convertToTime(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** For Android. The library's own component resets the dialog whenever a callback changes. */
export function DialogTimePicker({ time, is24Hour, onChange, onDismiss }: TimePickerProps) {
  const handleChange = useEffectEvent((date: Date) => onChange(convertToTime(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertTimeToDate(time),
      is24Hour,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}
