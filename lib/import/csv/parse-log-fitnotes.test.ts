import { readImportFixture } from '@/dev/testing/import-fixtures';
import type { ImportedLog } from '../imported-log';
import { parseLog } from './parse-log';

const listSets = (log: ImportedLog) =>
  log.sessions.flatMap(({ entries }) => entries).flatMap(({ sets }) => sets);

const text = readImportFixture('fitnotes.csv');
const timestampHeader =
  'Name,StartTime,EndTime,BodyWeight,Exercise,Equipment,Reps,Weight,Time,Distance,Status,IsWarmup,RPE,RIR,Categories,Note';

it('joins the alternating sets of an exercise and an unquoted name', async () => {
  const log = await parseLog(text);

  expect(log.sessions[0]?.entries).toMatchObject([
    { exerciseName: 'Barbell Row', sets: [{ note: 'Straps' }, { note: null }] },
    { exerciseName: 'Row (Seal, Paused)', sets: [{ loadKg: 61.235, actualReps: 10 }] },
  ]);
});

it('reads a time and a distance with its unit', async () => {
  const sets = listSets(await parseLog(text));

  expect(sets.at(-1)).toMatchObject({ actualSec: 1290, distanceM: 8046.72 });
});

it('does not mistake an unquoted decimal comma for a comma in the name', async () => {
  const log = await parseLog(text.replace('70.0,kgs,7', '72,5,kgs,7'));

  expect(log.skippedRows).toMatchObject([{ line: 4, reason: 'columnCount' }]);
});

it('reads the dialect with UTC timestamps', async () => {
  const log = await parseLog(
    `${timestampHeader}\nA,2025-02-01T23:30:00Z,2025-02-02T00:10:00Z,,Fly,Cable,9,"12,5",,,Failed,false,,0,Chest,`,
    { unit: 'kg' },
  );

  expect(log.sessions).toMatchObject([
    {
      startedAt: new Date('2025-02-01T23:30:00Z'),
      totalSec: 2400,
      entries: [
        { exerciseName: 'Fly (Cable)', sets: [{ setType: 'failure', loadKg: 12.5, rpe: 10 }] },
      ],
    },
  ]);
});

describe('the dialect with a weight column per unit', () => {
  const header =
    'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind';
  const parseRow = (row: string) => parseLog(`${header}\n2025-03-04,${row}`);

  it.each([
    ['70.00,', 70],
    [',155.00', 70.3069],
    ['70.31,155.00', 70.3069],
    ['72.50,159.84', 72.5],
  ])('reads the weights "%s" as %d kg', async (weights, loadKg) => {
    const log = await parseRow(`Row,Back,${weights},8,,,,,wr`);

    expect(listSets(log)).toMatchObject([{ loadKg }]);
  });

  it('keeps a note with its set', async () => {
    const log = await parseRow('Row,Back,70,,8,,,,Straps,wr');

    expect(listSets(log)).toMatchObject([{ note: 'Straps' }]);
  });

  it.each([
    ['250,cm', 2.5],
    ['100,in', 2.54],
  ])('reads the distance "%s" as %d m', async (distance, distanceM) => {
    const log = await parseRow(`Broad Jump,Legs,,,1,${distance},,,rd`);

    expect(listSets(log)).toMatchObject([{ distanceM }]);
  });

  it('reads the negative weight of an assisted exercise as the assistance', async () => {
    const log = await parseRow('Assisted Dip,Triceps,-25,,8,,,,,wr');

    expect(listSets(log)).toMatchObject([{ loadKg: 25 }]);
  });
});
