import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { loadCatalogContent } from '../../content/load-content.ts';
import { signUpUser } from '../../test-support/api-client.ts';
import { waitUntilQueryIsBlocked } from '../../test-support/lock-waits.ts';
import { createProgram, rowFactories } from '../../test-support/rows.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';
import { seedCatalog } from './seed-catalog.ts';

const { app, database, pool } = await setUpTestServer();
const user = await signUpUser(app);
const content = loadCatalogContent();
await seedCatalog(database, content);
const [exercise, otherExercise] = content.exercises;
const [program] = content.programs;

async function getCursor(): Promise<string> {
  return (await user.get('/v1/sync/status')).body.catalogUpdatedAt;
}

async function getChanges(since: string) {
  return (await user.get(`/v1/catalog?since=${since}`)).body;
}

describe("an editor's change", () => {
  it('to an exercise is the only row after the cursor', async () => {
    const cursor = await getCursor();

    await pool.query('UPDATE exercises SET active = false WHERE id = $1', [exercise.id]);

    expect(await getChanges(cursor)).toMatchObject({
      exercises: [{ id: exercise.id, active: false }],
      programs: [],
      nextCursor: await getCursor(),
    });
  });

  it.each([
    `UPDATE curated_workouts SET names = '{"en": "Edited"}' WHERE program_id = $1`,
    'UPDATE curated_workout_exercises SET rest_sec = 45 WHERE program_id = $1',
    'DELETE FROM curated_program_slots WHERE program_id = $1 AND week = 2',
  ])('"%s" resends the program', async (statement) => {
    const cursor = await getCursor();

    await pool.query(statement, [program.id]);

    expect((await getChanges(cursor)).programs).toMatchObject([{ id: program.id }]);
  });

  it('is not missed when its transaction was open during a request', async () => {
    const editor = await pool.connect();
    await editor.query('BEGIN');
    await editor.query('UPDATE exercises SET default_sets = 7 WHERE id = $1', [exercise.id]);
    const secondEdit = pool.query('UPDATE exercises SET default_sets = 7 WHERE id = $1', [
      otherExercise.id,
    ]);
    await waitUntilQueryIsBlocked(pool);
    const { nextCursor } = (await user.get('/v1/catalog')).body;

    await editor.query('COMMIT');
    editor.release();
    await secondEdit;

    expect((await getChanges(nextCursor)).exercises).toHaveLength(2);
  });

  it.each([
    [`UPDATE exercises SET names = '{"de": "Ohne Englisch"}'`, 'names_is_localized_text'],
    [`UPDATE exercises SET names = names || '{"pt": "Unknown locale"}'`, 'names_is_localized_text'],
    [`UPDATE exercises SET description = '{"en": null}'`, 'description_is_localized_text'],
    [`UPDATE exercises SET names = '"en"'`, 'non-object'],
    [`UPDATE exercises SET form_cues = '{"en": "Not a list"}'`, 'form_cues_is_localized_list'],
    [`UPDATE exercises SET aliases = '{"en": [["Nested"]]}'`, 'aliases_is_localized_list'],
    [`UPDATE exercises SET equipment = '{NULL}'`, 'equipment_is_non_empty_list'],
    [`UPDATE exercises SET equipment = '{sled}'`, 'invalid input value for enum'],
    [`UPDATE exercises SET default_load_kg = 'NaN'`, 'default_load_kg_is_0_to_1000'],
    [`UPDATE exercises SET primary_muscle = 'calves'`, 'muscle_groups_starts_with_primary_muscle'],
    [`UPDATE exercises SET tracking_type = 'duration'`, 'defaults_match_tracking_type'],
    [
      `UPDATE exercises SET animation_path = 'https://example.test/a.webp'`,
      'animation_path_is_media_path',
    ],
    ['DELETE FROM exercises', 'set active = false'],
    ['UPDATE curated_programs SET id = gen_random_uuid()', 'set active = false'],
    [`UPDATE curated_programs SET names = jsonb_build_object('en', repeat('a', 61))`, 'up_to_60'],
    ['UPDATE curated_programs SET weeks = 1', 'none after week 1'],
    ['UPDATE curated_workout_exercises SET exercise_id = gen_random_uuid()', 'exercise_exists'],
    ['DELETE FROM curated_workout_exercises WHERE position = 0', 'positions 0 to n-1'],
    ['DELETE FROM curated_workout_exercises', 'positions 0 to n-1'],
    ['DELETE FROM curated_program_slots', 'at least one slot'],
  ])('"%s" is refused', async (statement, expectedMessage) => {
    await expect(pool.query(statement)).rejects.toThrow(expectedMessage);
  });
});

it.each(
  [
    ...readFileSync(new URL('../../../docs/content.md', import.meta.url), 'utf8').matchAll(
      /```sql\n(.*?)```/gs,
    ),
  ].map(([, statement]) => statement),
)('SQL example %# of docs/content.md changes the catalog', async (statement) => {
  const cursor = await getCursor();

  await pool.query(statement);

  const { exercises, programs } = await getChanges(cursor);
  expect([...exercises, ...programs]).toHaveLength(1);
});

describe('reference content', () => {
  it.each(['POST', 'PUT', 'PATCH', 'DELETE'] as const)('has no %s route', async (method) => {
    expect((await user.send(method, '/v1/catalog', { payload: {} })).status).toBe(404);
  });

  it('is unchanged by pushed rows that have its ids', async () => {
    const cursor = await getCursor();

    await user.push('programs', [createProgram({ id: program.id, isCurated: true, userId: null })]);
    await user.push('workouts', [rowFactories.workouts({ id: program.workouts[0].id })]);
    await user.push('custom-exercises', [rowFactories['custom-exercises']({ id: exercise.id })]);

    expect(await getChanges(cursor)).toEqual({ exercises: [], programs: [], nextCursor: cursor });
  });
});
