import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ExportScreen() {
  return (
    <Screen>
      <Header title="Export" />
    </Screen>
  );
}
