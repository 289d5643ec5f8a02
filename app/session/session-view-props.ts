import type { SessionState } from '@/lib/domain/session/session-state';

export type SessionSheet =
  | { type: 'overview' }
  | { type: 'exercise_options'; position: number }
  | { type: 'exercise_note'; position: number }
  | { type: 'exercise_rest'; position: number }
  | { type: 'set_details' }
  | { type: 'set_editor'; setLogId: string }
  | { type: 'session_note' };

export interface SessionViewProps {
  state: SessionState;
  onOpenSheet: (sheet: SessionSheet) => void;
}
