import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function TodayScreen() {
  return (
    <Screen isTab>
      <TabHeader title="Today" />
    </Screen>
  );
}
