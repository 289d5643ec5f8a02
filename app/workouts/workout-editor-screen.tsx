import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function WorkoutEditorScreen() {
  return (
    <Screen>
      <Header title="WorkoutEditor" />
    </Screen>
  );
}
