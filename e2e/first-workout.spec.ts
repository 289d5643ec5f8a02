import { randomUUID } from 'node:crypto';

import { runSql } from '@/dev/api/postgres';

import type { AppPage } from './support/app-page';
import { pickExercises } from './support/catalog-steps';
import { DATABASE_NAME } from './support/environment';
import { expect } from './support/fixtures';
import { test } from './support/session-steps';

const MONDAY_EVENING = new Date('2026-01-05T18:00:00Z');

async function submitCredentials(app: AppPage, action: string, email: string) {
  await app.page.clock.install({ time: MONDAY_EVENING });
  await app.open();
  await app.page.getByRole('tab', { name: action }).tap();
  await app.getField('Email').fill(email);
  await app.getField('Password').fill('correct horse battery');
  await app.getButton(action).tap();
}

function listServerSets(email: string) {
  return runSql(
    DATABASE_NAME,
    `SELECT workout_name, status, actual_reps, load_kg::float
       FROM set_logs
       JOIN sessions ON sessions.user_id = set_logs.user_id AND sessions.id = session_id
       JOIN users ON users.id = set_logs.user_id
      WHERE email = $1
      ORDER BY set_index`,
    [email],
  );
}

test("a new account's first workout reaches PostgreSQL and a second device", async ({
  app,
  page,
  session,
  createDevice,
  t,
}) => {
  const email = `${randomUUID()}@example.com`;
  await test.step('create an account', () => submitCredentials(app, 'Create account', email));

  await test.step('build and schedule a workout', async () => {
    await app.getButton('Create workout').tap();
    await app.getField('Name').fill('Legs');
    await page.getByRole('checkbox', { name: 'Monday' }).tap();
    await app.getButton('Add exercise').tap();
    await pickExercises(app, t, ['Barbell Back Squat']);
    await app.getButton(/^Barbell Back Squat/).tap();
    const targets = { Sets: '2', Reps: '5', Load: '62.5', Rest: '30' };
    for (const [label, text] of Object.entries(targets)) await app.getField(label).fill(text);
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.getButton('Save').tap();
  });

  await test.step('train from Today', async () => {
    await app.getTab('Today').tap();
    await session.start();
    await expect(app.getButton('Pause animation')).toBeVisible();
    await session.completeSet();
    await expect(session.countdown).toBeVisible();
    await page.clock.fastForward(30_000);
    await expect(app.getText('Set 2 of 2')).toBeVisible();
    expect(await page.evaluate(() => heftwellDev.soundPlayer.getToneCount())).toBe(1);
    await session.completeSet();
    await expect(app.getText('All planned sets')).toBeVisible();
    await app.getButton('Done').tap();
  });

  const expectedSet = { workout_name: 'Legs', status: 'completed', actual_reps: 5, load_kg: 62.5 };
  await expect.poll(() => listServerSets(email)).toEqual([expectedSet, expectedSet]);
  const secondDevice = await createDevice();
  await submitCredentials(secondDevice, 'Sign in', email);
  await expect(secondDevice.getButton(/^Completed · Legs · .*2.sets · 625.kg$/)).toBeVisible();
});
