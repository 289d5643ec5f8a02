import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet, SheetBody, SheetFooter } from '@/components/ui/sheet';
import { useActiveColorScheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import type { TimePickerProps } from '@/lib/services/time-picker';

import type { DayReminder } from './use-reminder-week';

/** Calls `onChange` once, on Save, as the dialog presentation does. */
function TimePickerForm({ time: initialTime, onChange, ...pickerProps }: TimePickerProps) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const [time, setTime] = useState(initialTime);
  return (
    <>
      <SheetBody>
        <TimePicker {...pickerProps} time={time} onChange={setTime} />
      </SheetBody>
      <SheetFooter>
        <Button label={t('common.save')} className="flex-1" onPress={() => onChange(time)} />
      </SheetFooter>
    </>
  );
}

interface ReminderTimePickerProps {
  /** The picker is closed while this is null. */
  reminder: DayReminder | null;
  onSave: (reminder: DayReminder) => void;
  onClose: () => void;
}

/** Choosing a time also enables the reminder. */
export function ReminderTimePicker({ reminder, onSave, onClose }: ReminderTimePickerProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { TimePicker, timePickerPresentation, deviceLocale } = useServices();
  const isDark = useActiveColorScheme() === 'dark';
  const pickerProps: TimePickerProps | null = reminder && {
    time: reminder.time,
    is24Hour: deviceLocale.uses24HourClock(),
    isDark,
    onDismiss: onClose,
    onChange: (time) => {
      onSave({ ...reminder, time, enabled: true });
      onClose();
    },
  };

  if (timePickerPresentation === 'dialog') return pickerProps && <TimePicker {...pickerProps} />;
  const weekday = reminder && formatWeekday(reminder.weekday, 'long');
  return (
    <Sheet
      isOpen={reminder !== null}
      onClose={onClose}
      title={t('reminders.timeTitle', { weekday })}
    >
      {pickerProps && <TimePickerForm {...pickerProps} />}
    </Sheet>
  );
}
