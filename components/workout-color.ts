import { palettes, workoutColors } from '@/theme.config';

/** Returns a colour that follows from the workout's id, so that every device shows the same. */
export function getWorkoutColor(workoutId: string | null): string {
  if (workoutId === null) return palettes.dark.brand;
  const index = parseInt(workoutId.slice(0, 8), 16) % workoutColors.length;
  return workoutColors[index] ?? palettes.dark.brand;
}
