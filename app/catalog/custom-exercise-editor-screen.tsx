import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function CustomExerciseEditorScreen() {
  return (
    <Screen>
      <Header title="CustomExerciseEditor" />
    </Screen>
  );
}
