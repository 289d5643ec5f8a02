import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  type NotificationChannelInput,
  type NotificationRequestInput,
} from 'expo-notifications';

import type { LocalNotification, NotificationChannelNames } from '../notifier';
import { parseTimeOfDay } from '../time-of-day';

/** The name of a sound that the native build bundles, or null for the system's default. */
export type SoundFileName = string | null;

// Android fixes a channel's sound at creation: changing a sound needs a new id.
const CHANNEL_IDS = { rest: 'rest-alerts', reminder: 'reminders', silent: 'silent-alerts' };
const VIBRATION_PATTERN_MS = [0, 250, 150, 250];

/** Returns Android's channels by id. */
export function buildChannels(
  names: NotificationChannelNames,
  restSound: SoundFileName,
): Record<string, NotificationChannelInput> {
  const defaults = {
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  };
  // A missing `sound` key means the default sound, and null means none.
  return {
    [CHANNEL_IDS.rest]: {
      ...defaults,
      name: names.restAlerts,
      ...(restSound !== null && { sound: restSound }),
    },
    [CHANNEL_IDS.reminder]: { ...defaults, name: names.reminders },
    [CHANNEL_IDS.silent]: { ...defaults, name: names.silentAlerts, sound: null },
  };
}

/** iOS rounds a date down to a whole second, and refuses one that is then not in the future. */
function getDeliveryDate(date: Date, now: Date): Date {
  const earliestMs = Math.max(date.getTime(), now.getTime() + 1000);
  return new Date(Math.ceil(earliestMs / 1000) * 1000);
}

export function buildRequest(
  { id, title, body, hasSound, trigger }: LocalNotification,
  { restSound, now }: { restSound: SoundFileName; now: Date },
): NotificationRequestInput {
  // Without `vibrate`, Android suppresses a soundless notification's vibration and banner too.
  const content = { title, body, vibrate: VIBRATION_PATTERN_MS };
  if (trigger.type === 'date') {
    return {
      identifier: id,
      content: {
        ...content,
        sound: hasSound && (restSound ?? true),
        interruptionLevel: 'timeSensitive',
        data: { isShownInForeground: false },
      },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: getDeliveryDate(trigger.date, now),
        channelId: hasSound ? CHANNEL_IDS.rest : CHANNEL_IDS.silent,
      },
    };
  }
  return {
    identifier: id,
    content: { ...content, sound: hasSound, data: { isShownInForeground: true } },
    trigger: {
      type: SchedulableTriggerInputTypes.WEEKLY,
      // expo-notifications counts from 1 = Sunday.
      weekday: (trigger.weekday % 7) + 1,
      ...parseTimeOfDay(trigger.time),
      channelId: hasSound ? CHANNEL_IDS.reminder : CHANNEL_IDS.silent,
    },
  };
}
