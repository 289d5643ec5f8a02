import { expect, it } from 'vitest';
import { loadCatalogContent } from '../../content/load-content.ts';
import { signUpUser } from '../../test-support/api-client.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';
import { seedCatalog } from './seed-catalog.ts';

const { app, database, pool } = await setUpTestServer();
const user = await signUpUser(app);
const content = loadCatalogContent();
await seedCatalog(database, content);
const seededCatalog = (await user.get('/v1/catalog')).body;

async function findRow(kind: 'exercises' | 'programs', id: string) {
  return (await user.get('/v1/catalog')).body[kind].find((row) => row.id === id);
}

function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return rows.toSorted((left, right) => left.id.localeCompare(right.id));
}

it('serves the bundled exercises', () => {
  expect(sortById(seededCatalog.exercises)).toMatchObject(sortById(content.exercises));
});

it('serves the bundled programs', () => {
  const sortSlots = (programs) =>
    sortById(programs).map((program) => ({ ...program, slots: sortById(program.slots) }));

  expect(sortSlots(seededCatalog.programs)).toMatchObject(sortSlots(content.programs));
});

it('changes nothing when the content is the same', async () => {
  await seedCatalog(database, content);
  const { nextCursor } = (await user.get('/v1/catalog')).body;

  await seedCatalog(database, content);

  expect((await user.get(`/v1/catalog?since=${nextCursor}`)).body).toEqual({
    exercises: [],
    programs: [],
    nextCursor,
  });
});

it("keeps an editor's change across a restart", async () => {
  const { id } = content.exercises[0];
  await pool.query('UPDATE exercises SET active = false WHERE id = $1', [id]);

  await seedCatalog(database, content);

  expect((await findRow('exercises', id)).active).toBe(false);
});

it("delivers a release's media path beside an editor's change", async () => {
  const exercise = {
    ...content.exercises[1],
    animationPath: '/media/animations/new.12345678.webp',
    defaultSets: 1,
  };
  await pool.query('UPDATE exercises SET default_sets = 19 WHERE id = $1', [exercise.id]);

  await seedCatalog(database, { exercises: [exercise], programs: [] });

  expect(await findRow('exercises', exercise.id)).toMatchObject({ ...exercise, defaultSets: 19 });
});

it.each(content.programs.slice(0, 2))(
  "delivers a release's change to the untouched program $nameKey",
  async (program) => {
    const slots = program.slots.filter(({ week }) => week === 1);

    await seedCatalog(database, { exercises: [], programs: [{ ...program, weeks: 1, slots }] });

    expect(await findRow('programs', program.id)).toMatchObject({
      weeks: 1,
      slots: { length: slots.length },
    });
  },
);

it("keeps an editor's change to a program's exercises against a release", async () => {
  const program = content.programs[2];
  await pool.query('UPDATE curated_workout_exercises SET sets = 19 WHERE program_id = $1', [
    program.id,
  ]);

  await seedCatalog(database, {
    exercises: [],
    programs: [{ ...program, names: { en: 'Renamed' } }],
  });

  const { names, workouts } = await findRow('programs', program.id);
  expect([names.en, workouts[0].exercises[0].sets]).toEqual(['Renamed', 19]);
});
