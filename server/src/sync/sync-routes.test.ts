import { describe, expect, it } from 'vitest';
import { signUpUser } from '../../test-support/api-client.ts';
import {
  createEnrollment,
  createProgram,
  createSession,
  createSetLog,
  createSlot,
  createWorkout,
  createWorkoutExercise,
  EARLIER,
  LATER,
  rowFactories,
} from '../../test-support/rows.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';
import { syncTables } from './sync-tables.ts';

const { app } = await setUpTestServer();

it('has a row factory for every sync table', () => {
  expect(Object.keys(rowFactories)).toEqual(syncTables.map(({ name }) => name));
});

describe.each(Object.entries(rowFactories))('%s', (table, createRow) => {
  it('returns a pushed row unchanged, with its revision', async () => {
    const user = await signUpUser(app);
    const row = createRow();

    expect(await user.push(table, [row])).toEqual([{ id: row.id, status: 'applied', revision: 1 }]);
    expect(await user.pull(table)).toEqual([{ ...row, revision: 1 }]);
  });

  it('answers a repeated push with the stored row', async () => {
    const user = await signUpUser(app);
    const row = createRow();
    await user.push(table, [row]);

    expect(await user.push(table, [row])).toEqual([
      { id: row.id, status: 'stale', row: { ...row, revision: 1 } },
    ]);
  });

  it('keeps a tombstone against an older version', async () => {
    const user = await signUpUser(app);
    const row = createRow();
    const tombstone = { ...row, updatedAt: LATER, deletedAt: LATER };

    for (const version of [row, tombstone, row]) await user.push(table, [version]);

    expect(await user.pull(table)).toEqual([{ ...tombstone, revision: 2 }]);
  });

  it('reports its latest revision in the status', async () => {
    const user = await signUpUser(app);
    await user.push(table, [createRow(), createRow()]);

    const { revisions } = (await user.get('/v1/sync/status')).body;

    expect(Object.entries(revisions).filter(([, revision]) => revision !== 0)).toEqual([
      [table, 2],
    ]);
  });
});

describe('push', () => {
  it('returns one result per row, in order, when some are invalid', async () => {
    const user = await signUpUser(app);
    const invalidRow = createSetLog({ loadKg: 1001 });

    const results = await user.push('set-logs', [createSetLog(), invalidRow, null, createSetLog()]);

    expect(results).toMatchObject([
      { status: 'applied' },
      {
        id: invalidRow.id,
        status: 'rejected',
        code: 'validation_failed',
        message: expect.stringContaining('loadKg'),
      },
      { id: null, status: 'rejected' },
      { status: 'applied' },
    ]);
  });

  it('applies the latest of several versions of a row in one batch', async () => {
    const user = await signUpUser(app);
    const row = createSetLog();
    const laterRow = { ...row, updatedAt: LATER, actualReps: 5 };

    const results = await user.push('set-logs', [row, laterRow, laterRow]);

    expect(results).toMatchObject([
      { status: 'stale', row: laterRow },
      { status: 'applied' },
      { status: 'stale' },
    ]);
  });

  it('names the invalid field of the first ten invalid rows only', async () => {
    const user = await signUpUser(app);

    const results = await user.push(
      'set-logs',
      Array.from({ length: 11 }, () => createSetLog({ rpe: 11 })),
    );

    expect(results.filter(({ message }) => message.startsWith('rpe'))).toHaveLength(10);
  });

  it('accepts an empty batch', async () => {
    const user = await signUpUser(app);

    expect(await user.push('workouts', [])).toEqual([]);
  });

  it('fills the omitted fields of a session', async () => {
    const user = await signUpUser(app);
    await user.push('sessions', [
      createSession({ localDate: undefined, plan: undefined, note: undefined }),
    ]);

    expect(await user.pull('sessions')).toMatchObject([
      { localDate: '2027-01-04', plan: [], note: null },
    ]);
  });

  it("defaults an enrollment's createdAt to its updatedAt", async () => {
    const user = await signUpUser(app);
    await user.push('program-enrollments', [
      createEnrollment({ createdAt: undefined, updatedAt: LATER }),
    ]);

    expect(await user.pull('program-enrollments')).toMatchObject([{ createdAt: LATER }]);
  });

  it.each([`'); DROP TABLE users; --`, '{"a", \\ $1}', 'تمرين 🏋️'])(
    'stores %s as text',
    async (name) => {
      const user = await signUpUser(app);
      await user.push('workouts', [createWorkout({ name })]);

      expect(await user.pull('workouts')).toMatchObject([{ name }]);
    },
  );

  it.each([
    ['workouts', 'no exercise', createWorkout({ exercises: [] })],
    [
      'workouts',
      'a gap in its positions',
      createWorkout({ exercises: [createWorkoutExercise({ position: 1 })] }),
    ],
    [
      'workouts',
      'a repeated child id',
      createWorkout({
        exercises: [0, 1].map((position) =>
          createWorkoutExercise({ position, id: '00000000-0000-4000-8000-000000000000' }),
        ),
      }),
    ],
    ['workouts', 'a repeated weekday', createWorkout({ weekdays: [1, 1] })],
    ['workouts', 'a name of 61 characters', createWorkout({ name: 'a'.repeat(61) })],
    ['programs', 'two slots on one day', createProgram({ slots: [createSlot(), createSlot()] })],
  ])('rejects a row of %s with %s', async (table, _description, row) => {
    const user = await signUpUser(app);

    expect(await user.push(table, [row])).toMatchObject([
      { status: 'rejected', code: 'validation_failed' },
    ]);
  });
});

describe('children', () => {
  it('are replaced whole by a later version of their parent', async () => {
    const user = await signUpUser(app);
    const program = createProgram();
    await user.push('programs', [program]);

    await user.push('programs', [{ ...program, updatedAt: LATER, slots: [] }]);

    expect(await user.pull('programs')).toMatchObject([{ slots: [] }]);
  });

  it('stay when their parent is stale', async () => {
    const user = await signUpUser(app);
    const workout = createWorkout({ updatedAt: LATER });
    await user.push('workouts', [workout]);

    await user.push('workouts', [createWorkout({ id: workout.id, updatedAt: EARLIER })]);

    expect(await user.pull('workouts')).toMatchObject([workout]);
  });

  it('may share their ids with the children of another parent', async () => {
    const user = await signUpUser(app);
    const { exercises } = createWorkout();

    await user.push('workouts', [createWorkout({ exercises }), createWorkout({ exercises })]);

    expect(await user.pull('workouts')).toMatchObject([{ exercises }, { exercises }]);
  });

  it('are returned in position order', async () => {
    const user = await signUpUser(app);
    const { exercises } = createWorkout();

    await user.push('workouts', [createWorkout({ exercises: exercises.toReversed() })]);

    expect(await user.pull('workouts')).toMatchObject([{ exercises }]);
  });
});

describe('pull', () => {
  it.each([
    ['afterRevision=0&limit=2', [1, 2], true],
    ['afterRevision=1&limit=2', [2, 3], false],
    ['afterRevision=3', [], false],
  ])('pages by %s', async (query, revisions, hasMore) => {
    const user = await signUpUser(app);
    await user.push('set-logs', [createSetLog(), createSetLog(), createSetLog()]);

    const { body } = await user.get(`/v1/sync/set-logs?${query}`);

    expect(body).toMatchObject({ rows: revisions.map((revision) => ({ revision })), hasMore });
  });
});
