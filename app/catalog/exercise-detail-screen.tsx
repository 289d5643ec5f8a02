import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ExerciseDetailScreen() {
  return (
    <Screen>
      <Header title="ExerciseDetail" />
    </Screen>
  );
}
