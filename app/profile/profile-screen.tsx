import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ProfileScreen() {
  return (
    <Screen isTab>
      <TabHeader title="Profile" />
    </Screen>
  );
}
