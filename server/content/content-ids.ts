import { v5 as uuidV5 } from 'uuid';

// Users' rows reference the derived ids, so this namespace and the content keys must never change.
const CONTENT_NAMESPACE = '6f1d0c52-8a3e-4b7f-9c41-2e5a7d90b3c8';

export function deriveExerciseId(nameKey: string): string {
  return uuidV5(nameKey, CONTENT_NAMESPACE);
}

/** Derives the id of a plan, or of the workout, workout exercise or slot at `path` within it. */
export function derivePlanId(planKey: string, ...path: (string | number)[]): string {
  return uuidV5(['plans', planKey, ...path].join('/'), CONTENT_NAMESPACE);
}
