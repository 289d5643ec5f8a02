import type { WeightUnit } from '@/lib/api/generated/types.gen';
import type { ImportErrorCode, ImportErrorLocation } from '@/lib/import/import-error';
import type { ImportPreview } from '@/lib/import/import-preview';
import type { ImportCounts } from '@/lib/import/import-rows';

export interface ImportFile {
  name: string;
  text: string;
}

export type RefusalCode = Exclude<ImportErrorCode, 'unitRequired'> | 'notSynced' | 'unreadableFile';

export interface ProgressState {
  step: 'progress';
  task: 'syncing' | 'reading' | 'storing';
  fraction: number;
}

export interface PreviewState {
  step: 'preview';
  file: ImportFile;
  /** The lifter's answer, where the file states no unit. */
  unit?: WeightUnit;
  preview: ImportPreview;
  hasChangedMatch?: boolean;
  hasFailed?: boolean;
}

export interface RefusalState extends ImportErrorLocation {
  step: 'refusal';
  code: RefusalCode;
}

export interface ResultState {
  step: 'result';
  preview: ImportPreview;
  counts: ImportCounts;
}

export type ImportState =
  | { step: 'start' }
  | { step: 'unit'; file: ImportFile; previous?: PreviewState }
  | ResultState
  | ProgressState
  | PreviewState
  | RefusalState;
