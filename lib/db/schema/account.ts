import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  FeedbackCategory,
  Locale,
  PlateSettings,
  WeightUnit,
} from '@/lib/api/generated/types.gen';

/** Holds one row: each user has their own file. */
export const users = sqliteTable('users', {
  id: text('id').primaryKey(),
  email: text('email'),
  displayName: text('display_name'),
  locale: text('locale').$type<Locale>().notNull(),
  weightUnit: text('weight_unit').$type<WeightUnit>().notNull(),
  soundOn: integer('sound_on', { mode: 'boolean' }).notNull(),
  remindersEnabled: integer('reminders_enabled', { mode: 'boolean' }).notNull(),
  plateSettings: text('plate_settings', { mode: 'json' }).$type<PlateSettings>(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const feedbackMessages = sqliteTable('feedback_messages', {
  id: text('id').primaryKey(),
  category: text('category').$type<FeedbackCategory>().notNull(),
  body: text('body').notNull(),
  appVersion: text('app_version').notNull(),
  createdAt: text('created_at').notNull(),
});
