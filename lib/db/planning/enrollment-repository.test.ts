import { buildEnrollment, buildProgram } from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';

import type { UserDatabase } from '../database';
import { deleteRows } from '../synced-rows';
import { enrollmentTable } from '../synced-tables';
import {
  getActiveEnrollment,
  listEnrollments,
  saveEnrollment,
  startEnrollment,
} from './enrollment-repository';
import { deleteProgram, saveProgram } from './program-repository';

const program = buildProgram();
const older = buildEnrollment({ programId: program.id, createdAt: '2027-01-01T00:00:00.000Z' });
const newer = buildEnrollment({ programId: program.id, createdAt: '2099-01-01T00:00:00.000Z' });
let database: UserDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
  await database.write(async (tx) => {
    await saveProgram(tx, program);
    await saveEnrollment(tx, newer);
    await saveEnrollment(tx, older);
  });
});

it('reads the older of two active enrollments as stopped', async () => {
  expect(await database.read(listEnrollments)).toMatchObject([
    { id: newer.id, status: 'active' },
    { id: older.id, status: 'stopped' },
  ]);
});

it('breaks a tie in createdAt by id', async () => {
  const twin = buildEnrollment({ createdAt: newer.createdAt });

  await database.write((tx) => saveEnrollment(tx, twin));

  expect(await database.read(getActiveEnrollment)).toMatchObject({ id: twin.id });
});

it('reactivates no older enrollment when the newest stops', async () => {
  await database.write((tx) => saveEnrollment(tx, { ...newer, status: 'stopped' }));

  expect(await database.read(getActiveEnrollment)).toBeNull();
});

it('reactivates no older enrollment when the newest is deleted', async () => {
  await database.write((tx) => deleteRows(tx, enrollmentTable, [newer.id]));

  expect(await database.read(listEnrollments)).toMatchObject([{ id: older.id, status: 'stopped' }]);
});

it('has no active enrollment once its program is deleted', async () => {
  await database.write((tx) => deleteProgram(tx, program.id));

  expect(await database.read(getActiveEnrollment)).toBeNull();
});

it('makes a started enrollment active although another was created in the future', async () => {
  const started = await database.write((tx) =>
    startEnrollment(tx, { programId: program.id, startDate: '2027-01-11' }),
  );

  expect(await database.read(getActiveEnrollment)).toEqual(started);
});
