import type { ColorName } from './theme';

/** The tinted grounds of tags and banners, each with the colour of its text. */
export const TONES = {
  neutral: { fill: 'bg-raised', border: 'border-border', color: 'secondary' },
  accent: { fill: 'bg-accent/tint', border: 'border-accent/edge', color: 'accent' },
  success: { fill: 'bg-success/tint', border: 'border-success/edge', color: 'success' },
  warning: { fill: 'bg-warning-fill/tint', border: 'border-warning/edge', color: 'warning' },
  error: { fill: 'bg-error/tint', border: 'border-error/edge', color: 'error' },
  muscle: {
    fill: 'bg-muscle-primary/tint',
    border: 'border-muscle-primary/edge',
    color: 'muscleText',
  },
} satisfies Record<string, { fill: string; border: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
