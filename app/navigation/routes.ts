import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExercisePickerOptions } from '@/hooks/use-exercise-picker';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';

export type TabParams = {
  Today: undefined;
  Workouts: undefined;
  Catalog: undefined;
  Programs: undefined;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  PasswordReset: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  WorkoutEditor: { workoutId?: string; initialExercise?: WorkoutExercise } | undefined;
  ExercisePicker: ExercisePickerOptions;
  /** `isReadOnly` hides the actions, for a caller that is itself choosing an exercise. */
  ExerciseDetail: {
    exerciseId: string;
    tab?: 'howTo' | 'progress' | 'history';
    isReadOnly?: boolean;
  };
  /** A new exercise opens its detail when saved, unless the caller supplied `newExerciseId`. */
  CustomExerciseEditor: { exerciseId?: string; newExerciseId?: string; initialName?: string };
  /** `programId` is that of one of the lifter's programs or of a guided plan. */
  ProgramDetail: { programId: string };
  ProgramEditor: { programId?: string } | undefined;
  /** Shows the summary once the session has ended. */
  GuidedSession: undefined;
  History: { tab?: 'sessions' | 'progress' | 'records' } | undefined;
  SessionDetail: { sessionId: string };
  Reminders: undefined;
  PlateSettings: undefined;
  SyncStatus: undefined;
  Import: undefined;
  Export: undefined;
  Contact: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
