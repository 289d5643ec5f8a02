import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { foldText } from './cell-text';

/** The header names of each column in the three apps, folded and without their unit. */
const COLUMN_NAMES = {
  start: ['date', 'start time'],
  end: ['end time'],
  duration: ['duration', 'workout duration'],
  sessionName: ['workout name', 'title', 'name'],
  sessionNote: ['workout notes', 'description'],
  exerciseName: ['exercise name', 'exercise title', 'exercise'],
  exerciseNote: ['notes', 'exercise notes'],
  category: ['category', 'categories'],
  equipment: ['equipment'],
  supersetId: ['superset id'],
  setOrder: ['set order'],
  setIndex: ['set index'],
  setType: ['set type'],
  isWarmup: ['is warmup'],
  status: ['status'],
  weight: ['weight', 'kg', 'kgs', 'lb', 'lbs'],
  /** Assigned by the layout, to the pound column of a file that also has one for kilograms. */
  weightLb: [],
  weightUnit: ['weight unit'],
  reps: ['reps'],
  distance: ['distance', 'km', 'mi'],
  distanceUnit: ['distance unit'],
  seconds: ['seconds', 'duration seconds', 'time'],
  rpe: ['rpe'],
  repsInReserve: ['rir'],
  setNote: ['note', 'comment'],
};

export type ColumnName = keyof typeof COLUMN_NAMES;

const COLUMNS_BY_HEADER = new Map(
  Object.entries(COLUMN_NAMES).flatMap(([column, headers]) =>
    headers.map((header) => [header.replaceAll(' ', ''), column as ColumnName] as const),
  ),
);

const WEIGHT_UNITS: [pattern: RegExp, unit: WeightUnit][] = [
  [/^(kgs?|kilo(gram)?s?|кг)\.?$/, 'kg'],
  [/^(lbs?|pounds?)\.?$/, 'lb'],
];

export const METERS_PER_KM = 1000;
export const METERS_PER_MILE = 1609.344;

const DISTANCE_UNITS: [pattern: RegExp, meters: number][] = [
  [/^(m|meters?|metres?)\.?$/, 1],
  [/^(km|kilomet(er|re)s?|км)\.?$/, METERS_PER_KM],
  [/^(mi|miles?)\.?$/, METERS_PER_MILE],
  [/^cm\.?$/, 0.01],
  [/^(in|inch(es)?)\.?$/, 0.0254],
  [/^(ft|feet)\.?$/, 0.3048],
  [/^(yds?|yards?)\.?$/, 0.9144],
];

export function findWeightUnit(text: string): WeightUnit | undefined {
  return WEIGHT_UNITS.find(([pattern]) => pattern.test(text))?.[1];
}

export function findMetersPerUnit(text: string): number | undefined {
  return DISTANCE_UNITS.find(([pattern]) => pattern.test(text))?.[1];
}

interface HeaderCell {
  column: ColumnName | undefined;
  /** The last word, which is the unit in `Weight (kg)`, `weight_lbs` and `km`. */
  lastWord: string;
}

export function readHeaderCell(cell: string): HeaderCell {
  const words = foldText(cell).match(/[\p{L}\p{M}]+/gu) ?? [];
  const lastWord = words.at(-1) ?? '';
  const hasUnit = lastWord === 'sec' || findWeightUnit(lastWord) || findMetersPerUnit(lastWord);
  const name = (hasUnit && words.length > 1 ? words.slice(0, -1) : words).join('');
  return { column: COLUMNS_BY_HEADER.get(name), lastWord };
}
