import Papa from 'papaparse';
import { createStrongCsv, readImportFixture, type StrongRow } from '@/dev/testing/import-fixtures';
import type { ImportedLog } from '../imported-log';
import { parseLog } from './parse-log';

const parseInKg = (text: string) => parseLog(text, { unit: 'kg' });
const parseRows = (rows: StrongRow[]) => parseInKg(createStrongCsv(rows));
const listEntries = (log: ImportedLog) => log.sessions.flatMap(({ entries }) => entries);
const listSets = (log: ImportedLog) => listEntries(log).flatMap(({ sets }) => sets);
const listSetTypes = (log: ImportedLog) => listSets(log).map(({ setType }) => setType);

describe('Strong', () => {
  const text = readImportFixture('strong.csv');

  it('reads the name, local start, duration and note of a session', async () => {
    const log = await parseInKg(text);

    expect(log.sessions[0]).toMatchObject({
      name: 'Pull day',
      startedAt: new Date(2025, 8, 15, 7, 30),
      totalSec: 52 * 60,
      note: 'Slept well',
    });
  });

  it('reads a rest row as the rest time and not as a set', async () => {
    const [deadlift] = listEntries(await parseInKg(text));

    expect(deadlift).toMatchObject({
      restSec: 180,
      note: 'Mixed grip\nChalk',
      sets: [
        { setType: 'warmup', loadKg: 60, actualReps: 8 },
        { setType: 'normal', loadKg: 142.5, actualReps: 3, rpe: 8.5 },
      ],
    });
  });

  it.each([
    ['kg', 2500],
    ['lb', 4023.36],
  ] as const)('reads a distance in the system of the unit %s', async (unit, distanceM) => {
    const rowing = listSets(await parseLog(text, { unit })).at(-1);

    expect(rowing).toMatchObject({ distanceM, actualSec: 600, actualReps: null, loadKg: null });
  });

  it('asks for the unit when the file has none', async () => {
    await expect(parseLog(text)).rejects.toMatchObject({ code: 'unitRequired' });
  });

  it('prefers the unit in the header to the chosen unit', async () => {
    const log = await parseInKg(
      'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds,Notes\n' +
        '2016-05-01 10:00:00,A,Row,0,225,5,0,0,',
    );

    expect(listSets(log)[0]?.loadKg).toBe(102.0584);
  });

  it('reads the quoted semicolon dialect', async () => {
    const log = await parseLog(
      '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds"\n' +
        '"1";"2025-01-04 09:00:00";"A";"1800";"Carry";"WARM_UP";"61.23496995";"";"";"40";""',
    );

    expect(log.sessions).toMatchObject([
      {
        totalSec: 1800,
        entries: [{ sets: [{ setType: 'warmup', loadKg: 61.235, distanceM: 40 }] }],
      },
    ]);
  });

  it('reads translated headers and labels', async () => {
    const header =
      'Дата,Тренировка,Длительность,Упражнение,Подход,Вес,Повторы,Дистанция,Секунды,Заметки,Заметки тренировки,RPE';
    const rows = [
      { order: 'Р', weight: '40' },
      { order: '1' },
      { order: 'Таймер отдыха', weight: '0', reps: '0', seconds: '90' },
      { order: 'О' },
      { order: 'Д', weight: '70' },
    ];

    const log = await parseInKg(createStrongCsv(rows, header));

    expect(listSetTypes(log)).toEqual(['warmup', 'normal', 'failure', 'drop']);
  });

  it('reads a translated header without the note columns', async () => {
    const log = await parseInKg(
      '日付,ワークアウト名,時間,エクササイズ名,セット順,重量,回数,距離,秒,RPE\n' +
        '2025-01-04 09:00:00,胸,1時間5分,ベンチプレス,1,60,8,0,0,7',
    );

    expect(log.sessions).toMatchObject([{ totalSec: 3900, entries: [{ sets: [{ rpe: 7 }] }] }]);
  });

  it('keeps a timed set that has a translated initial', async () => {
    const log = await parseRows([{ order: 'É', weight: '0', reps: '0', seconds: '30' }]);

    expect(listSets(log)).toMatchObject([{ actualSec: 30 }]);
  });

  it('reads a row without a set order and without values as no set', async () => {
    const log = await parseRows([{ order: '', weight: '0', reps: '0' }, {}]);

    expect(listSets(log)).toMatchObject([{ actualReps: 5 }]);
  });

  it('keeps a timed set without a set order', async () => {
    const log = await parseRows([{ order: '', weight: '0', reps: '0', seconds: '30' }]);

    expect(listSets(log)).toMatchObject([{ setType: 'normal', actualSec: 30 }]);
  });

  it('starts a new entry when an exercise returns with new set numbers', async () => {
    const log = await parseRows([{}, { exercise: 'Row' }, {}]);

    expect(listEntries(log)).toHaveLength(3);
  });

  it('gives a session that was left running the median duration', async () => {
    const log = await parseRows([{}, { date: '2025-09-16 07:30:00', duration: '48h 40m' }]);

    expect(log.sessions.map(({ totalSec }) => totalSec)).toEqual([3000, 3000]);
    expect(log.adjustedRows).toEqual([{ line: 3, reason: 'durationTooLong', value: '48h 40m' }]);
  });

  it('keeps the key of a session that is renamed or loses its seconds', async () => {
    const original = await parseRows([{ date: '2025-09-15 07:30:41' }]);
    const edited = await parseRows([{ date: '15.09.2025 07:30', workout: 'Back' }]);

    expect(edited.sessions[0]?.key).toBe(original.sessions[0]?.key);
  });

  it('gives two sessions of one minute different keys', async () => {
    const log = await parseRows([{}, { workout: 'Stretching' }]);

    expect(new Set(log.sessions.map(({ key }) => key)).size).toBe(2);
  });
});

describe('Hevy', () => {
  const text = readImportFixture('hevy.csv');

  it('orders sessions from the oldest and takes durations from the end time', async () => {
    const log = await parseLog(text);

    expect(log.sessions).toMatchObject([
      { name: 'Push', totalSec: 55 * 60 },
      { name: 'Arms', totalSec: 45 * 60, startedAt: new Date(2025, 9, 9, 12, 15) },
    ]);
  });

  it('reads the four set types', async () => {
    const log = await parseLog(text);

    expect(listSetTypes(log)).toEqual(['warmup', 'normal', 'normal', 'drop', 'failure']);
  });

  it('reads superset id 0 as a superset', async () => {
    const entries = listEntries(await parseLog(text));

    expect(entries.map(({ supersetGroup }) => supersetGroup)).toEqual([null, 0, 0]);
  });

  it('keeps a repeated note once', async () => {
    const entries = listEntries(await parseLog(text));

    expect(entries[1]?.note).toBe('Slow on the way down\nNo swing');
  });

  it('counts the lines inside notes when it lists a row', async () => {
    const log = await parseLog(text.replace('50,14', '50,many'));

    expect(log.skippedRows).toEqual([{ line: 6, reason: 'unreadableNumber', value: 'many' }]);
  });
});

describe('a file that a spreadsheet saved again', () => {
  const text = readImportFixture('strong.csv');
  const rows = Papa.parse<string[]>(text.trim()).data;
  const useDecimalCommas = (row: string[]) => row.map((cell) => cell.replace(/(\d)\./, '$1,'));

  it.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
    ['decimal commas', Papa.unparse(rows.map(useDecimalCommas), { delimiter: ';' })],
    ['an upper-case header', text.replace(/.*/, (header) => header.toUpperCase())],
    ['blank rows', text.replaceAll('\n', '\n,,,\n\n')],
    ['a title row', `My training log\n\n${text}`],
    ['reordered columns', Papa.unparse(rows.map((row) => [...row].reverse()))],
    ['day-first dates', text.replace(/2025-09-(\d\d)/g, '$1/09/2025')],
    ['month-first dates', text.replace(/2025-09-(\d\d)/g, '9/$1/25')],
  ])('gives the same result with %s', async (_change, savedText) => {
    expect(await parseInKg(savedText)).toEqual(await parseInKg(text));
  });
});

describe('a row that cannot be imported', () => {
  it.each([
    [{ date: '2025-02-30 07:30:00' }, 'unreadableDate'],
    [{ exercise: ' ' }, 'missingExercise'],
    [{ weight: '#DIV/0!' }, 'unreadableNumber'],
    [{ weight: '1,250' }, 'ambiguousNumber'],
    [{ weight: '1001' }, 'outOfRange'],
    [{ weight: '-5' }, 'outOfRange'],
    [{ reps: '7.5' }, 'outOfRange'],
    [{ seconds: '86401' }, 'outOfRange'],
    [{ rpe: '11' }, 'outOfRange'],
  ])('is listed: %j as %s', async (row, reason) => {
    const log = await parseRows([{}, row]);

    expect(log.skippedRows).toMatchObject([{ line: 3, reason }]);
    expect(listSets(log)).toHaveLength(1);
  });

  it('is listed beyond 200 sets of one exercise', async () => {
    const log = await parseRows(Array(201).fill({}));

    expect(log.skippedRows).toMatchObject([{ line: 202, reason: 'tooManySets' }]);
  });

  it('is listed beyond 100 exercises in one session', async () => {
    const log = await parseRows(Array.from({ length: 101 }, (_, i) => ({ exercise: `Lift ${i}` })));

    expect(log.skippedRows).toMatchObject([{ line: 102, reason: 'tooManySets' }]);
  });

  it('has the right line in a file of several chunks', async () => {
    const rows = Array.from({ length: 4000 }, (_, i) => ({ workout: `${i}`, note: 'one\ntwo' }));

    const log = await parseRows([...rows, { reps: 'x' }]);

    expect(log.sessions).toHaveLength(4000);
    expect(log.skippedRows).toMatchObject([{ line: 8002 }]);
  });
});

it('shortens a long note and lists it', async () => {
  const log = await parseRows([{ note: '💪'.repeat(300) }]);

  expect(listEntries(log)[0]?.note).toBe(`${'💪'.repeat(249)}…`);
  expect(log.adjustedRows).toMatchObject([{ line: 2, reason: 'textShortened' }]);
});

it('removes NUL characters, which the server cannot store', async () => {
  const log = await parseRows([{ exercise: 'Row\0' }]);

  expect(listEntries(log)[0]?.exerciseName).toBe('Row');
});

it.each([
  ['an empty file', '', 'noSets'],
  ['a header alone', createStrongCsv([]), 'noSets'],
  ['another table', 'Date,Amount\n2025-01-01,4', 'unknownFormat'],
  ['an ambiguous date', createStrongCsv([{ date: '03/04/2025 10:00' }]), 'ambiguousDateOrder'],
  [
    'dates in both orders',
    createStrongCsv([{ date: '13/04/2025' }, { date: '04/13/2025' }]),
    'ambiguousDateOrder',
  ],
  [
    'an unclosed quote',
    `${createStrongCsv([{}])}\n2025-09-16,"Legs\n2025-09-17,A`,
    'malformedQuotes',
  ],
])('refuses %s', async (_description, text, code) => {
  await expect(parseInKg(text)).rejects.toMatchObject({ code });
});
