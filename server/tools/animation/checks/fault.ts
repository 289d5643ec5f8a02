import type { Vector } from '../math/vector.ts';

/** A check's finding in one frame. Of the findings with one `subject`, the most severe is reported. */
export interface Fault {
  subject: string;
  severity: number;
  message: string;
}

export const formatLength = (metres: number) => `${metres.toFixed(3)} m`;
export const formatPoint = (point: Vector) =>
  `[${point.map((value) => value.toFixed(3)).join(', ')}]`;
