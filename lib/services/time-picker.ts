/**
 * "inline" is a wheel for the caller to put in a sheet, and calls `onChange` on every turn.
 * "dialog" opens when it is mounted and calls either `onChange` or `onDismiss` once, after which
 * the caller unmounts it.
 */
export type TimePickerPresentation = 'inline' | 'dialog';

export interface TimePickerProps {
  /** "HH:mm", whatever `is24Hour` is. */
  time: string;
  is24Hour: boolean;
  isDark: boolean;
  onChange: (time: string) => void;
  onDismiss: () => void;
}
