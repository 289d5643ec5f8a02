import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function RemindersScreen() {
  return (
    <Screen>
      <Header title="Reminders" />
    </Screen>
  );
}
