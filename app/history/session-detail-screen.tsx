import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function SessionDetailScreen() {
  return (
    <Screen>
      <Header title="SessionDetail" />
    </Screen>
  );
}
