/** Playback of a timed hold: the held position first, then a brief release. */
export const HOLD = { holdMs: 4000, startsAtEnd: true } as const;
