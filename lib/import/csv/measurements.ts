import type { ZodType } from 'zod';
import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { zSetLog } from '@/lib/api/generated/zod.gen';
import { roundToDecimals, toLoadKg } from '@/lib/domain/units';
import { ImportError } from '../import-error';
import type { ImportedSet } from '../imported-log';
import { isAssistedName } from '../matching/name-key';
import { readNumber, readSeconds } from './cell-numbers';
import { foldText } from './cell-text';
import { findMetersPerUnit, findWeightUnit, METERS_PER_KM, METERS_PER_MILE } from './columns';
import type { Layout } from './layout';
import type { CellReader } from './row-cells';
import { RowError } from './row-error';

const MAX_RPE = 10;

export type Measurements = Omit<ImportedSet, 'setType' | 'note'>;

export interface UnitContext {
  layout: Layout;
  /** The lifter's answer, used only for a value whose unit the file does not state. */
  chosenUnit: WeightUnit | undefined;
}

function checkRange(schema: ZodType, value: number | null, cell: string): number | null {
  if (!schema.safeParse(value).success) throw new RowError('outOfRange', cell);
  return value;
}

function readUnit<Unit>(cell: string, findUnit: (text: string) => Unit | undefined) {
  const text = foldText(cell);
  const unit = findUnit(text);
  if (text !== '' && unit === undefined) throw new RowError('unknownUnit', cell);
  return unit;
}

function getWeightUnit(readCell: CellReader, { layout, chosenUnit }: UnitContext): WeightUnit {
  const unit = readUnit(readCell('weightUnit'), findWeightUnit) ?? layout.weightUnit ?? chosenUnit;
  if (!unit) throw new ImportError('unitRequired', 'The file states no weight unit (kg or lb).');
  return unit;
}

/** Of two weight columns, the lifter typed the shorter number; the other is a rounded conversion. */
function selectWeightColumn(readCell: CellReader): 'weight' | 'weightLb' {
  const pounds = readNumber(readCell('weightLb'));
  if (!pounds) return 'weight';
  const kilograms = readNumber(readCell('weight'));
  return kilograms && String(kilograms).length <= String(pounds).length ? 'weight' : 'weightLb';
}

function readLoadKg(readCell: CellReader, context: UnitContext): number | null {
  const column = selectWeightColumn(readCell);
  const cell = readCell(column);
  const weight = readNumber(cell);
  if (weight === null || weight === 0) return null;
  const unit = column === 'weightLb' ? 'lb' : getWeightUnit(readCell, context);
  // FitNotes has no assisted type, so lifters log the assistance as a negative weight.
  const isAssistance = weight < 0 && isAssistedName(readCell('exerciseName'));
  return checkRange(zSetLog.shape.loadKg, toLoadKg(isAssistance ? -weight : weight, unit), cell);
}

function readDistanceM(readCell: CellReader, context: UnitContext): number | null {
  const cell = readCell('distance');
  const distance = readNumber(cell);
  if (distance === null || distance === 0) return null;
  const metersPerUnit =
    readUnit(readCell('distanceUnit'), findMetersPerUnit) ??
    context.layout.metersPerDistanceUnit ??
    (getWeightUnit(readCell, context) === 'kg' ? METERS_PER_KM : METERS_PER_MILE);
  return checkRange(zSetLog.shape.distanceM, roundToDecimals(distance * metersPerUnit, 2), cell);
}

function readRpe(readCell: CellReader): number | null {
  const rpe = readNumber(readCell('rpe'));
  if (rpe !== null && rpe !== 0) return checkRange(zSetLog.shape.rpe, rpe, readCell('rpe'));
  const repsInReserve = readNumber(readCell('repsInReserve'));
  if (repsInReserve === null) return null;
  const equivalentRpe = Math.max(1, MAX_RPE - repsInReserve);
  return checkRange(zSetLog.shape.rpe, equivalentRpe, readCell('repsInReserve'));
}

/** Reads a row's numbers in the app's units. The apps write 0 for a value that does not apply. */
export function readMeasurements(readCell: CellReader, context: UnitContext): Measurements {
  const [repsCell, secondsCell] = [readCell('reps'), readCell('seconds')];
  const reps = checkRange(zSetLog.shape.actualReps, readNumber(repsCell), repsCell);
  const seconds = readSeconds(secondsCell);
  const actualSec = checkRange(zSetLog.shape.actualSec, seconds || null, secondsCell);
  const distanceM = readDistanceM(readCell, context);
  const isTimed = actualSec !== null || distanceM !== null;
  return {
    loadKg: readLoadKg(readCell, context),
    actualReps: isTimed ? reps || null : (reps ?? 0),
    actualSec,
    distanceM,
    rpe: readRpe(readCell),
  };
}
