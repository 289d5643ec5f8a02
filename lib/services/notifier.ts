export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationTrigger =
  /** A rest alert. It is not presented in the foreground, where the app plays the tone itself. */
  | { type: 'date'; date: Date }
  /** A reminder. `weekday` is 1 (Monday) to 7 (Sunday) and `time` is local "HH:mm". */
  | { type: 'weekly'; weekday: number; time: string };

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  hasSound: boolean;
  trigger: NotificationTrigger;
}

/** Translated names that Android shows in the app's notification settings. */
export interface NotificationChannelNames {
  restAlerts: string;
  reminders: string;
  /** Holds every notification whose `hasSound` is false. */
  silentAlerts: string;
}

/** Calls take effect in the order in which they were made, whether or not they are awaited. */
export interface Notifier {
  /** Creates or renames Android's channels. Call at start-up and after a language change. */
  setChannelNames(names: NotificationChannelNames): Promise<void>;
  /** Replaces the notification that has the same `id`. A date in the past schedules nothing. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Cancels the notification, and removes it from the notification list if it was delivered. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** "undetermined" means that `requestPermission` can still show the system's prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Reports the id of each tapped notification once, including the one that launched the app.
   * Returns a function that removes the listener.
   */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
