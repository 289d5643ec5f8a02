import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function WorkoutsScreen() {
  return (
    <Screen isTab>
      <TabHeader title="Workouts" />
    </Screen>
  );
}
