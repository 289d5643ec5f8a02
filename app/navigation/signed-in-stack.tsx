import { ExerciseDetailScreen } from '@/app/catalog/detail/exercise-detail-screen';
import { CustomExerciseEditorScreen } from '@/app/catalog/editor/custom-exercise-editor-screen';
import { ExercisePickerScreen } from '@/app/catalog/picker/exercise-picker-screen';
import { SessionDetailScreen } from '@/app/history/detail/session-detail-screen';
import { HistoryScreen } from '@/app/history/history-screen';
import { PlateSettingsScreen } from '@/app/plates/plate-settings-screen';
import { ContactScreen } from '@/app/profile/contact-screen';
import { SyncStatusScreen } from '@/app/profile/sync-status-screen';
import { ProgramDetailScreen } from '@/app/programs/detail/program-detail-screen';
import { ProgramEditorScreen } from '@/app/programs/editor/program-editor-screen';
import { RemindersScreen } from '@/app/reminders/reminders-screen';
import { GuidedSessionScreen } from '@/app/session/guided-session-screen';
import { ExportScreen } from '@/app/transfer/export-screen';
import { ImportScreen } from '@/app/transfer/import/import-screen';
import { WorkoutEditorScreen } from '@/app/workouts/editor/workout-editor-screen';

import { Stack, STACK_OPTIONS } from './stack';
import { Tabs } from './tabs';

// These are cards, not native modals, which on iOS would cover the app's sheets and dialogs.
const EDITOR_OPTIONS = { animation: 'slide_from_bottom' } as const;
const SESSION_OPTIONS = { ...EDITOR_OPTIONS, gestureEnabled: false };
// iOS 26 goes back on a swipe that starts anywhere, which includes a finger moving along a chart.
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function SignedInStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="WorkoutEditor" component={WorkoutEditorScreen} options={EDITOR_OPTIONS} />
      <Stack.Screen
        name="ExercisePicker"
        component={ExercisePickerScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen
        name="ExerciseDetail"
        component={ExerciseDetailScreen}
        options={CHART_SCREEN_OPTIONS}
      />
      <Stack.Screen
        name="CustomExerciseEditor"
        component={CustomExerciseEditorScreen}
        options={EDITOR_OPTIONS}
      />
      <Stack.Screen name="ProgramDetail" component={ProgramDetailScreen} />
      <Stack.Screen name="ProgramEditor" component={ProgramEditorScreen} options={EDITOR_OPTIONS} />
      <Stack.Screen
        name="GuidedSession"
        component={GuidedSessionScreen}
        options={SESSION_OPTIONS}
      />
      <Stack.Screen name="History" component={HistoryScreen} options={CHART_SCREEN_OPTIONS} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="PlateSettings" component={PlateSettingsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
    </Stack.Navigator>
  );
}
