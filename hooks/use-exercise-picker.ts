import { useNavigation } from '@react-navigation/native';

export interface ExercisePickerOptions {
  /** Above 1 the picker is multi-select. */
  maxCount: number;
  /** Lists the alternatives to this exercise first. */
  similarToId?: string;
  initialSearchText?: string;
}

/** Route parameters must be serialisable, so the waiting caller is kept here. */
let resolvePendingPick: ((exerciseIds: string[]) => void) | null = null;

/** Answers the caller that opened the picker. Only the first call after each opening counts. */
export function completeExercisePick(exerciseIds: string[]) {
  resolvePendingPick?.(exerciseIds);
  resolvePendingPick = null;
}

/** Returns a function that opens the catalog in pick mode; cancelling resolves to no ids. */
export function useExercisePicker() {
  const navigation = useNavigation();
  return (options: ExercisePickerOptions) =>
    new Promise<string[]>((resolve) => {
      completeExercisePick([]);
      resolvePendingPick = resolve;
      navigation.navigate('ExercisePicker', options);
    });
}
