import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { isReminderNotificationId } from '@/lib/reminders/reminder-notifications';
import { startReminderScheduler } from '@/lib/reminders/reminder-scheduler';

import { useNotificationPermission } from './use-notification-permission';

/** Schedules the account's reminders while it is signed in, and opens Today when one is tapped. */
export function ReminderScheduler() {
  const navigation = useNavigation();
  const services = useServices();
  const { database } = useAccount();
  const { permission } = useNotificationPermission();

  // Answering the permission prompt changes no row, so `permission` restarts the scheduler.
  useEffect(() => {
    if (permission) return startReminderScheduler(services, database).stop;
  }, [services, database, permission]);

  useEffect(
    () =>
      services.notifier.subscribeToTaps((id) => {
        if (!isReminderNotificationId(id)) return;
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [services, navigation],
  );

  return null;
}
