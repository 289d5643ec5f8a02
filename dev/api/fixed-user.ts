import type { User } from '@/lib/api/generated/types.gen';
import type { StoredCredentials } from '@/lib/services/token-store';

// The sign-in stand-in: every in-memory API has this account, and any provider signs in to it.

export const FIXED_LOGIN = { email: 'lifter@example.com', password: 'heftwell-dev' };
export const FIXED_TOKEN = 'fixed-token';

export const FIXED_USER: User = {
  id: '20000000-0000-4000-8000-000000000001',
  email: FIXED_LOGIN.email,
  displayName: null,
  locale: 'en',
  weightUnit: 'kg',
  soundOn: true,
  remindersEnabled: true,
  plateSettings: null,
  createdAt: '2026-01-05T10:00:00.000Z',
  updatedAt: '2026-01-05T10:00:00.000Z',
};

/** What a token store holds after the fixed user signed in at `now`. */
export function getFixedCredentials(now: Date): StoredCredentials {
  return { userId: FIXED_USER.id, token: FIXED_TOKEN, refreshedAt: now.toISOString() };
}
