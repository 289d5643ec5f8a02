import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ProgramsScreen() {
  return (
    <Screen isTab>
      <TabHeader title="Programs" />
    </Screen>
  );
}
