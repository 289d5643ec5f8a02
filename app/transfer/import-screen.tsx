import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ImportScreen() {
  return (
    <Screen>
      <Header title="Import" />
    </Screen>
  );
}
