import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';

import { moveToDate } from './session-corrections';

it('ends a session that is moved to today no later than now', () => {
  const now = '2027-01-11T08:00:00.000Z';

  const { session } = moveToDate(buildLoggedSession('2027-01-04', {}), '2027-01-11', now);

  expect(session).toMatchObject({ localDate: '2027-01-11', endedAt: now });
});
