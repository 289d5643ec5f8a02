import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function PlateSettingsScreen() {
  return (
    <Screen>
      <Header title="PlateSettings" />
    </Screen>
  );
}
