import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function HistoryScreen() {
  return (
    <Screen>
      <Header title="History" />
    </Screen>
  );
}
