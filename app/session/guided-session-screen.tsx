import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function GuidedSessionScreen() {
  return (
    <Screen>
      <Header title="GuidedSession" />
    </Screen>
  );
}
