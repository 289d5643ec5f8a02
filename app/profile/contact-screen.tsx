import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ContactScreen() {
  return (
    <Screen>
      <Header title="Contact" />
    </Screen>
  );
}
