import { buildEnrollment, buildProgram, buildSession } from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';

import { saveSessions } from '../history/session-repository';
import { saveEnrollment } from './enrollment-repository';
import { saveProgram } from './program-repository';
import { getSchedule } from './schedule-repository';

it('reads only the sessions of the week and of the enrollment', async () => {
  const database = await createTestDatabase();
  const program = buildProgram();
  const enrollment = buildEnrollment({ programId: program.id });
  const oldSession = buildSession({ localDate: '2027-01-10' });
  const weekSession = buildSession({ localDate: '2027-01-11' });
  const programSession = buildSession({ localDate: '2027-01-04', enrollmentId: enrollment.id });
  await database.write(async (tx) => {
    await saveProgram(tx, program);
    await saveEnrollment(tx, enrollment);
    await saveSessions(tx, [oldSession, weekSession, programSession]);
  });

  const schedule = await database.read((db) => getSchedule(db, '2027-01-13'));

  expect(schedule).toMatchObject({
    sessions: [{ id: weekSession.id }],
    progress: { sessions: [{ id: programSession.id }] },
  });
});
