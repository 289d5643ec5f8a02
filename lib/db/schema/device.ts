import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These tables never leave the device.

/** Holds at most one row. */
export const activeSession = sqliteTable('active_session', {
  sessionId: text('session_id').primaryKey(),
  state: text('state', { mode: 'json' }).notNull(),
});

export const reminderNotifications = sqliteTable('reminder_notifications', {
  weekday: integer('weekday').primaryKey(),
  localNotificationId: text('local_notification_id').notNull(),
});

export const deviceValues = sqliteTable('device_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});
