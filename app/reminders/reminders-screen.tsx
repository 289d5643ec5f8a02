import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SwitchRow } from '@/components/ui/switch-row';
import { useUser } from '@/hooks/use-user';

import { PermissionBanner } from './permission-banner';
import { ReminderRow } from './reminder-row';
import { ReminderTimePicker } from './reminder-time-picker';
import { useReminderWeek, type DayReminder } from './use-reminder-week';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { remindersEnabled } = useUser();
  const { query, saveDayReminders, setRemindersEnabled } = useReminderWeek();
  const [editedReminder, setEditedReminder] = useState<DayReminder | null>(null);
  const hasEnabledReminder = query.data?.some(({ reminder }) => reminder.enabled) ?? false;
  const enabledHintKey =
    query.data && !hasEnabledReminder ? 'reminders.noDays' : 'reminders.masterOn';
  const trainingDayReminders = (query.data ?? [])
    .filter(({ workoutNames }) => workoutNames.length > 0)
    .map(({ reminder }) => ({ ...reminder, enabled: true }));
  return (
    <Screen>
      <Header title={t('profile.reminders')} />
      <ScreenBody>
        {remindersEnabled && <PermissionBanner hasEnabledReminder={hasEnabledReminder} />}
        <ListGroup>
          <SwitchRow
            icon={remindersEnabled ? 'bell-ring-outline' : 'bell-sleep-outline'}
            title={t('reminders.master')}
            subtitle={t(remindersEnabled ? enabledHintKey : 'reminders.masterOff')}
            isOn={remindersEnabled}
            onChange={setRemindersEnabled}
          />
        </ListGroup>
        {remindersEnabled && !hasEnabledReminder && trainingDayReminders.length > 0 && (
          <Button
            label={t('reminders.enableTrainingDays')}
            icon="calendar-check"
            variant="secondary"
            onPress={() => saveDayReminders(trainingDayReminders)}
          />
        )}
        <QueryView query={query}>
          {(days) => (
            <ListGroup title={t('reminders.days')}>
              {days.map(({ reminder, workoutNames }) => (
                <ReminderRow
                  key={reminder.weekday}
                  reminder={reminder}
                  workoutNames={workoutNames}
                  isDisabled={!remindersEnabled}
                  onToggle={(enabled) => saveDayReminders([{ ...reminder, enabled }])}
                  onEditTime={() => setEditedReminder(reminder)}
                />
              ))}
            </ListGroup>
          )}
        </QueryView>
      </ScreenBody>
      <ReminderTimePicker
        reminder={editedReminder}
        onSave={(reminder) => saveDayReminders([reminder])}
        onClose={() => setEditedReminder(null)}
      />
    </Screen>
  );
}
