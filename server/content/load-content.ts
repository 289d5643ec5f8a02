import { loadExercises } from './load-exercises.ts';
import { loadPrograms } from './load-programs.ts';

/** Reads and validates the content files. Returns the API's catalog shapes without updatedAt. */
export function loadCatalogContent() {
  return { exercises: loadExercises(), programs: loadPrograms() };
}
