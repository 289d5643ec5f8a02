import { createFakeNotifier } from '@/dev/services/fake-notifier';
import { createFakeSystemSettings } from '@/dev/services/fake-system-settings';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import type { NotificationPermission } from '@/lib/services/notifier';

import { getAlertPrompt, markPromptAnswered } from './alert-prompts';

function createServices(permission: NotificationPermission, hasExactAlarmSetting: boolean) {
  const notifier = createFakeNotifier();
  notifier.setPermission(permission);
  return { notifier, systemSettings: createFakeSystemSettings({ hasExactAlarmSetting }) };
}

it.each([
  ['undetermined', true, 'notifications'],
  ['granted', true, 'exactAlarms'],
  ['granted', false, null],
  ['denied', true, null],
] as const)(
  'permission %s, hasExactAlarmSetting %s: %s',
  async (permission, hasSetting, expected) => {
    const database = await createTestDatabase();
    const services = createServices(permission, hasSetting);

    expect(await database.read((db) => getAlertPrompt(db, services))).toBe(expected);
  },
);

it('does not repeat a prompt that was answered', async () => {
  const database = await createTestDatabase();
  const services = createServices('granted', true);

  await database.write((tx) => markPromptAnswered(tx, 'exactAlarms'));

  expect(await database.read((db) => getAlertPrompt(db, services))).toBeNull();
});
