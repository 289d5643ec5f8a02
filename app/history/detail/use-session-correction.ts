import { useDatabaseMutation } from '@/hooks/use-database';
import {
  correctSession,
  type SessionCorrection,
} from '@/lib/db/history/session-correction-repository';

/** Returns a function that saves a correction and then calls `onSaved`. */
export function useSessionCorrection(sessionId: string, onSaved?: () => void) {
  const { mutate } = useDatabaseMutation((tx, correction: SessionCorrection) =>
    correctSession(tx, sessionId, correction),
  );
  return (correction: SessionCorrection) => mutate(correction, { onSuccess: onSaved });
}
