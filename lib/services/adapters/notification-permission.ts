import * as Notifications from 'expo-notifications';

import type { NotificationPermission } from '../notifier';
import type { PreferenceStore } from '../preference-store';

const HAS_PROMPTED_KEY = 'device.hasPromptedForNotifications';

export async function getNotificationPermission(
  preferenceStore: PreferenceStore,
): Promise<NotificationPermission> {
  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  // Android 13 gives the same "denied" response before the first prompt and after one refusal.
  const hasPrompted = (await preferenceStore.getItem(HAS_PROMPTED_KEY)) !== null;
  return canAskAgain && !granted && !hasPrompted ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(
  preferenceStore: PreferenceStore,
): Promise<NotificationPermission> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  await preferenceStore.setItem(HAS_PROMPTED_KEY, 'true');
  return getNotificationPermission(preferenceStore);
}
