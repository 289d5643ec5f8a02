import { v5 as createUuidV5 } from 'uuid';
import { normalizeName } from '@/lib/domain/search-words';

import type { ImportedSession } from './imported-log';

// Ids come from the content, so every device derives the same ones. Changing how they are derived
// makes the next import duplicate the history.

const IMPORT_NAMESPACE = '5d0c8f4e-7b1a-4c39-9e62-3f8a1d27b6c4';
/** Holds the number of any set: a session has at most 100 entries of 200 sets. */
const SET_NUMBER_DIGIT_COUNT = 4;

export function getSessionId({ key }: ImportedSession): string {
  return createUuidV5(`session ${key}`, IMPORT_NAMESPACE);
}

/** Replaces the last digits of `sessionId`, because a hash per set is slow on Hermes. */
export function getSetLogId(sessionId: string, setNumber: number): string {
  const suffix = setNumber.toString(16).padStart(SET_NUMBER_DIGIT_COUNT, '0');
  return sessionId.slice(0, -SET_NUMBER_DIGIT_COUNT) + suffix;
}

export function getCustomExerciseId(name: string): string {
  return createUuidV5(`exercise ${normalizeName(name)}`, IMPORT_NAMESPACE);
}
