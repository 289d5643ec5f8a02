import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ProgramDetailScreen() {
  return (
    <Screen>
      <Header title="ProgramDetail" />
    </Screen>
  );
}
