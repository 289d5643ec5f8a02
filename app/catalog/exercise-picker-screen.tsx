import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ExercisePickerScreen() {
  return (
    <Screen>
      <Header title="ExercisePicker" />
    </Screen>
  );
}
