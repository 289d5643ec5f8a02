import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PlateSettings } from '../../schemas/user.ts';
import { datetime } from '../columns.ts';
import { feedbackCategoryEnum, identityProviderEnum, localeEnum, weightUnitEnum } from './enums.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  /** True once a reset code or an identity provider has proved ownership of `email`. */
  emailVerified: boolean().notNull().default(false),
  passwordHash: text(),
  displayName: text(),
  locale: localeEnum().notNull().default('en'),
  weightUnit: weightUnitEnum().notNull().default('kg'),
  soundOn: boolean().notNull().default(true),
  remindersEnabled: boolean().notNull().default(true),
  plateSettings: jsonb().$type<PlateSettings>(),
  syncRevision: bigint({ mode: 'number' }).notNull().default(0),
  syncedRowCount: integer().notNull().default(0),
  createdAt: datetime()
    .notNull()
    .default(sql`now()`),
  updatedAt: datetime()
    .notNull()
    .default(sql`now()`),
});

export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const authSessions = pgTable(
  'auth_sessions',
  {
    userId: createUserIdColumn(),
    id: uuid().notNull().defaultRandom(),
    expiresAt: datetime().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.expiresAt)],
);

export const userIdentities = pgTable(
  'user_identities',
  {
    provider: identityProviderEnum().notNull(),
    subject: text().notNull(),
    userId: createUserIdColumn(),
    /** Kept only to revoke it when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: createUserIdColumn().primaryKey(),
  codeDigest: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: datetime().notNull(),
});

export const attemptCounters = pgTable('attempt_counters', {
  keyDigest: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: datetime().notNull(),
});

export const feedbackMessages = pgTable(
  'feedback_messages',
  {
    userId: createUserIdColumn(),
    id: uuid().notNull(),
    category: feedbackCategoryEnum().notNull(),
    body: text().notNull(),
    appVersion: text().notNull(),
    createdAt: datetime().notNull(),
    receivedAt: datetime()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
