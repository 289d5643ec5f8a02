import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function SyncStatusScreen() {
  return (
    <Screen>
      <Header title="SyncStatus" />
    </Screen>
  );
}
