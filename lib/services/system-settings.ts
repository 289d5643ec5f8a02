export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /**
   * True on Android 12 and later, where rest alerts can be late until "Alarms & reminders" is
   * allowed. The app cannot read whether it is allowed.
   */
  hasExactAlarmSetting: boolean;
  openExactAlarmSettings(): Promise<void>;
}
